import fs from 'node:fs';
import path from 'node:path';
import { openDatabaseAsync } from 'expo-sqlite';
import {
  DEVICE_DIRECTORIES,
  readDeviceFiles,
  setUpFakeDevice,
  toDevicePath,
  writeDeviceFile,
} from '../../../../test/fakes/nativeModules/fakeDevice';
import { deleteDatabase, moveDatabase } from '../../database/recovery/databaseFileSet';
import { executeStatement } from './executeStatement';
import { nativeDatabaseFiles, openNativeSqlConnection } from './nativeDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('./executeStatement');

setUpFakeDevice();

const DATABASE_DIRECTORY = path.join(DEVICE_DIRECTORIES.document, 'SQLite');

function writeDatabaseWithWal() {
  fs.mkdirSync(DATABASE_DIRECTORY);
  writeDeviceFile('document', 'SQLite/areole.db', 'main');
  writeDeviceFile('document', 'SQLite/areole.db-wal', 'WAL');
}

it('opens areole.db in the default directory of expo-sqlite', async () => {
  await openNativeSqlConnection();

  const [fileName, , directoryUri] = openDatabaseAsync.mock.lastCall;
  expect([toDevicePath(directoryUri), fileName]).toEqual([DATABASE_DIRECTORY, 'areole.db']);
});

it('passes SQLite a path, not a URI, for a copy', async () => {
  const connection = await openNativeSqlConnection();

  await connection.writeCopy('new copy.db');

  expect(executeStatement.mock.lastCall.slice(1)).toEqual([
    'VACUUM INTO ?',
    [path.join(DATABASE_DIRECTORY, 'new copy.db')],
  ]);
});

it('lists no file before the first launch', async () => {
  expect(await nativeDatabaseFiles.listFileNames()).toEqual([]);
});

it('moves a database with its WAL', async () => {
  writeDatabaseWithWal();

  await moveDatabase(nativeDatabaseFiles, 'areole.db', 'damaged.db');

  expect(readDeviceFiles('document')).toEqual({
    'SQLite/damaged.db': 'main',
    'SQLite/damaged.db-wal': 'WAL',
  });
});

it('deletes a database with its WAL', async () => {
  writeDatabaseWithWal();

  await deleteDatabase(nativeDatabaseFiles, 'areole.db');

  expect(readDeviceFiles('document')).toEqual({});
});
