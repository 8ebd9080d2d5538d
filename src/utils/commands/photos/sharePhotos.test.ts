import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { toFilePath } from '../../../../test/fakes/NodeFileStore';
import { createPhotoContext } from '../../../../test/helpers/createPhotoContext';
import { FILE_CHUNK_BYTE_SIZE } from '../../services/FileStore';
import { openCollection } from '../startup/openCollection';
import { shareImage, sharePlainPhoto } from './sharePhotos';

async function createFixture() {
  const context = await createPhotoContext(['2027-07-03']);
  const [photo] = await context.readPhotos();
  const imageInput = { view: {}, format: 'square', plantName: 'Aloe', photos: [photo] };
  return { context, photo, imageInput };
}

function readSharedFile({ sharing }) {
  return readFileSync(toFilePath(sharing.sharedUris.at(-1)));
}

it.each([
  ['square', '1080x1080'],
  ['portrait', '1080x1350'],
  ['story', '1080x1920'],
])('captures the %s format at %s pixels', async (format, expectedSize) => {
  const { context, imageInput } = await createFixture();

  await shareImage(context, { ...imageInput, format });

  expect(readSharedFile(context).toString()).toBe(expectedSize);
});

it('writes an image of several chunks whole', async () => {
  const { context, imageInput } = await createFixture();
  const bytes = Buffer.alloc(FILE_CHUNK_BYTE_SIZE + 7, 'abc');
  jest.spyOn(context.viewCapture, 'captureJpeg').mockResolvedValue(bytes);

  await shareImage(context, imageInput);

  expect(readSharedFile(context).equals(bytes)).toBe(true);
});

it('leaves no partial image on a full disk', async () => {
  const { context, imageInput } = await createFixture();
  context.fileStore.failingWriteIndex = context.fileStore.writeCount + 1;

  await expect(shareImage(context, imageInput)).rejects.toMatchObject({ code: 'storageFull' });

  expect(await context.fileStore.listFileNames('temporary')).toEqual([]);
});

it('deletes a shared image at the next launch', async () => {
  const { context, imageInput } = await createFixture();
  await shareImage(context, imageInput);
  await context.database.close();

  await openCollection(context);

  expect(await context.fileStore.getByteSize(context.sharing.sharedUris[0])).toBeNull();
});

it('keeps one copy of a photo that is shared twice', async () => {
  const { context, photo } = await createFixture();
  await sharePlainPhoto(context, { plantName: 'Aloe', photo });

  await sharePlainPhoto(context, { plantName: 'Aloe', photo });

  expect(await context.fileStore.listFileNames('temporary')).toEqual(['aloe_2027-07-03.jpg']);
  expect(readdirSync(context.cacheDirectory)).toHaveLength(0);
});

it('removes the metadata of an imported photo', async () => {
  const { context, photo } = await createFixture();
  const photoPath = toFilePath(context.fileStore.getFileUri('photos', photo.fileName));
  const exifHeader = Buffer.from('\xff\xd8\xff\xe1\x00\x0dGPSLatitude', 'latin1');
  writeFileSync(photoPath, Buffer.concat([exifHeader, readFileSync(photoPath).subarray(2)]));

  await sharePlainPhoto(context, { plantName: 'Aloe', photo });

  expect(readSharedFile(context).includes('GPSLatitude')).toBe(false);
});
