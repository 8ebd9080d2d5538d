import { drizzle } from 'drizzle-orm/sqlite-proxy';
import { reportError } from '../common/reportError';
import { createTaskQueue } from '../common/taskQueue';
import type { SqlConnection } from '../services/SqlConnection';
import type { Database } from './Database';
import { migrateDatabase, MIGRATIONS } from './migrateDatabase';
import { runTransaction } from './runTransaction';

/** Configures and migrates `connection`. On failure, closes it and leaves the data as it was. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  try {
    await connection.executeSql('PRAGMA busy_timeout = 5000');
    await connection.executeSql('PRAGMA journal_mode = WAL');
    // 32 MiB holds the indexes of 200,000 logs during an import.
    await connection.executeSql('PRAGMA cache_size = -32768');
    await migrateDatabase(connection, MIGRATIONS);
  } catch (error) {
    await connection.close().catch(reportError);
    throw error;
  }

  const session = drizzle(async (sql, params, method) => {
    const rows = await connection.executeSql(sql, params);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  const enqueueTask = createTaskQueue();

  return {
    runRead: (task) => enqueueTask(() => task(session)),
    runTransaction: (task) => enqueueTask(() => runTransaction(connection, () => task(session))),
    close: () => enqueueTask(() => connection.close()),
  };
}
