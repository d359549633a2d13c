const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * A keyboard with arrow keys also changes Android's `navigation` configuration. Without this, connecting one
 * recreates the activity, which returns the user to Home.
 */
module.exports = function withInputDeviceChanges(config) {
  return withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const changes = new Set(attributes['android:configChanges'].split('|')).add('navigation');
    attributes['android:configChanges'] = [...changes].join('|');
    return modConfig;
  });
};
