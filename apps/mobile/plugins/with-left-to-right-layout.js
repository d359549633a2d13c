const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * The interface is English, and programs lay out their views from left to right. iOS mirrors only an app that is
 * translated, but Android would mirror this one's native views under an Arabic or Hebrew system language.
 */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$['android:supportsRtl'] = 'false';
    return modConfig;
  });
};
