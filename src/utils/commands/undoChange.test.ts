import { createWateredPlant } from '../../../test/fixtures/createWateredPlant';
import { snoozePlants } from './care/snoozePlants';
import { editPlants } from './plants/editPlants';
import { undoChange } from './undoChange';

it('restores only the columns that its command changed', async () => {
  const { context, plantIds, readPlant } = await createWateredPlant({ location: 'Patio' });
  const record = await editPlants(context, { plantIds, edit: { location: 'Shelf' } });
  await snoozePlants(context, { plantIds, target: { dayCount: 3 } });

  await undoChange(context, record);

  expect(await readPlant()).toMatchObject({ location: 'Patio', nextWateringDate: '2027-07-13' });
});
