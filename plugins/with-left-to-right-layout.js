const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Keeps the English interface left to right on an Android phone set to Hebrew or Arabic. React
 * Native would swap `left` and `right` there, so the tree would not match its touch coordinates.
 * iOS takes the direction from the app's own language.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
};
