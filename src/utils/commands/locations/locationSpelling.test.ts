import { createPlantFixture } from '../../../../test/fixtures/recordFixtures';
import { createSeededContext } from '../../../../test/helpers/createSeededContext';
import { createPlantFields } from '../../domain/plants/plant';
import { addPlants } from '../plants/addPlants';
import { editPlants } from '../plants/editPlants';

it.each([
  ['growing', 'Überdachung'],
  ['dead', 'überdachung'],
])('spells a move to the location of a %s plant as %s', async (status, expectedLocation) => {
  const movedPlant = createPlantFixture({ location: 'Balcony' });
  const otherPlant = createPlantFixture({ location: 'Überdachung', status });
  const context = await createSeededContext({ plants: [movedPlant, otherPlant] });

  await editPlants(context, { plantIds: [movedPlant.id], edit: { location: 'überdachung' } });

  expect((await context.readPlants())[0].location).toBe(expectedLocation);
});

it('gives a new plant the existing spelling of its location', async () => {
  const context = await createSeededContext({
    plants: [createPlantFixture({ location: 'Patio' })],
  });
  const fields = { ...createPlantFields('Agave', 'EUR'), location: 'patio' };

  await addPlants(context, { fields, lastWateringDate: null });

  expect((await context.readPlants())[1].location).toBe('Patio');
});

it('changes the spelling when every plant of the location is edited', async () => {
  const plant = createPlantFixture({ location: 'patio' });
  const context = await createSeededContext({ plants: [plant] });

  await editPlants(context, { plantIds: [plant.id], edit: { location: 'Patio' } });

  expect((await context.readPlants())[0].location).toBe('Patio');
});
