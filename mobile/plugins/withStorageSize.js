const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises AsyncStorage's total on Android from 6 MB, which a large account's cache exceeds. */
module.exports = function withStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradleConfig;
  });
};
