import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, truncateSync } from 'node:fs';
import { crc32 } from 'node:zlib';
import { toFilePath } from '../../../../test/fakes/NodeFileStore';
import { createPickedPhotos, JPEG_PATHS } from '../../../../test/fixtures/photoFixtures';
import { createPlantFixture, seedCollection } from '../../../../test/fixtures/recordFixtures';
import { createTestContext, createTestServices } from '../../../../test/helpers/createTestContext';
import { interceptSql } from '../../../../test/helpers/interceptSql';
import { selectPhotos } from '../../database/queries/photoQueries';
import { deletePlant } from '../plants/deletePlant';
import { addPhotos } from './addPhotos';
import { listQueuedPhotos } from './photoQueue';
import { resolveThumbnail } from './resolveThumbnail';

const QUEUE_WRITE_INDEX = 0;
const PHOTO_WRITE_INDEX = 1;
const THUMBNAIL_WRITE_INDEX = 2;

const plant = createPlantFixture();

/** `faults.failingStatementIndex` fails one SQL statement, counted from the end of the setup. */
async function createPhotoContext() {
  const faults = { statementCount: 0, failingStatementIndex: null };
  const services = interceptSql(createTestServices(), () => {
    if (faults.statementCount++ === faults.failingStatementIndex) {
      throw new Error('database or disk is full');
    }
  });
  const context = await createTestContext(services);
  await seedCollection(context.database, { plants: [plant] });
  faults.statementCount = 0;
  return { ...context, faults };
}

function readPhotos({ database }) {
  return database.runRead((session) => selectPhotos(session, plant.id));
}

/** Expects a full disk to have left the queued photo as the only file, and no row. */
async function expectOnlyQueuedPhoto(context, result) {
  expect(result.error).toMatchObject({ code: 'storageFull' });
  expect(await listQueuedPhotos(context)).toEqual([
    { plantId: plant.id, photos: result.remainingPhotos },
  ]);
  expect(await readPhotos(context)).toEqual([]);
  expect(await context.fileStore.listFileNames('photos')).toEqual([]);
  expect(readdirSync(context.cacheDirectory)).toHaveLength(0);
}

function addOnePhoto(context, photos = createPickedPhotos(context, [null])) {
  return addPhotos(context, { plantId: plant.id, photos });
}

it('stores the size and checksums of the file', async () => {
  const context = await createPhotoContext();
  const bytes = readFileSync(JPEG_PATHS[0]);

  await addOnePhoto(context);

  expect(await readPhotos(context)).toMatchObject([
    {
      byteSize: bytes.length,
      crc32: crc32(bytes),
      md5: createHash('md5').update(bytes).digest('hex'),
    },
  ]);
});

it('keeps only the queued photo when statement N fails, for every N', async () => {
  const referenceContext = await createPhotoContext();
  await addOnePhoto(referenceContext);
  expect(referenceContext.faults.statementCount).toBeGreaterThan(0);

  for (let index = 0; index < referenceContext.faults.statementCount; index += 1) {
    const context = await createPhotoContext();
    context.faults.failingStatementIndex = index;

    const result = await addOnePhoto(context);

    await expectOnlyQueuedPhoto(context, result);
  }
});

it('keeps only the queued photo when the file write fails', async () => {
  const context = await createPhotoContext();
  context.fileStore.failingWriteIndex = PHOTO_WRITE_INDEX;

  const result = await addOnePhoto(context);

  await expectOnlyQueuedPhoto(context, result);
});

it('treats a truncated encoding as a full disk', async () => {
  const context = await createPhotoContext();
  const photos = createPickedPhotos(context, [null]);
  truncateSync(toFilePath(photos[0].uri), 1000);

  const result = await addOnePhoto(context, photos);

  await expectOnlyQueuedPhoto(context, result);
});

it('continues after a photo that cannot be decoded', async () => {
  const context = await createPhotoContext();
  const photos = [
    context.photoPicker.createPickedPhoto('package.json'),
    ...createPickedPhotos(context, [null]),
  ];

  const result = await addPhotos(context, { plantId: plant.id, photos });

  expect(result.unreadableCount).toBe(1);
  expect(await readPhotos(context)).toHaveLength(1);
});

it('keeps the photos added before a cancel', async () => {
  const context = await createPhotoContext();
  const controller = new AbortController();

  await addPhotos(context, {
    plantId: plant.id,
    photos: createPickedPhotos(context, [null, null]),
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(await readPhotos(context)).toHaveLength(1);
});

it('does not store a truncated thumbnail', async () => {
  const context = await createPhotoContext();
  const [photoOutput, thumbnailOutput] = createPickedPhotos(context, [null, null]);
  truncateSync(toFilePath(thumbnailOutput.uri), 1000);
  jest
    .spyOn(context.imageProcessor, 'encodeJpeg')
    .mockResolvedValueOnce(photoOutput.uri)
    .mockResolvedValueOnce(thumbnailOutput.uri);

  const { addedCount } = await addOnePhoto(context);

  expect(addedCount).toBe(1);
  expect(await context.fileStore.listFileNames('thumbnails')).toEqual([]);
});

it('rebuilds on demand a thumbnail whose write failed', async () => {
  const context = await createPhotoContext();
  context.fileStore.failingWriteIndex = THUMBNAIL_WRITE_INDEX;
  await addOnePhoto(context);
  const [{ fileName }] = await readPhotos(context);

  expect(await resolveThumbnail(context, fileName)).toBe(
    context.fileStore.getFileUri('thumbnails', fileName),
  );
});

it.each([
  ['dates a photo without an EXIF date today', null, '2027-07-10'],
  ['keeps an EXIF date that is after today', '2028-03-01', '2028-03-01'],
])('%s', async (_, exifDate, expectedDate) => {
  const context = await createPhotoContext();

  await addOnePhoto(context, createPickedPhotos(context, [exifDate]));

  expect(await readPhotos(context)).toMatchObject([{ takenAt: expectedDate }]);
});

it('deletes the picked file once the photo is added', async () => {
  const context = await createPhotoContext();

  await addOnePhoto(context);

  expect(await listQueuedPhotos(context)).toEqual([]);
  expect(readdirSync(context.cacheDirectory)).toHaveLength(0);
});

it('queues the rest of a batch in order, with the dates, when the disk fills', async () => {
  const context = await createPhotoContext();
  const dates = [null, ...Array.from({ length: 12 }, (_, index) => `${2026 - index}-01-01`), null];
  context.imageProcessor.remainingEncodingCount = 1;

  await addPhotos(context, { plantId: plant.id, photos: createPickedPhotos(context, dates) });

  const [{ photos }] = await listQueuedPhotos(context);
  expect(photos.map(({ takenAt }) => takenAt)).toEqual(dates.slice(1));
});

it('adds on retry a photo that could not be moved into the queue', async () => {
  const context = await createPhotoContext();
  context.fileStore.failingWriteIndex = QUEUE_WRITE_INDEX;
  context.faults.failingStatementIndex = 0;
  const { remainingPhotos } = await addOnePhoto(context);

  const result = await addOnePhoto(context, remainingPhotos);

  expect(result).toMatchObject({ addedCount: 1, remainingPhotos: [] });
});

it('keeps a photo whose encoding fails without a decoding error', async () => {
  const context = await createPhotoContext();
  jest.spyOn(context.imageProcessor, 'encodeJpeg').mockRejectedValue(new Error('OutOfMemoryError'));

  const result = await addOnePhoto(context);

  expect(result.unreadableCount).toBe(0);
  expect(await listQueuedPhotos(context)).toHaveLength(1);
});

it('counts a photo that the system purged as unreadable', async () => {
  const context = await createPhotoContext();
  const photos = createPickedPhotos(context, [null]);
  rmSync(toFilePath(photos[0].uri));

  const result = await addOnePhoto(context, photos);

  expect(result).toMatchObject({ unreadableCount: 1, remainingPhotos: [] });
});

it('deletes the queued photos of a deleted plant', async () => {
  const context = await createPhotoContext();
  context.imageProcessor.remainingEncodingCount = 0;
  await addOnePhoto(context);

  await deletePlant(context, plant.id);

  expect(await context.fileStore.listFileNames('queuedPhotos')).toEqual([]);
});

it('adds no duplicate when the queued file outlives the commit', async () => {
  const context = await createPhotoContext();
  const deleteFile = jest.spyOn(context.fileStore, 'deleteFile').mockResolvedValue();
  await addOnePhoto(context);
  deleteFile.mockRestore();

  const [batch] = await listQueuedPhotos(context);
  await addPhotos(context, batch);

  expect(await readPhotos(context)).toHaveLength(1);
  expect(await listQueuedPhotos(context)).toEqual([]);
});

it('adds a queued file whose name has no photo id', async () => {
  const context = await createPhotoContext();
  const [{ uri }] = createPickedPhotos(context, [null]);
  const fileName = `1815213600000-${context.generateId()}-00000_2026-05-02_${plant.id}.jpg`;
  await context.fileStore.moveFile(uri, context.fileStore.getFileUri('queuedPhotos', fileName));

  const [batch] = await listQueuedPhotos(context);
  await addPhotos(context, batch);

  expect(await readPhotos(context)).toMatchObject([{ takenAt: '2026-05-02' }]);
});

it('encodes one photo at a time for concurrent batches', async () => {
  const context = await createPhotoContext();
  const encodeJpeg = jest.spyOn(context.imageProcessor, 'encodeJpeg');

  await Promise.all([addOnePhoto(context), addOnePhoto(context)]);

  const edgeLengths = encodeJpeg.mock.calls.map(([, options]) => options.maxEdgeLength);
  expect(edgeLengths).toEqual([4096, 480, 4096, 480]);
});
