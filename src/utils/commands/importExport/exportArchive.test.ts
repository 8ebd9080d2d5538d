import { unzipSync } from 'fflate';

import {
  exportToBytes,
  importFromBytes,
  readFileBytes,
  readSnapshot,
  seedStoredPhoto,
} from '../../../../test/fixtures/archiveFixtures';
import { createPlantFixture, seedCollection } from '../../../../test/fixtures/recordFixtures';
import { createJpegBytes } from '../../../../test/fixtures/zipFixtures';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { TaskCancelledError } from '../../common/taskControl';
import { logWatering } from '../care/logCare';
import { exportArchive } from './exportArchive';
import { recordBackup } from './recordBackup';

const FULL_EXPORT = { includesPhotos: true };

async function createCollection(plantOverrides = {}) {
  const context = await createTestContext();
  const plant = createPlantFixture(plantOverrides);
  await seedCollection(context.database, { plants: [plant], isUnlocked: true });
  return { context, plant, photo: await seedStoredPhoto(context, plant.id) };
}

function readEntryText(archive: Uint8Array, entryName: string): string {
  return Buffer.from(unzipSync(archive)[entryName]).toString();
}

describe('exportArchive', () => {
  it('names the file after the local date', async () => {
    const { context } = await createCollection();
    context.clock.now = new Date('2027-07-10T23:30:00Z');

    expect(await exportArchive(context, FULL_EXPORT)).toMatchObject({
      fileName: 'ledger-20270711.zip',
    });
  });

  it('writes the manifest, each table and each photo under its id', async () => {
    const { context, photo } = await createCollection();

    const entryNames = Object.keys(unzipSync(await exportToBytes(context)));

    expect(entryNames).toEqual([
      'manifest.json',
      'plants.csv',
      'care_logs.csv',
      'follow_ups.csv',
      'seed_batches.csv',
      'wishlist.csv',
      `photos/${photo.id}.jpg`,
      'photos.csv',
    ]);
  });

  it('writes CSV with a byte-order mark and quoted fields', async () => {
    const { context } = await createCollection();

    expect(readEntryText(await exportToBytes(context), 'care_logs.csv')).toBe(
      '\uFEFF"id","plantId","type","date","note","createdAt","pollenPlantId","widthMillimeters","heightMillimeters"\r\n',
    );
  });

  it('escapes text that a spreadsheet app would evaluate', async () => {
    const { context } = await createCollection({ name: '+ Myrtillocalycium' });

    expect(readEntryText(await exportToBytes(context), 'plants.csv')).toContain(
      `"'+ Myrtillocalycium"`,
    );
  });

  it('exports only the season, reminder and currency settings', async () => {
    const { context } = await createCollection();

    const { settings } = JSON.parse(readEntryText(await exportToBytes(context), 'manifest.json'));

    expect(Object.keys(settings)).toEqual([
      'seasonMode',
      'customSeasonStartMonths',
      'reminderHour',
      'reminderMinute',
      'dailySummaryEnabled',
      'currency',
    ]);
  });

  it('omits a write that is requested between two tables', async () => {
    const { context, plant } = await createCollection({ intervalSummer: 7 });
    let pendingWrite;
    const onProgress = () => (pendingWrite ??= logWatering(context, [plant.id]));

    const { uri } = await exportArchive(context, FULL_EXPORT, { onProgress });
    await pendingWrite;

    expect(await importFromBytes(await createTestContext(), readFileBytes(uri))).toMatchObject({
      plants: [{ nextWateringDate: null }],
      careLogs: [],
    });
  });

  it('streams a photo of several chunks that contains ZIP signatures', async () => {
    const { context, plant } = await createCollection();
    const bytes = createJpegBytes('PK\x03\x04PK\x07\x08PK\x01\x02.'.repeat(200_000));
    const { md5 } = await seedStoredPhoto(context, plant.id, { bytes });

    const { photos } = await importFromBytes(
      await createTestContext(),
      await exportToBytes(context),
    );

    expect(photos[1]).toMatchObject({ md5, byteSize: bytes.length });
  });

  it('exports on a phone whose clock was reset to 1970', async () => {
    const { context } = await createCollection();
    context.clock.now = new Date(0);

    expect(await exportArchive(context, FULL_EXPORT)).toMatchObject({
      fileName: 'ledger-19700101.zip',
    });
  });

  it('marks an export without photos in its name and manifest', async () => {
    const { context } = await createCollection();

    const { uri, fileName } = await exportArchive(context, { includesPhotos: false });

    expect(fileName).toBe('ledger-20270710-no-photos.zip');
    expect(readEntryText(readFileBytes(uri), 'manifest.json')).toContain('"includesPhotos": false');
  });

  it('leaves no file when it is cancelled', async () => {
    const { context } = await createCollection();
    const controller = new AbortController();
    const control = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(exportArchive(context, FULL_EXPORT, control)).rejects.toThrow(TaskCancelledError);

    expect(await context.fileStore.listFileNames('temporary')).toEqual([]);
  });
});

describe('recordBackup', () => {
  it('marks the changes in the archive as exported', async () => {
    const { context, plant } = await createCollection();
    await logWatering(context, [plant.id]);

    await recordBackup(context, await exportArchive(context, FULL_EXPORT));

    expect((await readSnapshot(context)).settings).toMatchObject({
      lastBackupAt: '2027-07-10T10:00:00.000Z',
      firstUnexportedChangeAt: null,
    });
  });

  it('keeps a change that followed the export unexported', async () => {
    const { context, plant } = await createCollection();
    const archive = await exportArchive(context, FULL_EXPORT);
    context.clock.now = new Date('2027-07-10T10:05:00Z');
    await logWatering(context, [plant.id]);

    await recordBackup(context, archive);

    expect((await readSnapshot(context)).settings.firstUnexportedChangeAt).toBe(archive.exportedAt);
  });

  it('ignores an export without photos', async () => {
    const { context } = await createCollection();

    await recordBackup(context, await exportArchive(context, { includesPhotos: false }));

    expect((await readSnapshot(context)).settings.lastBackupAt).toBeNull();
  });
});
