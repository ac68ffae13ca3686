module.exports = {
  dependencies: {
    // In 26.4.0 the dSYM upload phase fails the iOS build unless
    // ios/GoogleService-Info.plist exists, and Expo never puts the file there.
    // https://github.com/invertase/react-native-firebase/issues/9304
    "@react-native-firebase/crashlytics": {
      platforms: { ios: { scriptPhases: [] } },
    },
  },
};
