const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

// Lowest layer first. A directory imports from its own layer and from lower layers only.
const LAYERS = [
  ['src/constants'],
  ['src/utils/common'],
  ['src/utils/domain'],
  ['src/utils/localization', 'src/utils/services'],
  ['src/utils/database', 'src/utils/documents', 'src/utils/importExport', 'src/utils/native'],
  ['src/utils/commands'],
  ['src/hooks'],
  ['src/components'],
];

const restrictedZones = [
  ...LAYERS.slice(0, -1).map((target, index) => ({ target, from: LAYERS.slice(index + 1).flat() })),
  {
    target: 'src/components',
    from: [
      'src/utils/commands',
      'src/utils/database',
      'src/hooks/useCancellableCommand.ts',
      'src/hooks/useCommand.ts',
      'src/hooks/useCommandContext.ts',
      'src/hooks/useDatabaseQuery.ts',
    ],
    message: 'Components read and write data through hooks.',
  },
  {
    target: LAYERS.flat().filter((directory) => directory !== 'src/utils/native'),
    from: 'src/utils/native',
    message: 'Only the entry points import native adapters.',
  },
  { target: ['src', 'index.ts'], from: ['dev', 'test', 'scripts'] },
];

const restrictedImports = [
  {
    name: 'react',
    importNames: ['useDeferredValue', 'useTransition', 'startTransition'],
    message: 'FlashList changes its state during render, so an interrupted render crashes it.',
  },
  {
    name: '@shopify/flash-list',
    importNames: ['FlashList', 'AnimatedFlashList'],
    message: 'Use List, which drops the stale layout events that crash FlashList.',
  },
  {
    name: 'react-native',
    importNames: ['Pressable', 'TouchableOpacity'],
    message: 'Use Touchable, which guards against double taps.',
  },
];

module.exports = defineConfig([
  { ignores: ['artifacts', '**/.expo', 'android', 'ios', 'src/utils/database/migrations'] },
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // With Expo's defaults, `import/no-cycle` tries 35 extensions per import and parses packages.
    settings: {
      'import/cache': { lifetime: Infinity },
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc performs these checks, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: restrictedZones }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'react/jsx-no-literals': 'error',
      'no-restricted-imports': ['error', { paths: restrictedImports }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement toSorted.' },
        { property: 'groupBy', object: 'Object', message: 'Hermes does not implement groupBy.' },
        { property: 'localeCompare', message: 'Hermes builds a collator per call; reuse one.' },
      ],
    },
  },
  {
    files: ['src/components/ui/{Touchable,layout/List}.tsx'],
    rules: { 'no-restricted-imports': 'off' },
  },
]);
