const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// Android would rebuild the Activity for each of these. expo-speech shuts its engine down when that happens, and never
// starts another.
const HANDLED_IN_PLACE = [
  'fontScale',
  'fontWeightAdjustment',
  'density',
  'locale',
  'layoutDirection',
  'colorMode',
  'navigation',
  'touchscreen',
  'mcc',
  'mnc',
];

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const changes = new Set([...activity['android:configChanges'].split('|'), ...HANDLED_IN_PLACE]);
    activity['android:configChanges'] = [...changes].join('|');
    return mod;
  });
