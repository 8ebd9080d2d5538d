import { createPlantFixture, createPlantFixtures } from '../../../../test/fixtures/recordFixtures';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { getFullName } from './plant';
import { groupPlants } from './plantGroups';
import { rankNames, sortPlants } from './plantSort';

function listSortedNames(plantFields, sortKey, sortAsc) {
  const plants = plantFields.map(createPlantFixture);
  const nameRanks = rankNames(plants.map(getFullName), new Intl.Collator('en'));
  const context = { nameRanks, today: '2027-07-10', seasonConfig: DEFAULT_SETTINGS };
  return sortPlants(plants, { sortKey, sortAsc }, context).map(({ name }) => name);
}

const PRICED_PLANTS = [
  { name: 'No price' },
  { name: 'JPY 500', priceAmount: 50_000, currency: 'JPY' },
  { name: 'EUR 100', priceAmount: 10_000 },
  { name: 'EUR 900', priceAmount: 90_000 },
];

describe('sortPlants', () => {
  it('sorts a resting plant by the date on which watering resumes', () => {
    const plants = [
      { name: 'No schedule' },
      { name: 'October', nextWateringDate: '2027-10-01' },
      { name: 'Resting until September', lastWateringDate: '2027-06-20', intervalAutumn: 7 },
      { name: 'August', nextWateringDate: '2027-08-01' },
    ];

    expect(listSortedNames(plants, 'nextWateringDate', true)).toEqual([
      'August',
      'Resting until September',
      'October',
      'No schedule',
    ]);
  });

  it.each([
    [true, ['EUR 100', 'EUR 900', 'JPY 500', 'No price']],
    [false, ['EUR 900', 'EUR 100', 'JPY 500', 'No price']],
  ])('sorts prices within each currency when sortAsc is %s', (sortAsc, expectedNames) => {
    expect(listSortedNames(PRICED_PLANTS, 'priceAmount', sortAsc)).toEqual(expectedNames);
  });
});

describe('groupPlants', () => {
  const BY_NAME = { sortKey: 'name', sortAsc: true };
  const BY_PRICE = { sortKey: 'priceAmount', sortAsc: true };

  /** Fills the list with aloes up to 50 plants. */
  function createPlants(names: string[]) {
    return [
      ...names.map((name) => createPlantFixture({ name })),
      ...createPlantFixtures(50 - names.length, { name: 'Aloe vera' }),
    ];
  }

  function listGroupKeys(names: string[], sort = BY_NAME) {
    return groupPlants(createPlants(names), sort).map(({ genus, initial }) => genus ?? initial);
  }

  it('returns null for 49 plants', () => {
    expect(groupPlants(createPlants(['Sedum acre']).slice(0, 49), BY_NAME)).toBeNull();
  });

  it('groups by genus wherever the genus is in the name', () => {
    const names = ['× Graptoveria Debbie', 'crassula muscosa', 'Jade (Crassula ovata)'];

    expect(listGroupKeys(names)).toEqual(['Aloe', 'Crassula', 'Graptoveria']);
  });

  it('puts names without a genus after the genera of their initial', () => {
    const names = ['String of pearls', 'Sulcorebutia rauschii', 'Yucca rostrata'];

    expect(listGroupKeys(names)).toEqual(['Aloe', 'Sulcorebutia', 'S', 'Yucca']);
  });

  it('gives voiced and unvoiced kana of both types one initial', () => {
    expect(listGroupKeys(['ガステリア', 'からんこえ'])).toEqual(['Aloe', 'カ']);
  });

  it('keeps names without an initial last in descending order', () => {
    const sort = { ...BY_NAME, sortAsc: false };

    expect(listGroupKeys(['白鯨', 'Sedum acre'], sort)).toEqual(['Sedum', 'Aloe', null]);
  });

  it('groups prices of several currencies', () => {
    const groups = groupPlants(PRICED_PLANTS.map(createPlantFixture), BY_PRICE);

    expect(groups.map(({ currency }) => currency)).toEqual(['EUR', 'JPY', null]);
  });

  it('returns null for prices of one currency', () => {
    expect(groupPlants([{ priceAmount: 100 }, {}].map(createPlantFixture), BY_PRICE)).toBeNull();
  });
});
