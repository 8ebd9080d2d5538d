import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { SqlConnection, SqlValue } from '../../src/utils/services/SqlConnection';

/** Opens SQLite in memory with the contents of `filePath`, and writes them back on close. */
export async function openSqlJsConnection(filePath: string): Promise<SqlConnection> {
  const { Database } = await initSqlJs();
  const database = new Database(existsSync(filePath) ? readFileSync(filePath) : undefined);
  return {
    async executeSql(sql, params = []) {
      const statement = database.prepare(sql, params);
      try {
        const rows: SqlValue[][] = [];
        while (statement.step()) {
          rows.push(statement.get() as SqlValue[]);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
    async writeCopy(fileName) {
      // sql.js keeps each database in a file of its own in-memory file system.
      const copy = new Database() as SqlJsDatabase & { filename: string };
      try {
        database.run('VACUUM INTO ?', [copy.filename]);
        writeFileSync(path.join(path.dirname(filePath), fileName), copy.export(), { flag: 'wx' });
      } finally {
        copy.close();
      }
    },
    async close() {
      writeFileSync(filePath, database.export());
      database.close();
    },
  };
}
