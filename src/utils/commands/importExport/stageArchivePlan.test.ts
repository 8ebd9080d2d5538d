import { createHash } from 'node:crypto';

import CRC32 from 'crc-32';

import { importFromBytes, readFileBytes } from '../../../../test/fixtures/archiveFixtures';
import {
  createArchive,
  createJpegBytes,
  readArchiveFixture,
  type ZipContents,
} from '../../../../test/fixtures/zipFixtures';
import { createTestContext } from '../../../../test/helpers/createTestContext';

const JPEG_BYTES = createJpegBytes('pixels');
const FOREIGN_PHOTO = { 'photos.csv': 'id,plantId\nf1,p1', 'photos/f1.jpg': JPEG_BYTES };

async function importContents(contents: ZipContents) {
  return importFromBytes(await createTestContext(), createArchive(contents));
}

/** The first photo of the fixture is the cover of its first plant. */
function createArchiveWithDamagedCover(): Buffer {
  const archive = readArchiveFixture('format-1.zip');
  archive[archive.indexOf('JFIF') + 200] ^= 1;
  return archive;
}

it('skips and reports a photo with one flipped bit', async () => {
  const { skippedRecords } = await importFromBytes(
    await createTestContext(),
    createArchiveWithDamagedCover(),
  );

  expect(skippedRecords).toEqual([
    { reason: 'photoDamaged', fileName: 'photos.csv', rowNumber: 2, value: "Echeveria 'Lola'" },
  ]);
});

it('keeps no file of a damaged photo', async () => {
  const context = await createTestContext();

  await importFromBytes(context, createArchiveWithDamagedCover());

  expect(await context.fileStore.listFileNames('photos')).toHaveLength(2);
});

it('replaces a missing cover with the earliest photo', async () => {
  const { plants, photos } = await importContents({
    'plants.csv': 'id,name,coverPhotoId\np1,Aloe,f0',
    'photos.csv': 'id,plantId,takenAt\nf1,p1,2026-06-01\nf2,p1,2025-06-01',
    'photos/f1.jpg': JPEG_BYTES,
    'photos/f2.jpg': JPEG_BYTES,
  });

  expect(plants[0].coverPhotoId).toBe(photos[1].id);
});

it("does not use another plant's photo as a cover", async () => {
  const { plants } = await importContents({
    ...FOREIGN_PHOTO,
    'plants.csv': 'id,name,coverPhotoId\np1,Aloe,\np2,Agave,f1',
  });

  expect(plants[1].coverPhotoId).toBeNull();
});

it.each([
  [
    'a row without an entry',
    { 'photos.csv': 'id,plantId\nf1,p1' },
    { reason: 'photoMissing', rowNumber: 2 },
  ],
  [
    'an entry without a row',
    { 'photos/f1.jpg': JPEG_BYTES, 'photos/Thumbs.db': 'x' },
    { reason: 'photoPlantUnknown', fileName: 'photos/f1.jpg' },
  ],
  [
    'an entry that is not an image',
    { ...FOREIGN_PHOTO, 'photos/f1.jpg': '<html>' },
    { reason: 'photoDamaged' },
  ],
  ['an empty entry', { ...FOREIGN_PHOTO, 'photos/f1.jpg': '' }, { reason: 'photoDamaged' }],
  [
    'a second row for one entry',
    { ...FOREIGN_PHOTO, 'photos.csv': 'id,plantId\nf1,p1\nf1,p1' },
    { reason: 'photoIdInvalid', rowNumber: 3 },
  ],
])('reports %s', async (_description, contents, expectedRecord) => {
  expect((await importContents(contents)).skippedRecords).toMatchObject([expectedRecord]);
});

it('names the stored file after the new id, regardless of the entry name', async () => {
  const context = await createTestContext();
  const archive = createArchive({
    'photos.csv': 'id,plantId,fileName\nf1,p1,../areole.db',
    'photos/../areole.db': JPEG_BYTES,
  });

  const { photos } = await importFromBytes(context, archive);

  expect(await context.fileStore.listFileNames('photos')).toEqual([`${photos[0].id}.jpg`]);
});

it('removes the GPS position from a photo that has no MD5', async () => {
  const context = await createTestContext();
  const exif = Buffer.from('Exif\0\0GPSLatitude 48.1374');
  const app1Segment = [0xff, 0xe1, 0, exif.length + 2, ...exif];
  const taggedBytes = createJpegBytes(Uint8Array.from([...app1Segment, ...Buffer.from('pixels')]));

  const { photos } = await importFromBytes(
    context,
    createArchive({ ...FOREIGN_PHOTO, 'photos/f1.jpg': taggedBytes }),
  );

  expect(readFileBytes(context.fileStore.getFileUri('photos', photos[0].fileName))).toEqual(
    JPEG_BYTES,
  );
});

it('fails instead of reporting a damaged photo when the encoder has another error', async () => {
  const context = await createTestContext();
  jest.spyOn(context.imageProcessor, 'encodeJpeg').mockRejectedValue(new Error('Out of memory'));

  await expect(importFromBytes(context, createArchive(FOREIGN_PHOTO))).rejects.toThrow(
    'Out of memory',
  );
});

it("does not re-encode the photos of the app's own export", async () => {
  const context = await createTestContext();
  const encodeJpeg = jest.spyOn(context.imageProcessor, 'encodeJpeg');

  await importFromBytes(context, readArchiveFixture('format-1.zip'));

  expect(encodeJpeg).not.toHaveBeenCalled();
});

it.each([
  ['incompressible', createHash('shake128', { outputLength: 300_000 }).digest()],
  ['compressible', new Uint8Array(3_000_000)],
])('inflates a large %s photo', async (_description, content) => {
  const bytes = createJpegBytes(content);

  const { photos } = await importContents({ ...FOREIGN_PHOTO, 'photos/f1.jpg': bytes });

  expect(photos).toMatchObject([{ md5: createHash('md5').update(bytes).digest('hex') }]);
});

it('stores the true CRC-32 when the table declares another', async () => {
  const md5 = createHash('md5').update(JPEG_BYTES).digest('hex');

  const { photos } = await importContents({
    ...FOREIGN_PHOTO,
    'photos.csv': `id,plantId,crc32,md5\nf1,p1,1.2E+09,${md5}`,
  });

  expect(photos).toMatchObject([{ crc32: CRC32.buf(JPEG_BYTES) >>> 0 }]);
});
