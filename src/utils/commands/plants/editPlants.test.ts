import { createPlantFixture, seedCollection } from '../../../../test/fixtures/recordFixtures';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { selectPlants } from '../../database/queries/plantQueries';
import { editPlants } from './editPlants';

const deadPlant = createPlantFixture({
  status: 'dead',
  statusChangedDate: '2026-02-03',
  statusReason: 'Rot',
});

async function setStatus(status, plants) {
  const context = await createTestContext();
  await seedCollection(context.database, { plants });
  await editPlants(context, {
    plantIds: plants.map(({ id }) => id),
    edit: { status, statusReason: null },
  });
  return context.database.runRead(selectPlants);
}

it('leaves a dead plant unchanged when the selection also has active plants', async () => {
  expect(await setStatus('dormant', [createPlantFixture(), deadPlant])).toMatchObject([
    { status: 'dormant' },
    deadPlant,
  ]);
});

it('reactivates a dead plant that is selected without active plants', async () => {
  expect(await setStatus('dormant', [deadPlant])).toMatchObject([{ status: 'dormant' }]);
});

it('keeps the reason of a plant that already has the status', async () => {
  expect(await setStatus('dead', [deadPlant])).toEqual([deadPlant]);
});
