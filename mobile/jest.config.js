const PLAIN_CODE =
  '/(react-native-(reanimated|worklets)|expo-router/build|(domain|stories)/src|i18n/locales)/.*\\.[jt]sx?$';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.tsx'],
  testPathIgnorePatterns: platform === 'android' ? [] : ['\\.android\\.test'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/device.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@generated/(.*)$': '<rootDir>/generated/$1' },
  transformIgnorePatterns: ['/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|uuid))'],
  transform: { [PLAIN_CODE]: ['<rootDir>/test/esbuildTransform.js', { platform }] },
});

module.exports = { testTimeout: 180_000, projects: ['ios', 'android'].map(project) };
