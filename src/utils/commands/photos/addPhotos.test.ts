import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, truncateSync } from 'node:fs';
import { crc32 } from 'node:zlib';
import { toFilePath } from '../../../../test/fakes/NodeFileStore';
import { createPickedPhotos, JPEG_PATHS } from '../../../../test/fixtures/photoFixtures';
import { createPlantFixture, seedCollection } from '../../../../test/fixtures/recordFixtures';
import { createTestContext, createTestServices } from '../../../../test/helpers/createTestContext';
import { selectPhotos } from '../../database/photoQueries';
import { addPhotos } from './addPhotos';
import { resolveThumbnail } from './resolveThumbnail';

const plant = createPlantFixture();

/** `faults.failingStatementIndex` fails one SQL statement, counted from the end of the setup. */
async function createPhotoContext() {
  const services = createTestServices();
  const connection = await services.openSqlConnection();
  const faults = { statementCount: 0, failingStatementIndex: null };
  const executeSql = (sql, params) =>
    faults.statementCount++ === faults.failingStatementIndex
      ? Promise.reject(new Error('database or disk is full'))
      : connection.executeSql(sql, params);
  const context = await createTestContext({
    ...services,
    openSqlConnection: async () => ({ ...connection, executeSql }),
  });
  await seedCollection(context.database, { plants: [plant] });
  faults.statementCount = 0;
  return { ...context, faults };
}

function readPhotos({ database }) {
  return database.runRead((session) => selectPhotos(session, plant.id));
}

async function expectNoPhotoData(context) {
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

it('leaves no row or file when statement N fails, for every N', async () => {
  const referenceContext = await createPhotoContext();
  await addOnePhoto(referenceContext);

  for (let index = 0; index < referenceContext.faults.statementCount; index += 1) {
    const context = await createPhotoContext();
    context.faults.failingStatementIndex = index;

    await expect(addOnePhoto(context)).rejects.toMatchObject({ code: 'storageFull' });

    await expectNoPhotoData(context);
  }
});

it('leaves no row or file when the file write fails', async () => {
  const context = await createPhotoContext();
  context.fileStore.failingWriteIndex = 0;

  await expect(addOnePhoto(context)).rejects.toMatchObject({ code: 'storageFull' });

  await expectNoPhotoData(context);
});

it('treats a truncated encoding as a full disk', async () => {
  const context = await createPhotoContext();
  const photos = createPickedPhotos(context, [null]);
  truncateSync(toFilePath(photos[0].uri), 1000);

  await expect(addOnePhoto(context, photos)).rejects.toMatchObject({ code: 'storageFull' });

  await expectNoPhotoData(context);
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

it('rebuilds on demand a thumbnail whose write failed', async () => {
  const context = await createPhotoContext();
  context.fileStore.failingWriteIndex = 1;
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
