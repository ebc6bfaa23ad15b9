const shared = { moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' } };

// Jest 29 ignores `testTimeout` in a project's config, so the React Native projects set it in this file.
const TIMEOUT_SETUP_FILE = '<rootDir>/test/native/setup-timeout.ts';

/** Renders the screens with React Native's components for `platform`. The browser tests use react-native-web's. */
function createScreensProject(platform) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/screens/*.test.tsx'],
    setupFilesAfterEnv: [TIMEOUT_SETUP_FILE, '<rootDir>/test/native/screens/setup.ts'],
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!memoize-one|@?react-native|@?expo|lucide|@nkzw|standard-nav)',
    ],
  };
}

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
      testMatch: ['<rootDir>/test/native/*.test.ts'],
      setupFilesAfterEnv: [TIMEOUT_SETUP_FILE],
      transformIgnorePatterns: ['/node_modules/(?!memoize-one|@?react-native|@?expo|@notifee)'],
    },
    createScreensProject('ios'),
    createScreensProject('android'),
  ],
};
