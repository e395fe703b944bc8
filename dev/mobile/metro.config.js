const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// SQLite and the QR decoder run as WebAssembly in a browser.
config.resolver.assetExts.push("wasm");

// As in mobile/metro.config.js, so that the preview launches like the app.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
