import { reportError } from '../common/reportError';
import type { SqlConnection } from '../services/SqlConnection';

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
    throw error;
  }
}
