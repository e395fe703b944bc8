const { withGradleProperties } = require("expo/config-plugins");

const PROPERTY_KEY = "AsyncStorage_db_size_in_MB";
const MAX_SIZE_MEGABYTES = 256;

/** Raises AsyncStorage's 6 MB total on Android: it holds the reference lists twice during a write. */
module.exports = function withAndroidStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [
      ...modConfig.modResults.filter((item) => item.key !== PROPERTY_KEY),
      { type: "property", key: PROPERTY_KEY, value: String(MAX_SIZE_MEGABYTES) },
    ];
    return modConfig;
  });
};
