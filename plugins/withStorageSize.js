const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

const DATABASE_SIZE_MB = 200;

/** Raises AsyncStorage's 6 MB limit on Android, which years of history would reach. */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_SIZE_MB),
    );
    return mod;
  });
};
