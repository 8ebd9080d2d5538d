import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/sqlite-proxy';
import { reportError } from '../common/reportError';
import { createTaskQueue } from '../common/taskQueue';
import { AppError, hasErrorCode } from '../domain/errors';
import type { SqlConnection } from '../services/SqlConnection';
import type { Database } from './Database';
import { migrateDatabase, type MigrationHook, MIGRATIONS } from './migrateDatabase';
import { runTransaction } from './runTransaction';
import { translateSqlErrors } from './translateSqlErrors';

export interface DatabaseOptions {
  beforeMigration?: MigrationHook;
  /** Called when a task rejects with `databaseDamaged`, whether or not its caller handles that. */
  onDamage?: (error: unknown) => void;
}

/** drizzle wraps the connection's error in its own. */
function unwrapAppError(error: unknown): unknown {
  return error instanceof DrizzleQueryError && error.cause instanceof AppError
    ? error.cause
    : error;
}

/** Configures and migrates the connection. On failure, closes it and leaves the data as it was. */
export async function openDatabase(
  driverConnection: SqlConnection,
  { beforeMigration, onDamage }: DatabaseOptions = {},
): Promise<Database> {
  const connection = translateSqlErrors(driverConnection);
  try {
    await connection.executeSql('PRAGMA busy_timeout = 5000');
    await connection.executeSql('PRAGMA journal_mode = WAL');
    // 32 MiB holds the indexes of 200,000 logs during an import.
    await connection.executeSql('PRAGMA cache_size = -32768');
    // A bulk statement keeps its own journal and a materialized batch, otherwise in temporary files.
    await connection.executeSql('PRAGMA temp_store = MEMORY');
    await migrateDatabase(connection, MIGRATIONS, beforeMigration);
  } catch (error) {
    await connection.close().catch(reportError);
    throw error;
  }

  const session = drizzle(async (sql, params, method) => {
    const rows = await connection.executeSql(sql, params);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  const enqueueTask = createTaskQueue();
  let closePromise: Promise<void> | undefined;

  async function runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    try {
      return await enqueueTask(task);
    } catch (caughtError) {
      const error = unwrapAppError(caughtError);
      if (hasErrorCode(error, 'databaseDamaged')) onDamage?.(error);
      throw error;
    }
  }

  return {
    runRead: (task) => runTask(() => task(session)),
    runTransaction: (task) => runTask(() => runTransaction(connection, () => task(session))),
    runOnConnection: (task) => runTask(() => task(connection)),
    close: () => (closePromise ??= enqueueTask(() => connection.close())),
  };
}
