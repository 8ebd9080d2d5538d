import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { zeroRootPage } from '../../../../test/fixtures/databaseDamage';
import {
  createSeedBatchFixture,
  createWishlistItemFixture,
} from '../../../../test/fixtures/recordFixtures';
import { createCopiedCollection } from '../../../../test/helpers/copiedCollection';
import { createSeededContext } from '../../../../test/helpers/createSeededContext';
import { createTestServices } from '../../../../test/helpers/createTestContext';
import { insertPendingFileDeletions } from '../../database/queries/fileJournalQueries';
import { writeDatabaseCopy } from '../../database/recovery/databaseCopies';
import { plants } from '../../database/schema';
import { recoverPickedPhotos } from '../photos/pickPhotos';
import { updateSettings } from '../settings/updateSettings';
import { openCollection } from './openCollection';
import { findRestorableCopy, resetDatabase, restoreDatabaseCopy } from './recoverDatabase';
import { writeDailyCopy } from './writeDailyCopy';

async function createDamagedCollection() {
  const context = await createCopiedCollection();
  await context.database.close();
  await zeroRootPage(context, 'plants');
  return context;
}

async function restoreNewestCopy(services) {
  await restoreDatabaseCopy(services, (await findRestorableCopy(services)).fileName);
}

async function readPlantNames(services) {
  const { database } = await openCollection(services);
  const rows = await database.runRead((session) => session.select().from(plants));
  return rows.map(({ name }) => name);
}

async function readDatabaseFiles({ databaseFiles }, prefix = '') {
  const fileNames = (await databaseFiles.listFileNames()).filter((name) => name.startsWith(prefix));
  return fileNames.sort().map((name) => readFileSync(databaseFiles.getFilePath(name), 'base64'));
}

it('restores the plants of the copy', async () => {
  const services = await createDamagedCollection();

  await restoreNewestCopy(services);

  expect(await readPlantNames(services)).toEqual(['Agave']);
});

it('opens an empty collection after a reset, although a copy and photos exist', async () => {
  const services = await createDamagedCollection();

  await resetDatabase(services);

  expect(await readPlantNames(services)).toEqual([]);
});

describe.each([
  ['a restore', restoreNewestCopy],
  ['a reset', resetDatabase],
])('%s', (_, recoverDatabase) => {
  it('renames the damaged file together with its WAL and SHM files', async () => {
    const services = await createDamagedCollection();
    writeFileSync(services.databaseFiles.getFilePath('areole.db-wal'), 'WAL');
    writeFileSync(services.databaseFiles.getFilePath('areole.db-shm'), 'SHM');
    const expectedContents = await readDatabaseFiles(services, 'areole.db');

    await recoverDatabase(services);

    expect(await readDatabaseFiles(services, 'damaged-')).toEqual(expectedContents);
    expect(await readDatabaseFiles(services, 'areole.db-')).toEqual([]);
  });

  it('keeps the copy', async () => {
    const services = await createDamagedCollection();

    await recoverDatabase(services);

    expect(await findRestorableCopy(services)).toMatchObject({
      creationDate: '2027-07-09',
      plantCount: 1,
    });
  });

  it('deletes no photo, even one that the journal of the copy lists', async () => {
    const context = await createCopiedCollection();
    const expectedFileNames = await context.fileStore.listFileNames('photos');
    await context.database.runTransaction((session) =>
      insertPendingFileDeletions(session, expectedFileNames),
    );
    await writeDailyCopy(context);
    await context.database.close();

    await recoverDatabase(context);
    await openCollection(context);

    expect(await context.fileStore.listFileNames('photos')).toEqual(expectedFileNames);
  });
});

it('does not reopen the form that was open when the copy was written', async () => {
  const context = await createCopiedCollection();
  await updateSettings(context, { photoPickerTarget: { draft: {} } });
  await writeDailyCopy(context);
  await context.database.close();

  await restoreNewestCopy(context);

  expect(await recoverPickedPhotos(await openCollection(context), { isLaunch: true })).toBeNull();
});

it('finds the older copy when the newest is damaged', async () => {
  const context = await createCopiedCollection();
  await writeDailyCopy(context);

  await zeroRootPage(context, 'care_logs', (await findRestorableCopy(context)).fileName);

  expect(await findRestorableCopy(context)).toMatchObject({ creationDate: '2027-07-09' });
});

it('changes no file when a restore fails on a full disk', async () => {
  const services = await createDamagedCollection();
  const expectedContents = await readDatabaseFiles(services);
  const openSqlConnection = async (fileName) => ({
    ...(await services.openSqlConnection(fileName)),
    writeCopy: () => Promise.reject(new Error('database or disk is full')),
  });

  await expect(restoreNewestCopy({ ...services, openSqlConnection })).rejects.toMatchObject({
    code: 'storageFull',
  });

  expect(await readDatabaseFiles(services)).toEqual(expectedContents);
});

it('counts the seed batches and wishes of a copy without plants', async () => {
  const context = await createSeededContext({
    seedBatches: [createSeedBatchFixture(), createSeedBatchFixture()],
    wishlistItems: [createWishlistItemFixture()],
  });

  await context.database.runOnConnection((connection) => writeDatabaseCopy(context, connection));

  expect(await findRestorableCopy(context)).toMatchObject({ seedBatchCount: 2, wishCount: 1 });
});

it('offers a copy whose schema is version 1', async () => {
  const services = createTestServices();

  copyFileSync(
    'test/fixtures/databases/version-1.db',
    services.databaseFiles.getFilePath('copy-1-0.db'),
  );

  expect(await findRestorableCopy(services)).toMatchObject({ plantCount: 2, wishCount: 0 });
});
