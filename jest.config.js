const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@exodus/bytes',
  '@gorhom',
];

const UNIT_TESTS = ['**/*.test.ts', '!**/src/{hooks,utils/native}/**'];
const RENDERING_TESTS = ['**/*.test.tsx', '**/src/hooks/**/*.test.ts'];
/** The native libraries resolve to different files per platform, so only these run twice. */
const PLATFORM_TESTS = ['**/src/utils/native/**/*.test.ts'];

/**
 * A global lookup in Jest's sandbox is slow. `Date` is omitted because fake timers replace it, and
 * `Symbol` because react-native-svg declares a class of that name.
 */
const INJECTED_GLOBALS = [
  'Array',
  'Boolean',
  'Error',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Set',
  'String',
  'globalThis',
];

function createCommonOptions(platform) {
  // Without `engine`, the preset also compiles syntax that both Hermes and Node support.
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  // babel-jest enables source maps whatever babel.config.js specifies.
  const overrides = [{ test: './node_modules', sourceMaps: false }];
  return {
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller, overrides }] },
    modulePathIgnorePatterns: ['<rootDir>/artifacts'],
    testEnvironment: '<rootDir>/test/setup/SqlJsEnvironment.js',
    setupFiles: ['<rootDir>/test/setup/emulateHermes.ts', '<rootDir>/test/setup/linkSqlJs.ts'],
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

function createPhoneProject(platform, testMatch) {
  return {
    ...createCommonOptions(platform),
    displayName: platform,
    testMatch,
    preset: `jest-expo/${platform}`,
    // The conditions of the preset's environment, which `testEnvironment` replaces.
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setup/mockNativeLibraries.ts'],
  };
}

module.exports = {
  projects: [
    {
      ...createCommonOptions('ios'),
      displayName: 'unit',
      testMatch: UNIT_TESTS,
      setupFilesAfterEnv: ['<rootDir>/test/setup/seedPropertyTests.ts'],
    },
    createPhoneProject('ios', [...RENDERING_TESTS, ...PLATFORM_TESTS]),
    createPhoneProject('android', PLATFORM_TESTS),
  ],
  // Each further worker compiles React Native again while the cache is empty.
  maxWorkers: 1,
  testTimeout: 120_000,
};
