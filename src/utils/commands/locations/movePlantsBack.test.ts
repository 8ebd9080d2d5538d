import { createPlantFixture } from '../../../../test/fixtures/recordFixtures';
import { createSeededContext } from '../../../../test/helpers/createSeededContext';
import { editPlants } from '../plants/editPlants';
import { undoChange } from '../undoChange';
import { movePlantsBack } from './movePlantsBack';

async function seedPlant(overrides) {
  const plant = createPlantFixture(overrides);
  const context = await createSeededContext({ plants: [plant] });
  return {
    context,
    editPlant: (edit) => editPlants(context, { plantIds: [plant.id], edit }),
    moveBack: () => movePlantsBack(context, [plant.id]),
    readLocation: async () => (await context.readPlants())[0].location,
  };
}

it.each([
  ['Balcony', 'Attic'],
  ['Balcony', null],
  [null, 'Attic'],
])('reverses a move from %p to %p', async (location, newLocation) => {
  const { editPlant, moveBack, readLocation } = await seedPlant({ location });
  await editPlant({ location: newLocation });

  await moveBack();

  expect(await readLocation()).toBe(location);
});

const MOVED_PLANT_FIELDS = { location: 'Attic', previousLocation: 'Balcony' };

it('repeats the move on a second call', async () => {
  const { moveBack, readLocation } = await seedPlant(MOVED_PLANT_FIELDS);
  await moveBack();

  await moveBack();

  expect(await readLocation()).toBe('Attic');
});

it.each([{ location: 'ATTIC' }, { notes: 'Repotted' }])(
  'keeps the previous location through the edit %j',
  async (edit) => {
    const { editPlant, moveBack, readLocation } = await seedPlant(MOVED_PLANT_FIELDS);
    await editPlant(edit);

    await moveBack();

    expect(await readLocation()).toBe('Balcony');
  },
);

it('keeps the previous location through an undone move', async () => {
  const { context, editPlant, moveBack, readLocation } = await seedPlant(MOVED_PLANT_FIELDS);
  await undoChange(context, await editPlant({ location: 'Patio' }));

  await moveBack();

  expect(await readLocation()).toBe('Balcony');
});

it.each([
  ['noPreviousLocation', { location: 'Attic' }],
  ['inactive', { ...MOVED_PLANT_FIELDS, status: 'dead' }],
])('skips a plant with the reason %s', async (expectedReason, overrides) => {
  const { moveBack } = await seedPlant(overrides);

  const { skippedCounts } = await moveBack();

  expect([...skippedCounts]).toEqual([[expectedReason, 1]]);
});
