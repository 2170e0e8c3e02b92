const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
// Android's default limit is 6 MB. 500 full notes take up to 20 MB, before conflict versions,
// drafts and a second account. The limit reserves no space.
const SIZE_LIMIT_MB = 200;

/**
 * Raises the size limit of AsyncStorage's database on Android.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((property) => property.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(SIZE_LIMIT_MB) },
    ];
    return gradleConfig;
  });
};
