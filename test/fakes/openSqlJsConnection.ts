import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { isNativeError } from 'node:util/types';

import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { SqlConnection, SqlValue } from '../../src/utils/services/SqlConnection';

const MIN_LONG_TEXT_LENGTH = 1000;

function isLongText(value: SqlValue | undefined): value is string {
  return typeof value === 'string' && value.length >= MIN_LONG_TEXT_LENGTH;
}

/**
 * sql.js encodes a text parameter in a JavaScript loop, and expo-sqlite in native code. To cost
 * what it does on a phone, long text is encoded by Node, bound as bytes and cast back to text.
 */
function prepareStatement(database: SqlJsDatabase, sql: string, params: SqlValue[]) {
  let paramIndex = 0;
  return database.prepare(
    sql.replace(/\?/g, () => (isLongText(params[paramIndex++]) ? 'cast(? as text)' : '?')),
    params.map((value) => (isLongText(value) ? Buffer.from(value) : value)),
  );
}

function runStatement(database: SqlJsDatabase, sql: string, params: SqlValue[]): SqlValue[][] {
  const statement = prepareStatement(database, sql, params);
  try {
    const rows: SqlValue[][] = [];
    while (statement.step()) {
      rows.push(statement.get() as SqlValue[]);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** Opens SQLite in memory with the contents of `filePath`, and writes them back on close. */
export async function openSqlJsConnection(filePath: string): Promise<SqlConnection> {
  const { Database } = await initSqlJs();
  const database = new Database(existsSync(filePath) ? readFileSync(filePath) : undefined);
  return {
    async executeSql(sql, params = []) {
      try {
        return runStatement(database, sql, params);
      } catch (error) {
        // Jest loads sql.js outside its sandbox, so the original fails `instanceof Error`.
        throw isNativeError(error) ? new Error(error.message) : error;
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
