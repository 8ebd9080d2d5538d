import { writeFileSync } from 'node:fs';
import { zeroRootPage } from '../../../../test/fixtures/databaseDamage';
import { addPlantOnDate, createCopiedCollection } from '../../../../test/helpers/copiedCollection';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { listDatabaseCopies } from '../../database/recovery/databaseCopies';
import { changeCollection } from '../changeCollection';
import { writeDailyCopy } from './writeDailyCopy';

async function listCopyDates({ databaseFiles }) {
  const copies = await listDatabaseCopies(databaseFiles);
  return copies.map(({ creationTime }) => creationTime.toISOString().slice(0, 10));
}

function changeCollectionAt(context, timestamp) {
  context.clock.now = new Date(timestamp);
  return changeCollection(context, async () => undefined);
}

it('does not copy a collection that has never changed', async () => {
  const context = await createTestContext();

  await writeDailyCopy(context);

  expect(await listCopyDates(context)).toEqual([]);
});

it('writes at most one copy a day', async () => {
  const context = await createTestContext();

  for (const timestamp of ['2027-07-10T10:00:00Z', '2027-07-10T20:00:00Z']) {
    await changeCollectionAt(context, timestamp);
    await writeDailyCopy(context);
  }

  expect(await listCopyDates(context)).toEqual(['2027-07-10']);
});

it('writes no copy on a later day without a change', async () => {
  const context = await createTestContext();
  await changeCollectionAt(context, '2027-07-10T10:00:00Z');
  await writeDailyCopy(context);
  context.clock.now = new Date('2027-07-12T10:00:00Z');

  await writeDailyCopy(context);

  expect(await listCopyDates(context)).toEqual(['2027-07-10']);
});

it('copies on a later day a change that followed the daily copy', async () => {
  const context = await createTestContext();
  await changeCollectionAt(context, '2027-07-10T10:00:00Z');
  await writeDailyCopy(context);
  await changeCollectionAt(context, '2027-07-10T11:00:00Z');
  context.clock.now = new Date('2027-07-12T10:00:00Z');

  await writeDailyCopy(context);

  expect(await listCopyDates(context)).toEqual(['2027-07-12', '2027-07-10']);
});

it('keeps the two copies written last, also after a clock that was a year ahead', async () => {
  const context = await createTestContext();

  for (const date of ['2028-07-09', '2027-07-10', '2027-07-11']) {
    await addPlantOnDate(context, 'Agave', date);
    await writeDailyCopy(context);
  }

  expect(await listCopyDates(context)).toEqual(['2027-07-11', '2027-07-10']);
});

it('does not copy a damaged database', async () => {
  const context = await createCopiedCollection();
  await context.database.close();
  await zeroRootPage(context, 'care_logs_by_date');

  await expect(writeDailyCopy(await createTestContext(context))).rejects.toMatchObject({
    code: 'databaseDamaged',
  });

  expect(await listCopyDates(context)).toEqual(['2027-07-09']);
});

it('keeps both copies and leaves no partial file on a full disk', async () => {
  const context = await createCopiedCollection();
  await writeDailyCopy(context);
  await changeCollectionAt(context, '2027-07-11T10:00:00Z');
  const expectedFileNames = await context.databaseFiles.listFileNames();
  await context.database.runOnConnection(async (connection) => {
    jest.spyOn(connection, 'writeCopy').mockImplementation(async (fileName) => {
      writeFileSync(context.databaseFiles.getFilePath(fileName), 'partial');
      throw new Error('database or disk is full');
    });
  });

  await expect(writeDailyCopy(context)).rejects.toThrow('disk is full');

  expect(await context.databaseFiles.listFileNames()).toEqual(expectedFileNames);
});

it('replaces the partial file of a killed process', async () => {
  const context = await createCopiedCollection();
  writeFileSync(context.databaseFiles.getFilePath('staging.db'), 'partial');

  await writeDailyCopy(context);

  expect(await listCopyDates(context)).toEqual(['2027-07-10', '2027-07-09']);
});
