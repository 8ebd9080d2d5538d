import { createPlantFixture, createPlantFixtures } from '../../../../test/fixtures/recordFixtures';
import { groupPlantsByLocation, listCoverPlants } from './location';

function listGroupNames(locations) {
  const plants = locations.map((location) => createPlantFixture({ location }));
  const collator = new Intl.Collator('en', { numeric: true });
  return groupPlantsByLocation(plants, collator).map(({ location }) => location);
}

it('groups locations that differ in letter case under the first spelling', () => {
  expect(listGroupNames(['Küche', 'KÜCHE'])).toEqual(['Küche']);
});

it('orders locations by name, with the plants without one last', () => {
  expect(listGroupNames([null, 'Shelf 10', 'attic', 'shelf 9'])).toEqual([
    'attic',
    'shelf 9',
    'Shelf 10',
    null,
  ]);
});

it('prefers plants with a photo as covers', () => {
  const plants = createPlantFixtures(4);
  plants[3].coverFileName = 'cover.jpg';

  expect(listCoverPlants(plants, 2)).toEqual([plants[3], plants[0]]);
});
