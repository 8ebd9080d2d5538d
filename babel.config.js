/** Jest has no UI thread, so the packages' own worklets need no compilation. */
const WITHOUT_WORKLETS = { worklets: false, reanimated: false };
/** Jest evaluates every module again for each test file, so a file loads only what it uses. */
const WITH_LAZY_IMPORTS = { lazyImports: () => true };

const TEST_OVERRIDES = [
  {
    test: './src',
    exclude: /\.test\.tsx?$/,
    presets: [['babel-preset-expo', WITH_LAZY_IMPORTS]],
  },
  {
    test: './node_modules',
    presets: [['babel-preset-expo', WITHOUT_WORKLETS]],
  },
  // Expo's packages are omitted because they depend on the side effects of their imports.
  {
    test: /node_modules[\\/](react-native|@react-navigation)/,
    presets: [['babel-preset-expo', { ...WITHOUT_WORKLETS, ...WITH_LAZY_IMPORTS }]],
  },
];

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Inlines the SQL migrations that drizzle-kit generates.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
  overrides: api.env('test') ? TEST_OVERRIDES : [],
});
