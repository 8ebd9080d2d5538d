import { openDatabaseAsync } from 'expo-sqlite';
import { reportError } from '../common/reportError';
import type { SqlConnection, SqlValue } from '../services/SqlConnection';

export const DATABASE_NAME = 'areole.db';

export async function openNativeSqlConnection(): Promise<SqlConnection> {
  // Android can recreate the React tree in a live process. Without `useNewConnection`, the old
  // tree would close the connection that it shares with the new one.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  return {
    async executeSql(sql, params = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        // Finalizing repeats the statement's error, and must not replace the original.
        await statement.finalizeAsync().catch(reportError);
      }
    },
    close: () => database.closeAsync(),
  };
}
