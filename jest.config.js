const shared = {
  moduleNameMapper: {
    "\\.css$": "<rootDir>/testing/empty.js",
    "^@/(.*)$": "<rootDir>/src/$1",
  },
  roots: ["<rootDir>/src", "<rootDir>/scripts"],
};

/** Published as ES modules only. */
const MODULES =
  "flatbush|uuid|p-limit|yocto-queue|@exodus|encoding-sniffer|polylabel|tinyqueue|d3-random|immer|react-error-boundary";

const logic = {
  ...shared,
  displayName: "logic",
  testRegex: "\\.test\\.ts$",
  setupFilesAfterEnv: ["<rootDir>/testing/seed.ts"],
  transform: {
    "\\.m?[jt]s$": [
      "babel-jest",
      { configFile: false, presets: ["babel-preset-expo"] },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${MODULES}))`],
};

/** The whole app as a phone runs it, with the native modules mocked. */
const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["**/*.test.tsx"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFilesAfterEnv: ["<rootDir>/testing/phone-setup.ts"],
  moduleNameMapper: {
    ...shared.moduleNameMapper,
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@rnmapbox|${MODULES}))`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = {
  projects: [logic, phone("ios"), phone("android")],
  testTimeout: 120_000,
};
