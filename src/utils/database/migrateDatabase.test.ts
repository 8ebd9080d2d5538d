import { copyFileSync } from 'node:fs';
import { createTestContext, createTestServices } from '../../../test/helpers/createTestContext';
import { migrateDatabase, MIGRATIONS } from './migrateDatabase';
import { openDatabase } from './openDatabase';
import { selectFollowUps } from './queries/followUpQueries';
import { selectPlants } from './queries/plantQueries';

const SCHEMA_SQL = 'SELECT sql FROM sqlite_schema ORDER BY name';

/** Opens a copy of a database that a release wrote. The fixtures never change. */
function createFixtureServices(version) {
  const services = createTestServices();
  copyFileSync(
    `test/fixtures/databases/version-${version}.db`,
    services.databaseFiles.getFilePath(),
  );
  return services;
}

async function readAllRows(connection) {
  const tableNames = await connection.executeSql(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
  );
  return Promise.all(tableNames.map(([name]) => connection.executeSql(`SELECT * FROM ${name}`)));
}

it.each([1, 2])('migrates version %i to the schema of a new database', async (version) => {
  const connections = [
    await createFixtureServices(version).openSqlConnection(),
    await createTestServices().openSqlConnection(),
  ];

  await Promise.all(connections.map((connection) => openDatabase(connection)));

  expect(await connections[0].executeSql(SCHEMA_SQL)).toEqual(
    await connections[1].executeSql(SCHEMA_SQL),
  );
});

it('reads the records of a version 1 database', async () => {
  const { database } = await createTestContext(createFixtureServices(1));

  expect(await database.runRead(selectPlants)).toMatchObject([
    {
      id: 'parent',
      name: 'Lithops lesliei',
      priceAmount: 650,
      lastWateringDate: '2027-07-01',
      coverFileName: 'cover.jpg',
      previousLocation: null,
    },
    { name: '玉露', parentPlantId: 'parent' },
  ]);
});

it('reads the previous locations of a version 2 database', async () => {
  const { database } = await createTestContext(createFixtureServices(2));

  const plants = await database.runRead(selectPlants);

  expect(plants.map(({ previousLocation }) => previousLocation)).toEqual(['Balcony', '', null]);
});

it('reads the follow-ups of a version 2 database', async () => {
  const { database } = await createTestContext(createFixtureServices(2));

  expect(await database.runRead(selectFollowUps)).toMatchObject([
    { type: 'pesticide', dueDate: '2027-07-17', note: 'Mealybugs', repeatDayCount: null },
    { type: 'fertilizing', dueDate: '2027-07-10', note: null, repeatDayCount: 14 },
  ]);
});

it.each(['CREATE TABLE', 'CREATE INDEX', 'ALTER TABLE', 'PRAGMA user_version =', 'COMMIT'])(
  'opens version 1 whole after its migration was interrupted at %s',
  async (statementStart) => {
    const connection = await createFixtureServices(1).openSqlConnection();
    const referenceConnection = await createFixtureServices(1).openSqlConnection();
    await openDatabase(referenceConnection);
    const executeSql = (sql) =>
      sql.trim().startsWith(statementStart)
        ? Promise.reject(new Error('Interrupted'))
        : connection.executeSql(sql);
    await expect(migrateDatabase({ executeSql }, MIGRATIONS)).rejects.toThrow('Interrupted');

    await openDatabase(connection);

    expect(await readAllRows(connection)).toEqual(await readAllRows(referenceConnection));
  },
);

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
