// A phone with empty storage, no network, no sound and no voices.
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
jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  createAudioPlayer: () => ({ seekTo: async () => {}, play() {} }),
}));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.map(() => Math.random() * 256) }));
jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: async () => [] }));
