const { TestEnvironment } = require('jest-environment-node');
const initSqlJs = require('sql.js');

/**
 * Loads SQLite's WebAssembly once per process instead of once per test file. Each `Database` is
 * separate, and is closed when its test file ends.
 */
module.exports = class SqlJsEnvironment extends TestEnvironment {
  databases = [];

  async setup() {
    await super.setup();
    const { Database } = await initSqlJs();
    const { databases } = this;

    this.global.SqlJsDatabase = class extends Database {
      constructor(bytes) {
        super(bytes);
        databases.push(this);
      }
    };
  }

  async teardown() {
    this.databases.forEach((database) => database.close());
    await super.teardown();
  }
};
