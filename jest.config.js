const transformedPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.ts'],
  // Animations would otherwise update views outside act(). App logic runs on FakeClock.
  fakeTimers: {
    enableGlobally: true,
    doNotFake: [
      'Date',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
    ],
  },
  // The preset's React Native mocks record calls across tests.
  clearMocks: true,
  testMatch: ['**/*.test.{ts,tsx}'],
  // The first render in a test file includes transforming React Native.
  testTimeout: 120000,
  transformIgnorePatterns: [
    `node_modules/(?!${transformedPackages.join('|')})`,
  ],
};
