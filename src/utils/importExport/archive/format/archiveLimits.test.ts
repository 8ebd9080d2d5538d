import { exportToBytes, importFromBytes } from '../../../../../test/fixtures/archiveFixtures';
import {
  createPlantFixture,
  createPlantFixtures,
  seedCollection,
} from '../../../../../test/fixtures/recordFixtures';
import {
  createArchive,
  createJpegBytes,
  declareEntrySize,
} from '../../../../../test/fixtures/zipFixtures';
import { createTestContext } from '../../../../../test/helpers/createTestContext';
import { CARE_LOGS_TABLE } from './careLogsTable';
import { PLANTS_TABLE } from './plantsTable';

// The counts are scaled down. scripts/benchmark/archiveLimits.ts checks them at full size.
jest.mock('../../../../constants/archive', () => ({
  ...jest.requireActual('../../../../constants/archive'),
  MAX_ENTRY_COUNT: 7,
  MAX_ROW_LENGTH: 1000,
}));

beforeAll(() => {
  jest.replaceProperty(PLANTS_TABLE, 'maxRowCount', 2);
  jest.replaceProperty(CARE_LOGS_TABLE, 'maxRowCount', 3);
});

async function importBytes(archive: Uint8Array) {
  return importFromBytes(await createTestContext(), archive);
}

describe.each([
  ['tooManyPlants', 2, (rowCount) => ({ 'plants.csv': `id,name${'\np1,Aloe'.repeat(rowCount)}` })],
  [
    'tooManyCareLogs',
    3,
    (rowCount) => ({
      'care_logs.csv': `id,plantId,type,date${'\nl,p1,other,2027-07-01\n'.repeat(rowCount)}`,
    }),
  ],
  [
    'tooManyEntries',
    7,
    (entryCount) =>
      Object.fromEntries(
        Array.from({ length: entryCount - 2 }, (_, index) => [`${index}.txt`, '']),
      ),
  ],
  [
    'rowTooLarge',
    1000,
    (rowLength) => ({ 'plants.csv': `id,name,notes\n${'p1,Aloe,'.padEnd(rowLength - 1, 'x')}\n` }),
  ],
])('the limit of %s', (code, limit, createContents) => {
  it('is accepted', async () => {
    const { plants } = await importBytes(createArchive(createContents(limit)));

    expect(plants).toMatchObject([{ name: 'Aloe' }]);
  });

  it('is named when it is exceeded by one', async () => {
    await expect(importBytes(createArchive(createContents(limit + 1)))).rejects.toMatchObject({
      code,
      values: { limit },
    });
  });
});

it.each([
  ['plants.csv', 64],
  ['care_logs.csv', 256],
  ['seed_batches.csv', 32],
  ['wishlist.csv', 64],
  ['photos.csv', 64],
  ['photos/f1.jpg', 64],
])('refuses %s by its declared size when that exceeds %d MiB', async (fileName, limit) => {
  const archive = createArchive({
    'seed_batches.csv': 'id,name',
    'wishlist.csv': 'id,name',
    'photos.csv': 'id,plantId\nf1,p1',
    'photos/f1.jpg': createJpegBytes(),
  });

  await expect(
    importBytes(declareEntrySize(archive, fileName, limit * 1024 ** 2 + 1)),
  ).rejects.toMatchObject({ code: 'entryTooLarge', values: { fileName, limit } });
});

it.each([
  ['tooManyPlants', createPlantFixtures(3)],
  ['rowTooLarge', [createPlantFixture({ notes: 'x'.repeat(1000) })]],
])('does not export what import would refuse with %s', async (code, plants) => {
  const context = await createTestContext();
  await seedCollection(context.database, { plants });

  await expect(exportToBytes(context)).rejects.toMatchObject({ code });
});
