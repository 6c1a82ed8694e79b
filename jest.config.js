module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/app', '<rootDir>/dev'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  testMatch: ['**/*.test.{ts,tsx}'],
  // These packages ship untranspiled modules. The first two entries match as prefixes.
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|uuid|@shopify/flash-list|react-redux|immer))',
  ],
  // With a cold transform cache, the first render of a file compiles React Native's lazily required modules.
  testTimeout: 60_000,
};
