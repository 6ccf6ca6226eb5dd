const UI_TEST_DIRECTORIES = 'components|screens|store';

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'ui',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/__tests__'],
      testRegex: `__tests__/(${UI_TEST_DIRECTORIES})/.*\\.test\\.tsx?$`,
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transformIgnorePatterns: ['node_modules/(?!(@?react-native|@react-navigation))'],
    },
    {
      displayName: 'node',
      roots: ['<rootDir>/__tests__'],
      testRegex: `__tests__/(?!(${UI_TEST_DIRECTORIES}|e2e|native)/).*\\.test\\.ts$`,
      // Global lookups are slow inside Jest's sandbox, and signal analysis calls Math per sample.
      sandboxInjectedGlobals: ['Math'],
    },
  ],
};
