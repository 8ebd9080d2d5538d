import { createWateredPlant } from '../../../../test/fixtures/createWateredPlant';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { selectPlants } from '../../database/queries/plantQueries';
import { createPlantFields } from '../../domain/plants/plant';
import { DEFAULT_SETTINGS } from '../../domain/settings/settings';
import { addPlants } from '../plants/addPlants';
import { editPlants } from '../plants/editPlants';
import { updateSeasons } from '../settings/updateSeasons';

function createUnwateredPlant(nextWateringDate) {
  return createWateredPlant({ nextWateringDate, nextWateringSource: 'auto' }, []);
}

it('gives a new plant with intervals a first date and no log', async () => {
  const context = await createTestContext();
  const fields = { ...createPlantFields('Agave', 'EUR'), intervalSummer: 7 };

  await addPlants(context, { fields, lastWateringDate: null });

  expect(await context.database.runRead(selectPlants)).toMatchObject([
    { nextWateringDate: '2027-07-17', lastWateringDate: null },
  ]);
});

it.each([
  ['gives a first date when intervals are set', null, { intervalWinter: 30 }, '2027-07-17'],
  ['counts a new current interval from today', '2027-07-11', { intervalSummer: 3 }, '2027-07-13'],
  [
    'keeps the first date when another interval changes',
    '2027-07-11',
    { intervalWinter: 30 },
    '2027-07-11',
  ],
  ['clears the first date with the current interval', '2027-07-11', { intervalSummer: null }, null],
])('%s', async (_, storedDate, edit, expectedDate) => {
  const { context, plantIds, readPlant } = await createUnwateredPlant(storedDate);

  await editPlants(context, { plantIds, edit });

  expect((await readPlant()).nextWateringDate).toBe(expectedDate);
});

it('keeps the first date when a change to the seasons leaves today in its season', async () => {
  const { context, readPlant } = await createUnwateredPlant('2027-07-11');

  await updateSeasons(context, { ...DEFAULT_SETTINGS, seasonMode: 'custom' });

  expect((await readPlant()).nextWateringDate).toBe('2027-07-11');
});
