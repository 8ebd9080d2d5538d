import { copyFileSync } from 'node:fs';
import { createTestContext, createTestServices } from '../../../test/helpers/createTestContext';
import { migrateDatabase } from './migrateDatabase';
import { openDatabase } from './openDatabase';
import { selectPlants } from './plantQueries';

const SCHEMA_SQL = 'SELECT sql FROM sqlite_schema ORDER BY name';

/** Opens a copy of a database that format version 1 wrote. The fixture never changes. */
function createVersion1Services() {
  const services = createTestServices();
  copyFileSync('test/fixtures/databases/version-1.db', services.databaseFiles.getFilePath());
  return services;
}

it('migrates version 1 to the schema of a new database', async () => {
  const connections = [
    await createVersion1Services().openSqlConnection(),
    await createTestServices().openSqlConnection(),
  ];

  await Promise.all(connections.map((connection) => openDatabase(connection)));

  expect(await connections[0].executeSql(SCHEMA_SQL)).toEqual(
    await connections[1].executeSql(SCHEMA_SQL),
  );
});

it('reads the records of a version 1 database', async () => {
  const { database } = await createTestContext(createVersion1Services());

  expect(await database.runRead(selectPlants)).toMatchObject([
    {
      id: 'parent',
      name: 'Lithops lesliei',
      priceAmount: 650,
      lastWateringDate: '2027-07-01',
      coverFileName: 'cover.jpg',
    },
    { name: '玉露', parentPlantId: 'parent' },
  ]);
});

it('rolls back a failed migration together with its version', async () => {
  const connection = await createTestServices().openSqlConnection();
  const migrations = [
    'CREATE TABLE first (id)',
    'CREATE TABLE second (id)--> statement-breakpoint INVALID',
  ];

  await expect(migrateDatabase(connection, migrations)).rejects.toThrow('syntax error');

  expect(await connection.executeSql('SELECT name FROM sqlite_schema')).toEqual([['first']]);
  expect(await connection.executeSql('PRAGMA user_version')).toEqual([[1]]);
});
