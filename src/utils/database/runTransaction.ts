import { reportError } from '../common/reportError';
import { AppError } from '../domain/errors';
import type { SqlConnection } from '../services/SqlConnection';

/** Drivers report SQLITE_FULL only through the message, and drizzle wraps it in `cause`. */
function isDiskFullError(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) return false;
  const { message, cause } = error as Partial<Error>;
  return Boolean(message?.includes('database or disk is full')) || isDiskFullError(cause);
}

export async function runTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.executeSql('BEGIN IMMEDIATE');
    const result = await task();
    await connection.executeSql('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, and must not replace `error`.
    await connection.executeSql('ROLLBACK').catch(reportError);
    throw isDiskFullError(error)
      ? new AppError('storageFull', 'Transaction failed with SQLITE_FULL', { cause: error })
      : error;
  }
}
