import { createPickedPhotos } from '../../../../test/fixtures/photoFixtures';
import { createPlantFixtures, seedCollection } from '../../../../test/fixtures/recordFixtures';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { addPhotoBatches } from './addPhotoBatches';

const plants = createPlantFixtures(3);

/** Returns one batch of two photos per plant. */
async function createBatches() {
  const context = await createTestContext();
  await seedCollection(context.database, { plants });
  const batches = plants.map(({ id }) => ({
    plantId: id,
    photos: createPickedPhotos(context, [null, null]),
  }));
  return { context, batches };
}

it('counts the progress across the batches', async () => {
  const { context, batches } = await createBatches();
  const onProgress = jest.fn();

  await addPhotoBatches(context, batches, { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([1, 2, 3, 4, 5, 6]);
});

it('returns the rest of the failed batch and the later batches', async () => {
  const { context, batches } = await createBatches();
  // A photo and its thumbnail take one encoding each.
  context.imageProcessor.remainingEncodingCount = 6;

  const { remainingBatches } = await addPhotoBatches(context, batches);

  expect(remainingBatches.map(({ plantId, photos }) => [plantId, photos.length])).toEqual([
    [plants[1].id, 1],
    [plants[2].id, 2],
  ]);
});
