const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android's default of 6 MB holds under two years of one profile's entries.
const DATABASE_SIZE_IN_MB = '1024';

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_SIZE_IN_MB,
    );
    return gradleConfig;
  });
};
