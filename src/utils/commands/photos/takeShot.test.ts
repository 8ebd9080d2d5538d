import { readdirSync } from 'node:fs';
import { JPEG_PATHS } from '../../../../test/fixtures/photoFixtures';
import { createPlantFixture, seedCollection } from '../../../../test/fixtures/recordFixtures';
import { createSeededContext } from '../../../../test/helpers/createSeededContext';
import { createTestContext, createTestServices } from '../../../../test/helpers/createTestContext';
import { interceptSql } from '../../../../test/helpers/interceptSql';
import { selectPhotos } from '../../database/queries/photoQueries';
import { selectPlant } from '../../database/queries/plantQueries';
import { getPhotoFileName } from '../../domain/photos/photo';
import { deletePlant } from '../plants/deletePlant';
import { addPhotoBatches } from './addPhotoBatches';
import { listQueuedPhotos } from './photoQueue';
import { storeShot, takeShot } from './takeShot';

const plant = createPlantFixture();

function takePlantShot(context, { sourcePath = JPEG_PATHS[0], ...overrides } = {}) {
  const takePicture = async () => context.photoPicker.createPickedPhoto(sourcePath).uri;
  return takeShot(context, { plantId: plant.id, takePicture, ...overrides });
}

async function takeStoredShot(context, overrides?) {
  const shot = await takePlantShot(context, overrides);
  await storeShot(context, shot);
  return shot;
}

function readPhotos({ database }) {
  return database.runRead((session) => selectPhotos(session, plant.id));
}

/** Adds what the next launch would find in the queue. */
async function addAfterRestart(context) {
  await addPhotoBatches(context, await listQueuedPhotos(context));
}

async function expectOnlyPhoto(context, { photoId }) {
  expect(await readPhotos(context)).toMatchObject([{ id: photoId }]);
  expect(await context.fileStore.listFileNames('photos')).toEqual([getPhotoFileName(photoId)]);
}

describe('takeShot', () => {
  it('keeps the plant and the date of a shot across a restart', async () => {
    const context = await createSeededContext({ plants: [plant] });
    await takePlantShot(context);
    context.clock.now = new Date('2027-08-01T10:00:00Z');

    await addAfterRestart(context);

    expect(await readPhotos(context)).toMatchObject([{ takenAt: '2027-07-10' }]);
  });

  it('rejects and leaves no file when the picture cannot be queued', async () => {
    const context = await createSeededContext({ plants: [plant] });
    context.fileStore.failingWriteIndex = 0;

    await expect(takePlantShot(context)).rejects.toThrow('queuedPhotos');

    expect(readdirSync(context.cacheDirectory)).toHaveLength(0);
  });

  it.each([
    [1024, 'storageFull'],
    [1024 ** 3, 'E_TAKING_PICTURE_FAILED'],
  ])('reports a camera error with %d free bytes as %s', async (byteCount, expectedCode) => {
    const context = await createSeededContext({ plants: [plant] });
    context.fileStore.availableByteCount = byteCount;
    const takePicture = () => Promise.reject({ code: 'E_TAKING_PICTURE_FAILED' });

    await expect(takePlantShot(context, { takePicture })).rejects.toMatchObject({
      code: expectedCode,
    });
  });
});

it('discards the shot of a plant that was deleted during the capture', async () => {
  const context = await createSeededContext({ plants: [plant] });
  await deletePlant(context, plant.id);

  const result = await storeShot(context, await takePlantShot(context));

  expect(result).toMatchObject({ error: { code: 'recordNotFound' }, remainingPhotos: [] });
  expect(await listQueuedPhotos(context)).toEqual([]);
});

describe('a retake', () => {
  it('replaces the earlier shot', async () => {
    const context = await createSeededContext({ plants: [plant] });
    const { photoId } = await takeStoredShot(context);

    const retake = await takeStoredShot(context, { replacedPhotoId: photoId });

    await expectOnlyPhoto(context, retake);
  });

  it('becomes the cover in place of the earlier shot', async () => {
    const context = await createSeededContext({ plants: [plant] });
    const { photoId } = await takeStoredShot(context);

    const retake = await takeStoredShot(context, { replacedPhotoId: photoId });

    const storedPlant = await context.database.runRead((session) => selectPlant(session, plant.id));
    expect(storedPlant.coverPhotoId).toBe(retake.photoId);
  });

  it('replaces a shot that is still being stored', async () => {
    const context = await createSeededContext({ plants: [plant] });
    const shot = await takePlantShot(context);
    const retake = await takePlantShot(context, { replacedPhotoId: shot.photoId });

    await Promise.all([storeShot(context, shot), storeShot(context, retake)]);

    await expectOnlyPhoto(context, retake);
  });

  it('replaces a queued shot after a restart', async () => {
    const context = await createSeededContext({ plants: [plant] });
    const { photoId } = await takePlantShot(context);
    context.clock.now = new Date('2027-07-10T10:00:05Z');
    const retake = await takePlantShot(context, { replacedPhotoId: photoId });

    await addAfterRestart(context);

    await expectOnlyPhoto(context, retake);
  });

  it('keeps the earlier shot when the new picture is unreadable', async () => {
    const context = await createSeededContext({ plants: [plant] });
    const shot = await takeStoredShot(context);

    await takeStoredShot(context, { replacedPhotoId: shot.photoId, sourcePath: 'package.json' });

    await expectOnlyPhoto(context, shot);
  });

  it('leaves exactly one of the two shots when statement N fails, for every N', async () => {
    let remainingCount = Infinity;
    const services = interceptSql(createTestServices(), () => {
      if (remainingCount-- === 0) throw new Error('database or disk is full');
    });
    const context = await createTestContext(services);
    await seedCollection(context.database, { plants: [plant] });
    let storedShot = await takeStoredShot(context);

    for (let index = 0, hasFailed = true; hasFailed; index += 1) {
      const retake = await takePlantShot(context, { replacedPhotoId: storedShot.photoId });
      remainingCount = index;
      const { addedCount } = await storeShot(context, retake);
      hasFailed = remainingCount < 0;
      remainingCount = Infinity;

      if (addedCount === 1) storedShot = retake;
      await expectOnlyPhoto(context, storedShot);
    }
  });
});
