const { getSentryExpoConfig } = require("@sentry/react-native/metro");

// Adds the debug ids that match Sentry's stack traces to source maps.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// A module is evaluated at its first use, so that launch skips the screens that are not shown.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
