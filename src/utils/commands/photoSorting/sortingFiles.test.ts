import { createPickedPhotos } from '../../../../test/fixtures/photoFixtures';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { resolveSortingThumbnail } from '../photos/resolveThumbnail';
import { discardSortingPhotos, prepareSortingPhotos } from './sortingFiles';

it('orders the photos by date and time, with undated ones last', async () => {
  const context = await createTestContext();
  const [undated, evening, morning, oldest] = createPickedPhotos(context, [
    null,
    '2024-05-04',
    '2024-05-04',
    '2023-12-31',
  ]);

  const photos = await prepareSortingPhotos(context, [
    { ...undated, originalFileName: 'undated' },
    { ...evening, originalFileName: 'evening', takenTime: '18:00:00' },
    { ...morning, originalFileName: 'morning', takenTime: '09:00:00' },
    { ...oldest, originalFileName: 'oldest' },
  ]);

  expect(photos.map((photo) => photo.originalFileName)).toEqual([
    'oldest',
    'morning',
    'evening',
    'undated',
  ]);
});

describe('with 101 picked photos', () => {
  let context;
  let photos;
  beforeAll(async () => {
    context = await createTestContext();
    photos = await prepareSortingPhotos(
      context,
      createPickedPhotos(context, Array(101).fill(null)),
    );
  });

  it('keeps 100', () => {
    expect(photos).toHaveLength(100);
  });

  it("leaves no copy in the picker's cache", async () => {
    expect(await context.photoPicker.listCachedFiles()).toEqual([]);
  });

  it('decodes one original at a time for their thumbnails', async () => {
    const encodeJpeg = context.imageProcessor.encodeJpeg.bind(context.imageProcessor);
    let activeCount = 0;
    const activeCounts = new Set();
    jest.spyOn(context.imageProcessor, 'encodeJpeg').mockImplementation((uri) => {
      activeCounts.add((activeCount += 1));
      return encodeJpeg(uri).finally(() => (activeCount -= 1));
    });

    await Promise.all(photos.map((photo) => resolveSortingThumbnail(context, photo)));

    expect([...activeCounts]).toEqual([1]);
  });
});

it('deletes the copies and their thumbnails', async () => {
  const context = await createTestContext();
  const [photo] = await prepareSortingPhotos(context, createPickedPhotos(context, [null]));
  await resolveSortingThumbnail(context, photo);

  await discardSortingPhotos(context, [photo]);

  expect(await context.fileStore.listFileNames('temporary')).toEqual([]);
});

it('deletes the copies of a killed session at the next launch', async () => {
  const context = await createTestContext();
  const [{ uri }] = await prepareSortingPhotos(context, createPickedPhotos(context, [null]));
  await context.database.close();

  await createTestContext(context);

  expect(await context.fileStore.getByteSize(uri)).toBeNull();
});
