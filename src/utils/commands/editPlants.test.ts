import { createTestContext } from '../../../test/createTestContext';
import { createPlantFixture, seedCollection } from '../../../test/recordFixtures';
import { selectPlants } from '../database/plantQueries';
import { editPlants } from './editPlants';

const deadPlant = createPlantFixture({
  status: 'dead',
  statusChangedDate: '2026-02-03',
  statusReason: 'Rot',
});

async function setStatusDormant(plants) {
  const context = await createTestContext();
  await seedCollection(context.database, { plants });
  await editPlants(context, { plantIds: plants.map(({ id }) => id), edit: { status: 'dormant' } });
  return context.database.read(selectPlants);
}

it('leaves a dead plant unchanged when the selection also has active plants', async () => {
  expect(await setStatusDormant([createPlantFixture(), deadPlant])).toMatchObject([
    { status: 'dormant' },
    deadPlant,
  ]);
});

it('reactivates a dead plant that is selected without active plants', async () => {
  expect(await setStatusDormant([deadPlant])).toMatchObject([{ status: 'dormant' }]);
});
