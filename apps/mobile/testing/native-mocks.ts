import "react-native-gesture-handler/jestSetup";

import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 20_000 });
process.env.EXPO_PUBLIC_API_URL = "http://127.0.0.1";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("expo-crypto", () => ({
  getRandomValues: require("node:crypto").randomFillSync,
}));
jest.mock("expo-linking", () => ({
  createURL: () => "lotwright://",
  openSettings: jest.fn(),
}));
jest.mock("@react-native-firebase/app", () => ({ getApps: () => [] }));
jest.mock("@react-native-firebase/crashlytics", () => ({}));
jest.mock("@/lib/offline/image-cache", () => ({
  cacheImage: jest.fn(),
  clearImageCache: jest.fn(),
}));
jest.mock("expo-audio", () => require("./audio-mock"));
jest.mock("expo-camera", () => require("./camera-mock"));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual(
    "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));
jest.mock("@/lib/sync/adapters/device-adapters", () => ({
  createDeviceAdapters: jest.fn(),
}));
jest.mock("@/lib/session/secret-storage", () => ({
  readSecret: jest.fn(),
  writeSecret: jest.fn(),
  deleteSecret: jest.fn(),
}));
