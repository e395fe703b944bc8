const path = require("node:path");

const iosPreset = require("jest-expo/ios/jest-preset");

const LUCIDE_DIRECTORY = path.dirname(require.resolve("lucide-react-native"));

// These publish only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  "@expo",
  "@gorhom",
  "@react-native",
  "@react-navigation",
  "@sentry",
  "burnt",
  "expo",
  "gifted-charts-core",
  "react-native",
  "standard-navigation",
  "uuid",
];

const sharedConfig = {
  resolver: "react-native-worklets/jest/resolver.js",
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    // The CommonJS build needs no transform.
    "^lucide-react-native/icons/(.*)$": `${LUCIDE_DIRECTORY}/icons/$1.js`,
  },
  clearMocks: true,
};

function createScreenProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/src/**/*.test.tsx"],
    setupFilesAfterEnv: ["<rootDir>/src/testing/setup-screen-tests.ts"],
  };
}

module.exports = {
  // The first screen test of a run transforms the whole app.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: "lib",
      testEnvironment: "node",
      transform: iosPreset.transform,
      testMatch: ["<rootDir>/src/**/*.test.ts"],
    },
    createScreenProject("ios"),
    createScreenProject("android"),
  ],
};
