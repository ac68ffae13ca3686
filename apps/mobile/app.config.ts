import { existsSync } from "node:fs";
import { resolve } from "node:path";

import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "com.lotwright.app";
const BRAND_COLOR = "#0b3f84";

function findFile(path: string): string | undefined {
  return existsSync(resolve(__dirname, path)) ? path : undefined;
}

const androidFirebaseFile = findFile(
  process.env.GOOGLE_SERVICES_JSON ?? "./google-services.json",
);
const iosFirebaseFile = findFile(
  process.env.GOOGLE_SERVICE_INFO_PLIST ?? "./GoogleService-Info.plist",
);
// These plugins throw if either file is missing.
const firebasePlugins =
  androidFirebaseFile && iosFirebaseFile
    ? ["@react-native-firebase/app", "@react-native-firebase/crashlytics"]
    : [];

const config: ExpoConfig = {
  name: "Lotwright",
  slug: "lotwright",
  scheme: "lotwright",
  version: "1.0.0",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    googleServicesFile: iosFirebaseFile,
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: androidFirebaseFile,
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      backgroundColor: BRAND_COLOR,
    },
  },
  web: {
    output: "single",
    favicon: "./assets/favicon.png",
    themeColor: BRAND_COLOR,
  },
  plugins: [
    ...firebasePlugins,
    // Firebase's Swift packages require dynamic linkage.
    ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
    "@react-native-community/datetimepicker",
    "expo-secure-store",
    "expo-sqlite",
    [
      "expo-audio",
      {
        microphonePermission:
          "Lotwright uses the microphone to take dictation.",
        enableBackgroundPlayback: false,
      },
    ],
    [
      "expo-camera",
      { cameraPermission: "Lotwright uses the camera to photograph lots." },
    ],
    [
      "expo-image-picker",
      {
        photosPermission:
          "Lotwright adds the photos that you choose to your lots.",
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/mark.png",
        imageWidth: 220,
        backgroundColor: BRAND_COLOR,
      },
    ],
  ],
};

export default config;
