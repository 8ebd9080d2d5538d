import { createPickedPhotos } from '../../../../test/fixtures/photoFixtures';
import { createPlantFixture } from '../../../../test/fixtures/recordFixtures';
import { createSeededContext } from '../../../../test/helpers/createSeededContext';
import { selectPhotos } from '../../database/queries/photoQueries';
import { deletePhotos } from '../photos/editPhoto';
import { listQueuedPhotos } from '../photos/photoQueue';
import { assignPhotos } from './assignPhotos';
import { prepareSortingPhotos } from './sortingFiles';

const DATES = ['2024-01-01', '2024-02-02', '2024-03-03'];

async function createSession() {
  const plants = ['agave', 'aloe'].map((id) => createPlantFixture({ id }));
  const context = await createSeededContext({ plants });
  const photos = await prepareSortingPhotos(context, createPickedPhotos(context, DATES));
  return { context, photos };
}

async function readDates({ database }, plantId) {
  const photos = await database.runRead((session) => selectPhotos(session, plantId));
  return photos.map(({ takenAt }) => takenAt).reverse();
}

it('stores overlapping assignments on their own plants', async () => {
  const { context, photos } = await createSession();

  await Promise.all([
    assignPhotos(context, { plantId: 'agave', photos: photos.slice(0, 2) }),
    assignPhotos(context, { plantId: 'aloe', photos: photos.slice(2) }),
  ]);

  expect(await readDates(context, 'agave')).toEqual(DATES.slice(0, 2));
  expect(await readDates(context, 'aloe')).toEqual(DATES.slice(2));
});

it('assigns photos again after their first assignment was deleted', async () => {
  const { context, photos } = await createSession();
  const { addedPhotoIds } = await assignPhotos(context, { plantId: 'agave', photos });
  await deletePhotos(context, addedPhotoIds);

  await assignPhotos(context, { plantId: 'aloe', photos });

  expect(await readDates(context, 'aloe')).toEqual(DATES);
  expect(await context.fileStore.listFileNames('photos')).toHaveLength(3);
});

it('keeps an earlier cover when a later assignment is deleted', async () => {
  const { context, photos } = await createSession();
  const first = await assignPhotos(context, { plantId: 'agave', photos: photos.slice(2) });
  const second = await assignPhotos(context, { plantId: 'agave', photos: photos.slice(0, 2) });

  await deletePhotos(context, second.addedPhotoIds);

  expect((await context.readPlants())[0].coverPhotoId).toBe(first.addedPhotoIds[0]);
});

it('stops at a full disk and keeps the source of every photo', async () => {
  const { context, photos } = await createSession();
  context.imageProcessor.remainingEncodingCount = 2;

  const { error } = await assignPhotos(context, { plantId: 'agave', photos });

  expect(error.code).toBe('storageFull');
  expect(await readDates(context, 'agave')).toEqual([DATES[0]]);
  expect(await context.fileStore.listFileNames('temporary')).toHaveLength(3);
});

it('continues past a photo that the system has purged', async () => {
  const { context, photos } = await createSession();
  await context.fileStore.deleteFile(photos[1].uri);
  const onProgress = jest.fn();

  await assignPhotos(context, { plantId: 'agave', photos, onProgress });

  expect(onProgress.mock.calls).toEqual([
    [photos[0].uri, 'stored'],
    [photos[1].uri, 'unreadable'],
    [photos[2].uri, 'stored'],
  ]);
});

it('stores and queues no further photo after an abort', async () => {
  const { context, photos } = await createSession();
  const controller = new AbortController();
  const { signal } = controller;

  await assignPhotos(context, {
    plantId: 'agave',
    photos,
    signal,
    onProgress: () => controller.abort(),
  });

  expect(await readDates(context, 'agave')).toEqual([DATES[0]]);
  expect(await listQueuedPhotos(context)).toEqual([]);
});

it('queues every photo for the next launch before it encodes the first', async () => {
  const { context, photos } = await createSession();
  const encodeJpeg = context.imageProcessor.encodeJpeg.bind(context.imageProcessor);
  let batches;
  jest.spyOn(context.imageProcessor, 'encodeJpeg').mockImplementationOnce(async (uri) => {
    batches = await listQueuedPhotos(context);
    return encodeJpeg(uri);
  });

  await assignPhotos(context, { plantId: 'agave', photos });

  expect(batches).toMatchObject([
    { plantId: 'agave', photos: DATES.map((takenAt) => ({ takenAt })) },
  ]);
});
