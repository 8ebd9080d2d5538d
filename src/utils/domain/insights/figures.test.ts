import fc from 'fast-check';
import { createPlantFixture } from '../../../../test/fixtures/recordFixtures';
import { listFigurePlants } from './figures';
import { calculateSizeHistory, listYearEndSizes } from './ownedPlants';
import { createPeriod } from './period';
import { calculateTotals, countLossesByCause, countOwnedByGenus, listYears } from './summary';

const TODAY = '2027-07-10';
const YEARS = [2024, 2025, 2026, 2027];
const ALL_TIME = createPeriod(null, TODAY);

/** The plant was entered or imported in 2026. */
function createPlant(fields) {
  return createPlantFixture({ createdAt: '2026-06-15T12:00:00.000Z', ...fields });
}

function listPlants(plants, figure, year, activities = new Map()) {
  const context = { period: createPeriod(year, TODAY), activities, collator: new Intl.Collator() };
  return listFigurePlants(plants, figure, context);
}

function listCountedYears(figure, fields) {
  return YEARS.filter((year) => listPlants([createPlant(fields)], figure, year).length > 0);
}

it.each([
  [{ purchaseDate: '2024-12-31' }, [2024]],
  [{ purchaseDate: '2025-01-01' }, [2025]],
  [{}, [2026]],
  [{ status: 'dead', statusChangedDate: '2027-01-01' }, [2026]],
  [{ status: 'dead', statusChangedDate: '2025-05-01' }, []],
  [{ status: 'dead' }, []],
])('counts a plant with %j as added in %j', (fields, expectedYears) => {
  expect(listCountedYears({ kind: 'added' }, fields)).toEqual(expectedYears);
});

it.each([
  [{ purchaseDate: '2025-12-31' }, [2025, 2026, 2027]],
  [{}, [2026, 2027]],
  [{ purchaseDate: '2028-01-01' }, [2027]],
  [{ purchaseDate: '2024-05-01', status: 'sold', statusChangedDate: '2025-12-31' }, [2024]],
  [{ purchaseDate: '2024-05-01', status: 'sold', statusChangedDate: '2026-01-01' }, [2024, 2025]],
  [{ purchaseDate: '2024-05-01', status: 'dead' }, []],
])('counts a plant with %j as owned in %j', (fields, expectedYears) => {
  expect(listCountedYears({ kind: 'owned' }, fields)).toEqual(expectedYears);
});

describe.each([
  [{ kind: 'added' }, { status: 'dead' }],
  [{ kind: 'lost' }, { status: 'dead' }],
  [{ kind: 'passedOn' }, { status: 'given_away' }],
  [{ kind: 'spending', currency: 'EUR' }, { priceAmount: 500 }],
  [
    { kind: 'income', currency: 'CHF' },
    { status: 'sold', salePriceAmount: 500, saleCurrency: 'CHF' },
  ],
])('%j of the undated plant %j', (figure, fields) => {
  it('is in no year', () => {
    expect(listCountedYears(figure, fields)).toEqual([]);
  });

  it('is in all time', () => {
    expect(listPlants([createPlant(fields)], figure, null)).toHaveLength(1);
  });
});

it.each([
  ['undatedSpending', { priceAmount: 500 }, [2026]],
  ['undatedSpending', { priceAmount: 500, purchaseDate: '2025-05-01' }, []],
  ['unpriced', { purchaseDate: '2025-05-01' }, [2025]],
  ['unpriced', { priceAmount: 0 }, []],
  ['unpricedSales', { status: 'sold', statusChangedDate: '2027-05-01' }, [2027]],
  ['unpricedSales', { status: 'given_away', statusChangedDate: '2027-05-01' }, []],
])('lists as %s a plant with %j in %j', (kind, fields, expectedYears) => {
  expect(listCountedYears({ kind, currency: 'EUR' }, fields)).toEqual(expectedYears);
});

describe('a collection whose plants all have dates', () => {
  const dateArbitrary = fc
    .date({ min: new Date('2024-01-01'), max: new Date(TODAY), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));
  const plantsArbitrary = fc.array(
    fc
      .tuple(fc.constantFrom('growing', 'dead', 'sold', 'given_away'), dateArbitrary, dateArbitrary)
      .map(([status, ...dates]) => {
        const [purchaseDate, statusChangedDate] = dates.sort();
        return createPlant({ status, purchaseDate, statusChangedDate });
      }),
  );

  it('changes from year to year by the plants added, lost and passed on', () => {
    fc.assert(
      fc.property(plantsArbitrary, fc.constantFrom(...YEARS), (plants, year) => {
        const countPlants = (kind, countedYear = year) =>
          listPlants(plants, { kind }, countedYear).length;

        expect(countPlants('owned') - countPlants('owned', year - 1)).toBe(
          countPlants('added') - countPlants('lost') - countPlants('passedOn'),
        );
      }),
    );
  });

  it('lists as many plants as the chart counts at the end of a year', () => {
    fc.assert(
      fc.property(plantsArbitrary, fc.constantFrom(...YEARS), (plants, year) => {
        const sizesByYear = new Map(listYearEndSizes(calculateSizeHistory(plants, TODAY)));

        expect(listPlants(plants, { kind: 'owned' }, year)).toHaveLength(
          sizesByYear.get(year) ?? 0,
        );
      }),
    );
  });
});

it('counts genera regardless of case, with the unknown ones last', () => {
  const names = [
    'E. lola',
    'String of pearls',
    'Jade',
    'Aloe vera',
    'Agave parryi',
    'agave titanota',
  ];

  expect(
    countOwnedByGenus(
      names.map((name) => createPlant({ name })),
      ALL_TIME,
    ),
  ).toEqual([
    { name: 'Agave', plantCount: 2 },
    { name: 'Aloe', plantCount: 1 },
    { name: null, plantCount: 3 },
  ]);
});

it('counts causes regardless of case and spacing, also outside ASCII', () => {
  const causes = [null, 'Frost', 'Zu  viel Nässe', 'ZU VIEL NÄSSE'];
  const plants = causes.map((statusReason) => createPlant({ status: 'dead', statusReason }));

  expect(countLossesByCause(plants, ALL_TIME)).toEqual([
    { name: 'Zu  viel Nässe', plantCount: 2 },
    { name: 'Frost', plantCount: 1 },
    { name: null, plantCount: 1 },
  ]);
});

it('totals income by the currency of the sale', () => {
  const sales = [
    [100, 'CHF'],
    [250, 'CHF'],
    [700, 'EUR'],
    [0, 'USD'],
  ];
  const plants = sales.map(([salePriceAmount, saleCurrency]) =>
    createPlant({ status: 'sold', salePriceAmount, saleCurrency }),
  );

  expect(calculateTotals(plants, 'income', ALL_TIME)).toMatchObject([
    { currency: 'CHF', amount: 350, plantCount: 2 },
    { currency: 'EUR', amount: 700, plantCount: 1 },
  ]);
});

it('offers this year and the earlier ones that have a record', () => {
  const plant = createPlant({
    purchaseDate: '1999-05-01',
    status: 'dead',
    statusChangedDate: '2021-05-01',
  });

  expect(listYears([plant], [2010, 2031], TODAY)).toEqual([2027, 2021, 2010, 1999]);
});

it('ranks inactivity by the last activity, or else by the added date', () => {
  const plants = [
    createPlant({ id: 'repotted', purchaseDate: '2020-01-01' }),
    createPlant({ id: 'neverRepotted', purchaseDate: '2025-01-01' }),
    createPlant({ id: 'addedToday', purchaseDate: TODAY }),
    createPlant({ id: 'sold', purchaseDate: '2019-01-01', status: 'sold' }),
  ];
  const activities = new Map([['repotted', { count: 1, lastDate: '2026-01-01' }]]);

  const rankedPlants = listPlants(plants, { kind: 'inactivity' }, 2027, activities);

  expect(rankedPlants.map(({ id }) => id)).toEqual(['neverRepotted', 'repotted']);
});
