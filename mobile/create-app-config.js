const { version } = require("./package.json");

// Expo evaluates this file without the bundler, so it cannot import the theme.
const PRIMARY_COLOR = "#6D28D9";
const SPLASH_COLOR = "#1A0B45";

const DEFAULT_APP_ID = "com.example.cordon";

const CAMERA_REASON =
  "Cordon uses the camera to scan zone codes and to photograph hazards and their fixes.";
const PHOTOS_REASON = "Cordon attaches the photos that you choose to a report or a fix.";

/** Returns the host for app links and passkeys, which both need HTTPS. */
function getLinkHost() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  return apiUrl?.startsWith("https://") ? new URL(apiUrl).hostname : undefined;
}

/**
 * The development project in dev/mobile calls this too.
 *
 * @param {{ assetDirectory: string, allowCleartext: boolean }} options
 * @returns {import("expo/config").ExpoConfig}
 */
function createAppConfig({ assetDirectory, allowCleartext }) {
  const linkHost = getLinkHost();

  return {
    name: "Cordon",
    slug: "cordon",
    version,
    scheme: "cordon",
    platforms: ["ios", "android"],
    orientation: "portrait",
    icon: `${assetDirectory}/icon.png`,
    locales: {
      es: `${assetDirectory}/permission-reasons.es.json`,
      hi: `${assetDirectory}/permission-reasons.hi.json`,
    },
    ios: {
      bundleIdentifier: process.env.IOS_BUNDLE_ID ?? DEFAULT_APP_ID,
      supportsTablet: true,
      associatedDomains: linkHost
        ? [`applinks:${linkHost}`, `webcredentials:${linkHost}`]
        : undefined,
      // Lets a High-risk alert through a Focus mode.
      entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: allowCleartext },
      },
    },
    android: {
      package: process.env.ANDROID_PACKAGE_NAME ?? DEFAULT_APP_ID,
      // Android hands out push tokens only with the organisation's own FCM settings.
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: PRIMARY_COLOR,
      },
      // Libraries request these, and Cordon uses none. WRITE_EXTERNAL_STORAGE has to stay:
      // expo-image-picker needs it to open the camera on Android 9 and older.
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.USE_BIOMETRIC",
        "android.permission.USE_FINGERPRINT",
      ],
      intentFilters: linkHost
        ? [
            {
              action: "VIEW",
              autoVerify: true,
              category: ["BROWSABLE", "DEFAULT"],
              data: ["/z/", "/h/"].map((pathPrefix) => ({
                scheme: "https",
                host: linkHost,
                pathPrefix,
              })),
            },
          ]
        : undefined,
    },
    plugins: [
      ["expo-build-properties", { android: { usesCleartextTraffic: allowCleartext } }],
      [
        "expo-camera",
        { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
      ],
      [
        "expo-image-picker",
        {
          cameraPermission: CAMERA_REASON,
          photosPermission: PHOTOS_REASON,
          microphonePermission: false,
        },
      ],
      ["expo-localization", { supportedLocales: ["en", "es", "hi"] }],
      [
        "expo-notifications",
        {
          icon: `${assetDirectory}/notification-icon.png`,
          color: PRIMARY_COLOR,
          defaultChannel: "default",
        },
      ],
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-splash-screen",
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 112,
          backgroundColor: SPLASH_COLOR,
        },
      ],
      require.resolve("./plugins/with-android-storage-size"),
      require.resolve("./plugins/with-ios-backup-exclusion"),
      "expo-background-task",
      "@react-native-community/datetimepicker",
      // Uploads source maps during a release build. It reads SENTRY_ORG and SENTRY_PROJECT.
      ...(process.env.SENTRY_AUTH_TOKEN ? ["@sentry/react-native/expo"] : []),
    ],
  };
}

module.exports = { createAppConfig };
