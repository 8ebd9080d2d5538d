import { getTableColumns, getTableName } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/sqlite-core';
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
  createSeedBatchFixture,
  createWishlistItemFixture,
  seedCollection,
} from '../../../../test/fixtures/recordFixtures';
import { readArchiveFixture } from '../../../../test/fixtures/zipFixtures';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import * as schema from '../../database/schema';
import { listColumns } from '../../importExport/archive/format/archiveTable';
import { ARCHIVE_TABLES } from '../../importExport/archive/format/archiveTables';

/** These belong to one device. The manifest holds the settings that a backup restores. */
const LOCAL_TABLES = [schema.settings, schema.entitlements, schema.pendingFileDeletions];

const SOUTHERN_SETTINGS = {
  seasonMode: 'south',
  customSeasonStartMonths: { spring: 2, summer: 5, autumn: 10, winter: 11 },
  reminderHour: 19,
  reminderMinute: 30,
  dailySummaryEnabled: true,
  currency: 'AUD',
};

async function exportSeed(seed) {
  const source = await createTestContext();
  await seedCollection(source.database, seed);
  return exportToBytes(source);
}

it('restores any collection field for field and byte for byte', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryCollection, async ({ photos, ...seed }) => {
      const [source, target] = [await createTestContext(), await createTestContext()];
      await seedCollection(source.database, seed);
      for (const photo of photos) await seedStoredPhoto(source, photo.plantId, photo);

      await importFromBytes(target, await exportToBytes(source));

      expect(await describeCollection(target)).toEqual(await describeCollection(source));
    }),
    { numRuns: 50 },
  );
});

describe('the schema', () => {
  it('has no table that is neither exported nor listed as local', () => {
    const exportedTables = ARCHIVE_TABLES.map(({ databaseTable }) => databaseTable);

    expect([...exportedTables, ...LOCAL_TABLES].map(getTableName).sort()).toEqual(
      Object.values(schema).map(getTableName).sort(),
    );
  });

  it.each(ARCHIVE_TABLES)('has exactly the columns that $fileName restores', (table) => {
    const columnNames = listColumns(table).map(({ name }) => name);

    expect(columnNames.sort()).toEqual(Object.keys(getTableColumns(table.databaseTable)).sort());
  });

  it.each(ARCHIVE_TABLES)('has exactly the foreign keys that $fileName remaps', (table) => {
    const remappedKeys = listColumns(table)
      .filter(({ referencedTable }) => referencedTable)
      .map(({ name, referencedTable }) => [
        table.databaseTable[name].name,
        getTableName(referencedTable),
      ]);
    const foreignKeys = getTableConfig(table.databaseTable)
      .foreignKeys.map((foreignKey) => foreignKey.reference())
      .map(({ columns, foreignTable }) => [columns[0].name, getTableName(foreignTable)]);

    expect(remappedKeys.sort()).toEqual(foreignKeys.sort());
  });
});

it('restores logs whose notes span the chunks of the file', async () => {
  const [source, target] = [await createTestContext(), await createTestContext()];
  const plant = createPlantFixture();
  const careLogs = Array.from({ length: 1200 }, (_, index) =>
    createCareLogFixture(plant, {
      note: `${'多肉🌵",\r\n'.repeat(index === 700 ? 20_000 : 20)}${index}`,
    }),
  );
  await seedCollection(source.database, { plants: [plant], careLogs });

  await importFromBytes(target, await exportToBytes(source));

  expect(await describeCollection(target)).toEqual(await describeCollection(source));
});

it('restores a stored name of 80 characters that has a lone surrogate', async () => {
  const archive = await exportSeed({
    plants: [createPlantFixture({ name: `${'a'.repeat(79)}\ud83c` })],
  });

  const { plants } = await importFromBytes(await createTestContext(), archive);

  expect(plants).toMatchObject([{ name: `${'a'.repeat(79)}\ufffd` }]);
});

it('restores the apostrophes and the lone surrogate in a backup of release 1.0', async () => {
  const archive = readArchiveFixture('format-1-special-text.zip');

  expect(await importFromBytes(await createTestContext(), archive)).toMatchObject({
    plants: [
      { name: `${'a'.repeat(79)}\ufffd` },
      {
        name: "'Lola'",
        variety: "''Lola",
        notes: "'=1+1",
        location: "'",
        seller: '+ Myrtillocalycium',
      },
    ],
    careLogs: [{ note: "'-5 °C" }],
  });
});

it.each(['1', '1-all-fields', '2', '3'])('restores format-%s.zip whole', async (version) => {
  const target = await createTestContext();
  const expectedCollection = JSON.parse(readArchiveFixture(`format-${version}.json`).toString());

  await importFromBytes(target, readArchiveFixture(`format-${version}.zip`));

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

it('restores a log whose date is later than the export date', async () => {
  const plant = createPlantFixture();
  const archive = await exportSeed({
    plants: [plant],
    careLogs: [createCareLogFixture(plant, { date: '2027-07-11' })],
  });

  const { careLogs } = await importFromBytes(await createTestContext(), archive);

  expect(careLogs).toMatchObject([{ date: '2027-07-11' }]);
});

it('restores the season, reminder and currency settings into an empty collection', async () => {
  const archive = await exportSeed({ plants: [createPlantFixture()], settings: SOUTHERN_SETTINGS });
  const target = await createTestContext();

  await importFromBytes(target, archive);

  expect((await readSnapshot(target)).settings).toMatchObject(SOUTHERN_SETTINGS);
});

it.each([
  ['plants', createPlantFixture()],
  ['seedBatches', createSeedBatchFixture()],
  ['wishlistItems', createWishlistItemFixture()],
])('keeps the settings of a collection that has %s', async (tableName, record) => {
  const archive = await exportSeed({ plants: [createPlantFixture()], settings: SOUTHERN_SETTINGS });
  const target = await createTestContext();
  await seedCollection(target.database, { [tableName]: [record] });

  await importFromBytes(target, archive);

  expect((await readSnapshot(target)).settings).toMatchObject({
    seasonMode: 'north',
    reminderHour: 8,
  });
});

it.each([
  ['an empty collection', []],
  ['a collection that has plants', [createPlantFixture()]],
])('adds the deleted accession numbers to those of %s', async (_description, plants) => {
  const archive = await exportSeed({
    plants: [createPlantFixture()],
    settings: { deletedAccessionNumbers: ['2', '3'] },
  });
  const target = await createTestContext();
  await seedCollection(target.database, {
    plants,
    settings: { deletedAccessionNumbers: ['1', '2'] },
  });

  await importFromBytes(target, archive);

  expect((await readSnapshot(target)).settings.deletedAccessionNumbers).toEqual(['1', '2', '3']);
});

it('keeps the default currency when the manifest has none', async () => {
  const target = await createTestContext();
  await seedCollection(target.database, { settings: { currency: 'CHF' } });

  await importFromBytes(target, readArchiveFixture('format-1.zip'));

  expect((await readSnapshot(target)).settings.currency).toBe('CHF');
});
