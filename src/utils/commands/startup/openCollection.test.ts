import { rmSync, truncateSync, writeFileSync } from 'node:fs';
import { toFilePath } from '../../../../test/fakes/NodeFileStore';
import { PAGE_BYTE_SIZE, zeroRootPage } from '../../../../test/fixtures/databaseDamage';
import { addPlantOnDate, createCopiedCollection } from '../../../../test/helpers/copiedCollection';
import { createTestContext, createTestServices } from '../../../../test/helpers/createTestContext';
import { MIGRATIONS } from '../../database/migrateDatabase';
import { insertPendingFileDeletions } from '../../database/queries/fileJournalQueries';
import { countPlants } from '../../database/queries/plantQueries';
import { listDatabaseCopies } from '../../database/recovery/databaseCopies';
import { deletePlant } from '../plants/deletePlant';
import { openCollection } from './openCollection';
import { writeDailyCopy } from './writeDailyCopy';

it('deletes only the journaled files', async () => {
  const context = await createTestContext();
  for (const fileName of ['journaled.jpg', 'unlisted.jpg']) {
    writeFileSync(toFilePath(context.fileStore.getFileUri('photos', fileName)), '');
  }
  await context.database.runTransaction((session) =>
    insertPendingFileDeletions(session, ['journaled.jpg']),
  );
  await context.database.close();

  await openCollection(context);

  expect(await context.fileStore.listFileNames('photos')).toEqual(['unlisted.jpg']);
});

async function createClosedCollection() {
  const context = await createCopiedCollection();
  await context.database.close();
  return context;
}

it('writes no copy at a normal launch', async () => {
  const services = await createClosedCollection();

  await openCollection(services);

  expect(await listDatabaseCopies(services.databaseFiles)).toHaveLength(1);
});

it.each([
  [0, 'databaseEmpty'],
  [50, 'databaseDamaged'],
  [3 * PAGE_BYTE_SIZE, 'databaseDamaged'],
])('rejects a file truncated to %i bytes with %s', async (byteSize, code) => {
  const services = await createClosedCollection();

  truncateSync(services.databaseFiles.getFilePath(), byteSize);

  await expect(openCollection(services)).rejects.toMatchObject({ code });
});

it('rejects a missing database at every launch while photos exist', async () => {
  const context = await createTestContext();
  await addPlantOnDate(context, 'Agave', '2027-07-10');
  await context.database.close();

  rmSync(context.databaseFiles.getFilePath());

  await expect(openCollection(context)).rejects.toMatchObject({ code: 'databaseEmpty' });
  await expect(openCollection(context)).rejects.toMatchObject({ code: 'databaseEmpty' });
});

it('rejects a missing database when only a copy exists', async () => {
  const services = createTestServices();

  writeFileSync(services.databaseFiles.getFilePath('copy-1-0.db'), '');

  await expect(openCollection(services)).rejects.toMatchObject({ code: 'databaseEmpty' });
});

it('rejects an empty file that has a WAL, without opening it', async () => {
  const services = createTestServices();
  const openSqlConnection = jest.fn();
  writeFileSync(services.databaseFiles.getFilePath(), '');
  writeFileSync(services.databaseFiles.getFilePath('areole.db-wal'), 'WAL');

  await expect(openCollection({ ...services, openSqlConnection })).rejects.toMatchObject({
    code: 'databaseEmpty',
  });

  expect(openSqlConnection).not.toHaveBeenCalled();
});

it('opens a collection whose plants were all deleted after a copy', async () => {
  const context = await createTestContext();
  const plantId = await addPlantOnDate(context, 'Agave', '2027-07-10');
  await writeDailyCopy(context);
  await deletePlant(context, plantId);
  await context.database.close();

  const { database } = await openCollection(context);

  expect(await database.runRead(countPlants)).toBe(0);
});

describe('with a pending migration', () => {
  function openWithMigration(services) {
    MIGRATIONS.push('DELETE FROM care_logs');
    return openCollection(services).finally(() => MIGRATIONS.pop());
  }

  async function countCareLogs(services, fileName?) {
    const connection = await services.openSqlConnection(fileName);
    const [[logCount]] = await connection.executeSql('SELECT count(*) FROM care_logs');
    return logCount;
  }

  it('copies the database first', async () => {
    const services = await createClosedCollection();

    await (await openWithMigration(services)).database.close();

    const [newestCopy] = await listDatabaseCopies(services.databaseFiles);
    expect(await countCareLogs(services, newestCopy.fileName)).toBe(2);
    expect(await countCareLogs(services)).toBe(0);
  });

  it('does not migrate a damaged database', async () => {
    const services = await createClosedCollection();
    await zeroRootPage(services, 'photos');

    await expect(openWithMigration(services)).rejects.toMatchObject({ code: 'databaseDamaged' });

    expect(await countCareLogs(services)).toBe(2);
  });
});
