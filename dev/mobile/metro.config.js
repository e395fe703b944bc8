const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// SQLite and the QR decoder run as WebAssembly in a browser.
config.resolver.assetExts.push("wasm");

// As in mobile/metro.config.js, so that the preview launches like the app.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// A release build inlines EXPO_PUBLIC_ variables, and a cached module would keep the old value.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? "";

module.exports = config;
