import { createPlantFixture } from '../../../../test/fixtures/recordFixtures';
import { createSeededContext } from '../../../../test/helpers/createSeededContext';
import { selectSettings } from '../../database/queries/settingsQueries';
import { undoChange } from '../undoChange';
import { renameLocation } from './renameLocation';

const plants = [
  { location: 'Balcony', previousLocation: 'Attic' },
  { location: 'BALCONY', status: 'dead' },
  { location: 'Attic', previousLocation: 'balcony' },
  { location: 'Patio', previousLocation: 'Balcony' },
  { location: 'Patio', previousLocation: '' },
].map((overrides) => createPlantFixture(overrides));

async function renameBalcony(newName, locationFilter = 'balcony') {
  const context = await createSeededContext({ plants, settings: { locationFilter } });
  const record = await renameLocation(context, { location: 'Balcony', newName });
  const renamedPlants = await context.readPlants();
  return {
    context,
    record,
    locationPairs: renamedPlants.map((plant) => [plant.location, plant.previousLocation]),
    readFilter: async () => (await context.database.runRead(selectSettings)).locationFilter,
  };
}

it('replaces every spelling, as a location and as a previous location', async () => {
  const { locationPairs } = await renameBalcony(' Terrace ');

  expect(locationPairs).toEqual([
    ['Terrace', 'Attic'],
    ['Terrace', null],
    ['Attic', 'Terrace'],
    ['Patio', 'Terrace'],
    ['Patio', ''],
  ]);
});

it('merges under the existing spelling, and discards moves between the two', async () => {
  const { locationPairs } = await renameBalcony('attic');

  expect(locationPairs).toEqual([
    ['Attic', null],
    ['Attic', null],
    ['Attic', null],
    ['Patio', 'Attic'],
    ['Patio', ''],
  ]);
});

it('applies a change of letter case', async () => {
  const { locationPairs } = await renameBalcony('balcony');

  expect(locationPairs[0]).toEqual(['balcony', 'Attic']);
});

it.each([
  ['balcony', 'Terrace'],
  ['Patio', 'Patio'],
  [null, null],
])('updates the location filter %p to %p', async (locationFilter, expectedFilter) => {
  const { readFilter } = await renameBalcony('Terrace', locationFilter);

  expect(await readFilter()).toBe(expectedFilter);
});

it('restores the plants and the filter when a merge is undone', async () => {
  const { context, record, readFilter } = await renameBalcony('Attic');

  await undoChange(context, record);

  expect(await context.readPlants()).toEqual(plants);
  expect(await readFilter()).toBe('Balcony');
});

it('rejects a name without a visible character', async () => {
  await expect(renameBalcony('\u200b')).rejects.toThrow('nameRequired');
});
