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

/** Jest has no UI thread, so the packages' own worklets need no compilation. */
const PACKAGE_BABEL_OPTIONS = {
  test: './node_modules',
  presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
  sourceMaps: false,
};

function createCommonOptions(platform) {
  // Without `engine`, the preset also compiles syntax that both Hermes and Node support.
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  return {
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller, overrides: [PACKAGE_BABEL_OPTIONS] }] },
    modulePathIgnorePatterns: ['<rootDir>/artifacts'],
    setupFiles: ['<rootDir>/test/setup/emulateHermes.ts'],
    // A global lookup in Jest's sandbox is slow, and React makes several per element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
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
