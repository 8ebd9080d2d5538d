import { copyFileSync, readFileSync } from 'node:fs';
import { eq } from 'drizzle-orm';
import { readSnapshot } from '../../../test/fixtures/archiveFixtures';
import {
  createCareLogFixture,
  createPlantFixture,
  createSeedBatchFixture,
} from '../../../test/fixtures/recordFixtures';
import { createSeededContext } from '../../../test/helpers/createSeededContext';
import { createTestContext, createTestServices } from '../../../test/helpers/createTestContext';
import { migrateDatabase, MIGRATIONS } from './migrateDatabase';
import { openDatabase } from './openDatabase';
import { selectEntitlement } from './queries/entitlementQueries';
import { selectFollowUps } from './queries/followUpQueries';
import { selectPlants } from './queries/plantQueries';
import * as schema from './schema';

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

/** Returns the values that the release which wrote the fixture read from it. */
function readExpectedValues(version) {
  return JSON.parse(readFileSync(`test/fixtures/databases/version-${version}.json`, 'utf8'));
}

async function readAllValues(connection) {
  const database = await openDatabase(connection);
  return {
    ...(await readSnapshot({ database })),
    entitlement: await database.runRead(selectEntitlement),
  };
}

/** Fails statement `statementIndex` and every later one, as the death of the process does. */
function interruptConnection(connection, statementIndex) {
  let executedCount = 0;
  return {
    executeSql: (sql) =>
      executedCount++ < statementIndex
        ? connection.executeSql(sql)
        : Promise.reject(new Error('Interrupted')),
  };
}

async function countMigrationStatements(version) {
  const connection = await createFixtureServices(version).openSqlConnection();
  const executeSql = jest.spyOn(connection, 'executeSql');
  await migrateDatabase(connection, MIGRATIONS);
  return executeSql.mock.calls.length;
}

it.each([1, 2, 3])('migrates version %i to the schema of a new database', async (version) => {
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

it.each(['1-all-fields', '3'])('reads every value of version-%s.db', async (version) => {
  const connection = await createFixtureServices(version).openSqlConnection();

  expect(await readAllValues(connection)).toMatchObject(readExpectedValues(version));
});

it('reads every value of version 1 after an interruption at any statement', async () => {
  const statementCount = await countMigrationStatements('1-all-fields');
  for (let statementIndex = 0; statementIndex < statementCount; statementIndex += 1) {
    const services = createFixtureServices('1-all-fields');
    const connection = await services.openSqlConnection();
    const migration = migrateDatabase(interruptConnection(connection, statementIndex), MIGRATIONS);
    await expect(migration).rejects.toThrow('Interrupted');
    // SQLite discards an unfinished transaction, but sql.js cannot close with one.
    await Promise.allSettled([connection.executeSql('ROLLBACK')]);
    await connection.close();

    const values = await readAllValues(await services.openSqlConnection());

    expect(values).toMatchObject(readExpectedValues('1-all-fields'));
  }
});

// drizzle-kit omits ON DELETE from the SQL for a column that it adds to a table.
describe('an added foreign key', () => {
  it('keeps a pollination whose pollen parent is deleted', async () => {
    const plants = [createPlantFixture(), createPlantFixture()];
    const careLogs = [createCareLogFixture(plants[0], { pollenPlantId: plants[1].id })];
    const context = await createSeededContext({ plants, careLogs });

    await context.database.runTransaction((session) =>
      session.delete(schema.plants).where(eq(schema.plants.id, plants[1].id)),
    );

    expect((await readSnapshot(context)).careLogs).toMatchObject([{ pollenPlantId: null }]);
  });

  it('keeps a seedling whose batch is deleted', async () => {
    const batch = createSeedBatchFixture();
    const plants = [createPlantFixture({ seedBatchId: batch.id })];
    const context = await createSeededContext({ plants, seedBatches: [batch] });

    await context.database.runTransaction((session) => session.delete(schema.seedBatches));

    expect(await context.readPlants()).toMatchObject([{ seedBatchId: null }]);
  });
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
