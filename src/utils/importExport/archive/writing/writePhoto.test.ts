import { rmSync, writeFileSync } from 'node:fs';

import CRC32 from 'crc-32';

import { toFilePath } from '../../../../../test/fakes/NodeFileStore';
import {
  importFromBytes,
  readFileBytes,
  seedStoredPhoto,
} from '../../../../../test/fixtures/archiveFixtures';
import { createPlantFixture, seedCollection } from '../../../../../test/fixtures/recordFixtures';
import { createJpegBytes } from '../../../../../test/fixtures/zipFixtures';
import { createTestContext } from '../../../../../test/helpers/createTestContext';
import { exportArchive } from '../../../commands/importExport/exportArchive';
import { FILE_CHUNK_BYTE_SIZE } from '../../../services/FileStore';

const ORIGINAL_BYTES = createJpegBytes(new Uint8Array(FILE_CHUNK_BYTE_SIZE));
const FAULTY_PHOTO = { plantName: 'Agave deserti', takenAt: '2027-03-04' };

function flipOneBit(bytes: Uint8Array) {
  const flippedBytes = bytes.slice();
  flippedBytes[100] ^= 1;
  return flippedBytes;
}

function failSecondChunk(_filePath, fileStore) {
  const openForReading = fileStore.openForReading.bind(fileStore);
  jest.spyOn(fileStore, 'openForReading').mockImplementationOnce(async (uri) => {
    const handle = await openForReading(uri);
    return {
      ...handle,
      readBytes: (byteOffset, byteCount) =>
        byteOffset > 0 ? Promise.reject(new Error('EIO')) : handle.readBytes(byteOffset, byteCount),
    };
  });
}

/** Exports two photos after `injectFault` has changed the first, and imports the archive. */
async function exportWithFault(injectFault) {
  const context = await createTestContext();
  const plant = createPlantFixture({ name: FAULTY_PHOTO.plantName });
  await seedCollection(context.database, { plants: [plant] });
  const { fileName } = await seedStoredPhoto(context, plant.id, { bytes: ORIGINAL_BYTES });
  const intactPhoto = await seedStoredPhoto(context, plant.id, { takenAt: '2027-05-01' });
  injectFault(toFilePath(context.fileStore.getFileUri('photos', fileName)), context.fileStore);

  const archive = await exportArchive(context, { includesPhotos: true });
  const importResult = await importFromBytes(await createTestContext(), readFileBytes(archive.uri));
  return { archive, importResult, intactPhoto };
}

describe.each([
  ['is missing', (filePath) => rmSync(filePath)],
  ['is empty', (filePath) => writeFileSync(filePath, '')],
  ['cannot be read to its end', failSecondChunk],
])('a photo file that %s', (_description, injectFault) => {
  it('is reported as missing', async () => {
    const { archive } = await exportWithFault(injectFault);

    expect(archive).toMatchObject({ missingPhotos: [FAULTY_PHOTO], damagedPhotos: [] });
  });

  it('leaves the other photos restorable', async () => {
    const { importResult, intactPhoto } = await exportWithFault(injectFault);

    expect(importResult).toMatchObject({ photos: [{ md5: intactPhoto.md5 }], skippedRecords: [] });
  });
});

describe.each([
  ['has a flipped bit', flipOneBit(ORIGINAL_BYTES)],
  ['is truncated', ORIGINAL_BYTES.slice(0, 1000)],
])('a photo file that %s', (_description, bytes) => {
  const injectFault = (filePath) => writeFileSync(filePath, bytes);

  it('is reported as damaged', async () => {
    const { archive } = await exportWithFault(injectFault);

    expect(archive).toMatchObject({ missingPhotos: [], damagedPhotos: [FAULTY_PHOTO] });
  });

  it('is restored with the size and CRC-32 of its actual bytes', async () => {
    const { importResult } = await exportWithFault(injectFault);

    expect(importResult.photos[0]).toMatchObject({
      byteSize: bytes.length,
      crc32: CRC32.buf(bytes) >>> 0,
    });
  });
});
