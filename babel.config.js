module.exports = {
  presets: ['babel-preset-expo'],
  // Inlines the SQL migrations that drizzle-kit generates.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
