const fs = require("node:fs");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

// Metro does not emit MapLibre's worker, so it is served as a static file.
const WORKER = "maplibre-gl-worker.mjs";
const publicFolder = path.join(__dirname, "public");
fs.mkdirSync(publicFolder, { recursive: true });
fs.copyFileSync(
  require.resolve(`maplibre-gl/dist/${WORKER}`),
  path.join(publicFolder, WORKER),
);

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so the banner waits for no other feature's code.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, {
  input: "./src/global.css",
  // Phones would otherwise take 14, and differ from the browser.
  inlineRem: 16,
});
