const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Raises AsyncStorage's 6 MB total on Android. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (next) => {
    next.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      next.modResults,
      "AsyncStorage_db_size_in_MB",
      String(megabytes),
    );
    return next;
  });
