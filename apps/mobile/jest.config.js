// These packages ship untranspiled JSX or ES modules.
const TRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@rn-primitives",
  "@shopify/flash-list",
  "nativewind",
  "lucide-static",
  "@orpc",
  "@noble",
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver.js",
    testMatch: ["**/*.test.tsx"],
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join("|")})`,
    ],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    setupFilesAfterEnv: ["<rootDir>/testing/native-mocks.ts"],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  testTimeout: 120_000,
  maxWorkers: 2,
};
