import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import * as keyValueStore from 'idb-keyval';
import { executeStatement } from '../../src/utils/native/database/executeStatement';
import { DATABASE_FILE_NAME, type DatabaseFiles } from '../../src/utils/services/DatabaseFiles';
import type { SqlConnection } from '../../src/utils/services/SqlConnection';

// expo-sqlite's web build holds at most six files, and can neither list nor rename them. It keeps
// only the main database here; every other file is a byte array in IndexedDB.
const fileStore = keyValueStore.createStore('databaseFiles', 'bytesByFileName');

async function openFile(fileName: string): Promise<SQLiteDatabase> {
  if (fileName === DATABASE_FILE_NAME)
    return openDatabaseAsync(fileName, { useNewConnection: true });
  return deserializeDatabaseAsync(await requireBytes(fileName));
}

async function findBytes(fileName: string): Promise<Uint8Array | undefined> {
  if (fileName !== DATABASE_FILE_NAME) return keyValueStore.get(fileName, fileStore);
  const database = await openFile(fileName);
  return database.serializeAsync().finally(() => database.closeAsync());
}

async function requireBytes(fileName: string): Promise<Uint8Array> {
  const bytes = await findBytes(fileName);
  if (!bytes) throw new Error(`fileName "${fileName}" does not exist`);
  return bytes;
}

async function writeBytes(fileName: string, bytes: Uint8Array): Promise<void> {
  if (fileName !== DATABASE_FILE_NAME) return keyValueStore.set(fileName, bytes, fileStore);
  const sourceDatabase = await deserializeDatabaseAsync(bytes);
  const destDatabase = await openFile(fileName);
  await backupDatabaseAsync({ sourceDatabase, destDatabase });
  await sourceDatabase.closeAsync();
  return destDatabase.closeAsync();
}

function deleteFile(fileName: string): Promise<void> {
  return fileName === DATABASE_FILE_NAME
    ? deleteDatabaseAsync(fileName)
    : keyValueStore.del(fileName, fileStore);
}

export async function openBrowserSqlConnection(
  fileName = DATABASE_FILE_NAME,
): Promise<SqlConnection> {
  const database = await openFile(fileName);

  async function writeCopy(copyFileName: string): Promise<void> {
    await writeBytes(copyFileName, await database.serializeAsync());
  }

  return {
    executeSql: (sql, params) => executeStatement(database, sql, params),
    writeCopy,
    async close() {
      if (fileName !== DATABASE_FILE_NAME) await writeCopy(fileName);
      await database.closeAsync();
    },
  };
}

export const browserDatabaseFiles: DatabaseFiles = {
  listFileNames: async () => [DATABASE_FILE_NAME, ...(await keyValueStore.keys<string>(fileStore))],
  getByteSize: async (fileName) => (await findBytes(fileName))?.length ?? null,
  async moveFile(sourceFileName, targetFileName) {
    await writeBytes(targetFileName, await requireBytes(sourceFileName));
    await deleteFile(sourceFileName);
  },
  deleteFile,
};

export async function deleteBrowserDatabases(): Promise<void> {
  await deleteFile(DATABASE_FILE_NAME);
  await keyValueStore.clear(fileStore);
}
