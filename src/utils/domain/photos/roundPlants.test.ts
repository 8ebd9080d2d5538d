import { createPlantFixture } from '../../../../test/fixtures/recordFixtures';
import { groupPlantsByLocation } from '../locations/location';
import { listRoundScopes, sortPlantsForRound } from './roundPlants';

const collator = new Intl.Collator('en', { numeric: true });

it('sorts by location, name and accession number, with numbers by value', () => {
  const expectedPlants = [
    { location: 'Shelf 2', name: 'Aloe' },
    { location: 'shelf 2', name: 'Lithops', accessionNumber: '9' },
    { location: 'Shelf 2', name: 'Lithops', accessionNumber: '10' },
    { location: 'Shelf 10', name: 'Agave' },
    { location: null, name: 'Aeonium' },
  ].map(createPlantFixture);

  expect(sortPlantsForRound(expectedPlants.toReversed(), collator)).toEqual(expectedPlants);
});

describe('listRoundScopes', () => {
  /** Each row is a plant's location and the date of its last photo. Its index is the plant's id. */
  function listScopes(rows) {
    const plants = rows.map(([location], index) =>
      createPlantFixture({ id: `${index}`, location }),
    );
    const dates = new Map(rows.flatMap(([, date], index) => (date ? [[`${index}`, date]] : [])));
    return listRoundScopes(groupPlantsByLocation(plants, collator), dates, '2027-07-10').map(
      (scope) => [scope.location ?? scope.kind, scope.plants.map(({ id }) => id).join()],
    );
  }

  it('counts a photo as outdated after 90 days', () => {
    const rows = [
      [null, '2027-04-11'],
      [null, '2027-04-10'],
      [null, null],
    ];

    expect(listScopes(rows)).toEqual([
      ['all', '0,1,2'],
      ['outdated', '1,2'],
      ['withoutPhoto', '2'],
    ]);
  });

  it('omits the scopes that repeat all plants', () => {
    expect(listScopes([['Patio', null]])).toEqual([['all', '0']]);
  });

  it('lists each of several locations', () => {
    const rows = [
      ['Patio', '2027-07-01'],
      ['Balcony', '2027-07-01'],
    ];

    expect(listScopes(rows)).toEqual([
      ['all', '1,0'],
      ['Balcony', '1'],
      ['Patio', '0'],
    ]);
  });

  it('returns no scope without plants', () => {
    expect(listScopes([])).toEqual([]);
  });
});
