const shared = { moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' } };

module.exports = {
  projects: [
    {
      // The domain and the engine need no React Native, and start much faster without it.
      ...shared,
      displayName: 'logic',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/native/', '<rootDir>/test/release/'],
      transform: { '\\.m?[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      transformIgnorePatterns: ['/node_modules/(?!memoize-one|temporal-|expo/virtual)'],
    },
    {
      ...shared,
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
      transformIgnorePatterns: ['/node_modules/(?!memoize-one|@?react-native|@?expo|@notifee)'],
    },
  ],
};
