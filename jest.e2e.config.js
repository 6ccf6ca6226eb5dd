module.exports = {
  roots: ['<rootDir>/__tests__/e2e'],
  testRegex: '\\.test\\.ts$',
  globalSetup: '<rootDir>/test/e2e/globalSetup.ts',
  globalTeardown: '<rootDir>/test/e2e/globalTeardown.ts',
  // Functions passed to `page.evaluate` are serialised, so they must not call Babel's helpers.
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        plugins: ['@babel/plugin-transform-typescript', '@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  sandboxInjectedGlobals: ['Math'],
  // Each suite runs a browser that renders audio in real time.
  maxWorkers: '50%',
  testTimeout: 120_000,
};
