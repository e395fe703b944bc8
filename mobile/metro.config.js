const { getSentryExpoConfig } = require("@sentry/react-native/metro");

// Adds the debug ids that match Sentry's stack traces to source maps.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// A module is evaluated at its first use, so that launch skips the screens that are not shown.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// One Sentry package resolves @sentry/core as CommonJS, which would bundle it a second time.
const resolveWithSentry = config.resolver.resolveRequest;
config.resolver.resolveRequest = (context, moduleName, platform) =>
  resolveWithSentry(
    moduleName === "@sentry/core" ? { ...context, isESMImport: true } : context,
    moduleName,
    platform,
  );

// A release build inlines EXPO_PUBLIC_ variables, and a cached module would keep the old value.
config.cacheVersion = `${process.env.EXPO_PUBLIC_API_URL} ${process.env.EXPO_PUBLIC_SENTRY_DSN}`;

module.exports = config;
