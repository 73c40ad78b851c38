const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** The default is 6 MB, and a full history is 200 scans of up to 800 KB. */
const DATABASE_SIZE_MB = 256;

/** Raises the size limit of AsyncStorage's database on Android. */
module.exports = function withAsyncStorageSize(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    config.modResults = [
      ...config.modResults.filter(({ key }) => key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(DATABASE_SIZE_MB) },
    ];
    return config;
  });
};
