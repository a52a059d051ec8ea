// A phone with empty storage, no network and no voices.
require('./nativeModules');
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener(report) {
    report({ isConnected: false });
    return () => {};
  },
}));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.map(() => Math.random() * 256) }));

// React Native's stand-in for a view cannot say where it is.
require('react-native').View.prototype.getBoundingClientRect = () => ({ left: 0, top: 0, width: 56, height: 56 });

// Hermes has no `crypto`, and little of `Intl`.
delete globalThis.crypto;
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale']) {
  delete Intl[name];
}
