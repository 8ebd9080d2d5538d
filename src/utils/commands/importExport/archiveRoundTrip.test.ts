import { getTableColumns } from 'drizzle-orm';
import fc from 'fast-check';

import {
  describeCollection,
  exportToBytes,
  importFromBytes,
  readSnapshot,
  seedStoredPhoto,
} from '../../../../test/fixtures/archiveFixtures';
import { arbitraryCollection } from '../../../../test/fixtures/collectionArbitraries';
import {
  createCareLogFixture,
  createPlantFixture,
  seedCollection,
} from '../../../../test/fixtures/recordFixtures';
import { readArchiveFixture } from '../../../../test/fixtures/zipFixtures';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { CARE_LOGS_TABLE, PHOTOS_TABLE, PLANTS_TABLE } from '../../../constants/archive';
import * as schema from '../../database/schema';

const SOUTHERN_SETTINGS = {
  seasonMode: 'south',
  customSeasonStartMonths: { spring: 2, summer: 5, autumn: 10, winter: 11 },
  reminderHour: 19,
  reminderMinute: 30,
  dailySummaryEnabled: true,
};

async function exportSeed(seed) {
  const source = await createTestContext();
  await seedCollection(source.database, seed);
  return exportToBytes(source);
}

it('restores any collection field for field and byte for byte', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryCollection, async ({ plants, careLogs, photos }) => {
      const [source, target] = [await createTestContext(), await createTestContext()];
      await seedCollection(source.database, { plants, careLogs });
      for (const photo of photos) await seedStoredPhoto(source, photo.plantId, photo);

      await importFromBytes(target, await exportToBytes(source));

      expect(await describeCollection(target)).toEqual(await describeCollection(source));
    }),
    { numRuns: 50 },
  );
});

it.each([
  ['plants', PLANTS_TABLE],
  ['careLogs', CARE_LOGS_TABLE],
  ['photos', PHOTOS_TABLE],
])('archives every column of the %s table', (tableName, format) => {
  const databaseColumns = Object.keys(getTableColumns(schema[tableName]));

  expect(format.columns).toEqual(expect.arrayContaining(databaseColumns));
});

it('restores a backup of format version 1 whole', async () => {
  const target = await createTestContext();
  const expectedCollection = JSON.parse(readArchiveFixture('format-1.json').toString());

  await importFromBytes(target, readArchiveFixture('format-1.zip'));

  expect(await describeCollection(target)).toMatchObject(expectedCollection);
});

it('restores the latest logs when the date of the importing phone is earlier', async () => {
  const plant = createPlantFixture();
  const archive = await exportSeed({
    plants: [plant],
    careLogs: [createCareLogFixture(plant, { date: '2027-07-10' })],
  });
  const target = await createTestContext();
  target.clock.now = new Date('2020-01-01T00:00:00Z');

  const { careLogs } = await importFromBytes(target, archive);

  expect(careLogs).toMatchObject([{ date: '2027-07-10' }]);
});

it('restores a log that was dated after the export, as after a flight west', async () => {
  const plant = createPlantFixture();
  const archive = await exportSeed({
    plants: [plant],
    careLogs: [createCareLogFixture(plant, { date: '2027-07-11' })],
  });

  const { careLogs } = await importFromBytes(await createTestContext(), archive);

  expect(careLogs).toMatchObject([{ date: '2027-07-11' }]);
});

it('restores the season and reminder settings into an empty collection', async () => {
  const archive = await exportSeed({ plants: [createPlantFixture()], settings: SOUTHERN_SETTINGS });
  const target = await createTestContext();

  await importFromBytes(target, archive);

  expect((await readSnapshot(target)).settings).toMatchObject(SOUTHERN_SETTINGS);
});

it('keeps the settings of a collection that has plants', async () => {
  const archive = await exportSeed({ plants: [createPlantFixture()], settings: SOUTHERN_SETTINGS });
  const target = await createTestContext();
  await seedCollection(target.database, { plants: [createPlantFixture()] });

  await importFromBytes(target, archive);

  expect((await readSnapshot(target)).settings).toMatchObject({
    seasonMode: 'north',
    reminderHour: 8,
  });
});
