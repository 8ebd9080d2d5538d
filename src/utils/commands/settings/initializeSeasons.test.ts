import { createWateredPlant } from '../../../../test/fixtures/createWateredPlant';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { selectSettings } from '../../database/queries/settingsQueries';
import { deletePlant } from '../plants/deletePlant';
import { initializeSeasons } from './initializeSeasons';

async function readSeasonMode({ database }) {
  return (await database.runRead(selectSettings)).seasonMode;
}

it.each([
  ['AU', 'south'],
  ['ZA', 'south'],
  ['BR', 'south'],
  ['MX', 'north'],
  [null, 'north'],
])('starts a new collection in region %s with the mode %s', async (regionCode, expectedMode) => {
  const context = await createTestContext();

  await initializeSeasons(context, regionCode);

  expect(await readSeasonMode(context)).toBe(expectedMode);
});

it('keeps the stored hemisphere after the region changes', async () => {
  const context = await createTestContext();
  await initializeSeasons(context, 'GB');

  await initializeSeasons(context, 'AU');

  expect(await readSeasonMode(context)).toBe('north');
});

it('keeps a collection with plants and no stored hemisphere northern', async () => {
  const { context } = await createWateredPlant();

  await initializeSeasons(context, 'AU');

  expect(await readSeasonMode(context)).toBe('north');
});

it('keeps an emptied collection with no stored hemisphere northern', async () => {
  const { context, plantIds } = await createWateredPlant();
  await deletePlant(context, plantIds[0]);

  await initializeSeasons(context, 'AU');

  expect(await readSeasonMode(context)).toBe('north');
});
