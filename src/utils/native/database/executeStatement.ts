import type { SQLiteDatabase } from 'expo-sqlite';
import { reportError } from '../../common/reportError';
import type { SqlValue } from '../../services/SqlConnection';

export async function executeStatement(
  database: SQLiteDatabase,
  sql: string,
  params: SqlValue[] = [],
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
    return await result.getAllAsync();
  } finally {
    // Finalizing repeats the statement's error, and must not replace the original.
    await statement.finalizeAsync().catch(reportError);
  }
}
