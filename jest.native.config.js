module.exports = {
  roots: ['<rootDir>/__tests__/native'],
  testRegex: '\\.test\\.ts$',
  sandboxInjectedGlobals: ['Math'],
  // Each suite compiles C++ on all cores, and suites share build directories.
  maxWorkers: 1,
  testTimeout: 1_200_000,
};
