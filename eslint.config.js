const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

/** Imports point one way: screens → widgets → hooks and stores → services → domain. */
const mayNotImport = (files, group) => ({
  files,
  ignores: ["**/*.test.*"],
  rules: { "no-restricted-imports": ["error", { patterns: [{ group }] }] },
});

const COMPONENTS = ["@/components/*", "@/routers/*"];
const STATE = ["@/shared/stores/*", "@/shared/hooks/*"];
const DEVICE = [
  "react",
  "react-*",
  "@react-*/*",
  "expo",
  "expo-*",
  "@rnmapbox/*",
  "@/constants",
  "@/shared/services/*",
];

module.exports = defineConfig([
  expo,
  { ignores: ["dist*", "public", "android", "ios", ".expo", "test-results"] },
  {
    files: ["*.js", "plugins/**", "scripts/**"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["src/**/*.{ts,tsx}", "scripts/**/*.ts"],
    ignores: ["**/*.test.*"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  mayNotImport(
    ["src/domain/**", "src/shared/{interfaces,wording}/**"],
    [...COMPONENTS, ...STATE, ...DEVICE, "@/shared/instances/*"],
  ),
  mayNotImport(["src/shared/services/**"], [...COMPONENTS, ...STATE]),
  mayNotImport(["src/shared/{stores,hooks}/**"], COMPONENTS),
  mayNotImport(
    ["src/components/ui/**"],
    [...STATE, "@/components/widgets/*", "@/components/screens/*"],
  ),
  mayNotImport(
    ["src/components/{widgets,overlays}/**"],
    ["@/components/screens/*"],
  ),
  {
    files: ["src/domain/**"],
    ignores: ["**/*.test.*"],
    rules: {
      "no-restricted-properties": [
        "error",
        {
          object: "Date",
          property: "now",
          message: "Take the time as an argument.",
        },
      ],
    },
  },
]);
