/** Packages that ship only ES modules, which Jest has to transform. */
const ES_MODULE_PACKAGES = [
  'd3-',
  'p-limit',
  'p-timeout',
  'yocto-queue',
  'marked',
  'rbush',
  'quickselect',
  '@noble',
];
const ES_MODULE_PATTERN = ES_MODULE_PACKAGES.join('|');

/** `.test.ts` files test code without a UI and run once, in plain Node. */
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  setupFiles: ['<rootDir>/tests/support/defineDisposeSymbols.js'],
  transform: { '\\.m?[jt]s$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(.*/)?(${ES_MODULE_PATTERN}))`],
};

/** `.test.tsx` files render the app. Acceptance tests run on both platforms. */
function createPlatformProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpNativeMocks.js'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PATTERN}|`),
    ),
  };
}

module.exports = {
  maxWorkers: '100%',
  // A file's first test also transforms the modules that React Native loads lazily.
  testTimeout: 120_000,
  projects: [
    nodeProject,
    createPlatformProject('ios', ['<rootDir>/**/*.test.tsx']),
    createPlatformProject('android', ['<rootDir>/tests/acceptance.test.tsx']),
  ],
};
