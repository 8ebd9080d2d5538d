import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { DATABASE_FILE_NAME, type DatabaseFiles } from '../../services/DatabaseFiles';
import type { SqlConnection } from '../../services/SqlConnection';
import { nativeFileStore } from '../files/nativeFileStore';
import { executeStatement } from './executeStatement';

/** expo-sqlite's default directory on both platforms. The library cannot list or move files. */
function getDirectory(): Directory {
  return new Directory(Paths.document, 'SQLite');
}

function getFileUri(fileName: string): string {
  return new File(getDirectory(), fileName).uri;
}

export async function openNativeSqlConnection(
  fileName = DATABASE_FILE_NAME,
): Promise<SqlConnection> {
  // Android can recreate the React tree in a live process. Without `useNewConnection`, the old
  // tree would close the connection that it shares with the new one.
  const options = { useNewConnection: true };
  const database = await openDatabaseAsync(fileName, options, getDirectory().uri);
  return {
    executeSql: (sql, params) => executeStatement(database, sql, params),
    async writeCopy(copyFileName) {
      const copyPath = decodeURIComponent(getFileUri(copyFileName).replace('file://', ''));
      // Unlike a copy of the file, this includes the commits that are still in the WAL.
      await executeStatement(database, 'VACUUM INTO ?', [copyPath]);
    },
    close: () => database.closeAsync(),
  };
}

export const nativeDatabaseFiles: DatabaseFiles = {
  async listFileNames() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  getByteSize: (fileName) => nativeFileStore.getByteSize(getFileUri(fileName)),
  moveFile: (sourceFileName, targetFileName) =>
    nativeFileStore.moveFile(getFileUri(sourceFileName), getFileUri(targetFileName)),
  deleteFile: (fileName) => nativeFileStore.deleteFile(getFileUri(fileName)),
};
