import { createPlantFixture, createPlantFixtures } from '../../../../test/fixtures/recordFixtures';
import { createTripPlan, WEEKLY_INTERVALS } from '../../../../test/fixtures/tripFixtures';
import { createSitterSheet, isSheetOutdated, isSheetTooLarge } from './tripPlan';

const EARLY_WINTER_TRIP = { departureDate: '2027-11-15', returnDate: '2027-12-30' };

function createWeeklyPlant(fields) {
  return createPlantFixture({ ...WEEKLY_INTERVALS, ...fields });
}

/** Returns the plan of one plant, with dates as `MM-DD`. */
function planPlant(fields, options) {
  const plan = createTripPlan([createWeeklyPlant(fields)], options);
  const listDates = (days) => days.map(({ date }) => date.slice(5));
  return {
    collector: listDates(plan.collectorDays),
    sitter: listDates(plan.sitterDays),
    isDry: plan.dryPlants.length === 1,
  };
}

describe('before the departure', () => {
  it('waters an overdue plant today, and schedules the next watering from today', () => {
    expect(planPlant({ nextWateringDate: '2027-06-20' }, { today: '2027-07-01' })).toMatchObject({
      collector: ['07-01', '07-08'],
      sitter: ['07-15', '07-22'],
    });
  });

  it('moves a watering due two days into the trip to the departure date', () => {
    expect(planPlant({ nextWateringDate: '2027-07-12' })).toMatchObject({
      collector: ['07-10'],
      sitter: ['07-17'],
    });
  });

  it.each([
    ['is due three days into the trip', { nextWateringDate: '2027-07-13', intervalSummer: 30 }],
    [
      'has a date that the user chose',
      { nextWateringDate: '2027-07-11', nextWateringSource: 'manual' },
    ],
    [
      'would be early by over a third of its interval',
      { nextWateringDate: '2027-07-12', intervalSummer: 5 },
    ],
    ['rests on the departure date', { nextWateringDate: '2027-07-11', intervalSummer: null }],
  ])('does not water a plant early that %s', (_, fields) => {
    expect(planPlant(fields).collector).toEqual([]);
  });
});

describe('during the trip', () => {
  it('omits a watering on the return date from the sitter days', () => {
    expect(planPlant({ nextWateringDate: '2027-07-24' })).toEqual({
      collector: [],
      sitter: [],
      isDry: true,
    });
  });

  it('changes the interval with the season', () => {
    const fields = { nextWateringDate: '2027-11-20', intervalWinter: 21 };

    expect(planPlant(fields, EARLY_WINTER_TRIP).sitter).toEqual([
      '11-20',
      '11-27',
      '12-04',
      '12-25',
    ]);
  });

  it('stops after the first watering in a season with no interval', () => {
    const fields = { nextWateringDate: '2027-11-20', intervalWinter: null };

    expect(planPlant(fields, EARLY_WINTER_TRIP).sitter).toEqual(['11-20', '11-27', '12-04']);
  });

  it('stops before a season with no interval when skipsRestingSeason is set', () => {
    const fields = { nextWateringDate: '2027-11-20', intervalWinter: null };
    const trip = { ...EARLY_WINTER_TRIP, skipsRestingSeason: true };

    expect(planPlant(fields, trip).sitter).toEqual(['11-20', '11-27']);
  });

  it('resumes on the first day after a rest', () => {
    const fields = { lastWateringDate: '2027-06-05', intervalSummer: null };

    expect(planPlant(fields, { returnDate: '2027-09-10' }).sitter).toEqual(['09-01', '09-08']);
  });

  it.each([
    ['rests throughout', { lastWateringDate: '2027-06-05', intervalSummer: null }],
    ['is watered only before leaving', { nextWateringDate: '2027-07-10', intervalSummer: 30 }],
  ])('lists a plant as dry that %s', (_, fields) => {
    expect(planPlant(fields).isDry).toBe(true);
  });

  it('omits a dead plant', () => {
    expect(planPlant({ status: 'dead' })).toEqual({ collector: [], sitter: [], isDry: false });
  });
});

describe('with a stored sheet', () => {
  const plants = [createWeeklyPlant({ nextWateringDate: '2027-07-14' })];
  const sheet = createSitterSheet(createTripPlan(plants));

  it('produces the same sheet in the middle of the trip', () => {
    expect(isSheetOutdated(sheet, createTripPlan(plants, { sheet, today: '2027-07-18' }))).toBe(
      false,
    );
  });

  it('keeps the elapsed days when the trip is extended', () => {
    const plan = createTripPlan(plants, { sheet, today: '2027-07-22', returnDate: '2027-07-31' });

    expect(createSitterSheet(plan).days.map(({ date }) => date)).toEqual([
      '2027-07-14',
      '2027-07-21',
      '2027-07-28',
    ]);
  });

  it('drops the elapsed days when the departure is postponed', () => {
    const plan = createTripPlan(plants, { sheet, departureDate: '2027-07-16' });

    expect(createSitterSheet(plan).days.map(({ date }) => date)).toEqual(['2027-07-23']);
  });
});

it.each([
  [1500, '2027-07-20', false],
  [1501, '2027-07-20', true],
  [6000, '2027-08-20', false],
  [6001, '2027-08-20', true],
])(
  'isSheetTooLarge for %i plants due on %s is %s',
  (plantCount, nextWateringDate, expectedResult) => {
    const plants = createPlantFixtures(plantCount, { ...WEEKLY_INTERVALS, nextWateringDate });

    expect(isSheetTooLarge(createTripPlan(plants))).toBe(expectedResult);
  },
);
