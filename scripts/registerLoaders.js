// Lets Node run the app's TypeScript, including its imports of SQL migrations.
const { readFileSync } = require('node:fs');

require('tsx/cjs');

require.extensions['.sql'] = (sqlModule, filePath) => {
  sqlModule.exports = readFileSync(filePath, 'utf8');
};
