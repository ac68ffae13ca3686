import { existsSync } from "node:fs";
import { resolve } from "node:path";

import type { ExpoConfig } from "expo/config";

import APP_LINK_PATHS from "@lotwright/core/app-link-paths.json";

const APPLICATION_ID = "com.lotwright.app";
const BRAND_COLOR = "#0b3f84";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
// A development build gets the URL from the bundler that it connects to.
const buildProfile = process.env.EAS_BUILD_PROFILE ?? "development";
const httpsHost = apiUrl?.startsWith("https://")
  ? new URL(apiUrl).hostname
  : undefined;
if (!httpsHost && buildProfile !== "development")
  throw new Error(
    `Set EXPO_PUBLIC_API_URL to an https:// URL in the ${buildProfile} profile of eas.json`,
  );
const appLinkFilter = {
  action: "VIEW",
  autoVerify: true,
  category: ["BROWSABLE", "DEFAULT"],
  data: APP_LINK_PATHS.map(path => ({
    scheme: "https",
    host: httpsHost,
    path,
  })),
};

function findFile(path: string): string | undefined {
  return existsSync(resolve(__dirname, path)) ? path : undefined;
}

const androidFirebaseFile = findFile(
  process.env.GOOGLE_SERVICES_JSON ?? "./google-services.json",
);
const iosFirebaseFile = findFile(
  process.env.GOOGLE_SERVICE_INFO_PLIST ?? "./GoogleService-Info.plist",
);
// These plugins throw when building for a platform whose file is missing.
const firebasePlugins =
  androidFirebaseFile || iosFirebaseFile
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
    associatedDomains: httpsHost ? [`applinks:${httpsHost}`] : undefined,
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: androidFirebaseFile,
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
    intentFilters: httpsHost ? [appLinkFilter] : undefined,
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
    ["expo-secure-store", { faceIDPermission: false }],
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
      {
        cameraPermission:
          "Lotwright uses the camera to photograph lots and scan barcodes.",
      },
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
