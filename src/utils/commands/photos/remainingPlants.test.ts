import { JPEG_PATHS } from '../../../../test/fixtures/photoFixtures';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { loadRemainingPlants, saveRemainingPlants } from './remainingPlants';
import { takeShot } from './takeShot';

it('omits a plant whose shot was queued after the list was saved', async () => {
  const context = await createTestContext();
  await saveRemainingPlants(context, ['agave', 'crassula', 'lithops']);
  const takePicture = async () => context.photoPicker.createPickedPhoto(JPEG_PATHS[0]).uri;

  await takeShot(context, { plantId: 'agave', takePicture });

  expect(await loadRemainingPlants(context)).toEqual(['crassula', 'lithops']);
});

it('returns no plant before the first round', async () => {
  expect(await loadRemainingPlants(await createTestContext())).toEqual([]);
});
