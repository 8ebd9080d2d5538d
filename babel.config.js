/** Jest evaluates every module again for each test file, so a file loads only what it uses. */
const LAZY_SOURCE_IMPORTS = {
  test: './src',
  exclude: /\.test\.tsx?$/,
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
};

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Inlines the SQL migrations that drizzle-kit generates.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
  overrides: api.env('test') ? [LAZY_SOURCE_IMPORTS] : [],
});
