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
/** The tests of code whose behaviour depends on the platform. Only these run twice. */
const PLATFORM_TESTS = ['**/src/utils/native/**/*.test.ts', '**/*.platform.test.tsx'];

const COMMON_OPTIONS = {
  modulePathIgnorePatterns: ['<rootDir>/artifacts'],
  setupFiles: ['<rootDir>/test/setup/emulateHermes.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createPhoneProject(platform, testMatch) {
  return {
    ...COMMON_OPTIONS,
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
      ...COMMON_OPTIONS,
      displayName: 'unit',
      testMatch: UNIT_TESTS,
      setupFilesAfterEnv: ['<rootDir>/test/setup/seedPropertyTests.ts'],
    },
    createPhoneProject('ios', [...RENDERING_TESTS, ...PLATFORM_TESTS]),
    createPhoneProject('android', PLATFORM_TESTS),
  ],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
