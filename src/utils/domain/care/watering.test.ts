import fc from 'fast-check';
import {
  calendarDateArbitrary,
  intervalsArbitrary,
  seasonConfigArbitrary,
} from '../../../../test/fixtures/arbitraries';
import { createPlantFixture } from '../../../../test/fixtures/recordFixtures';
import { addCalendarDays, countDaysBetween } from '../calendar/calendarDate';
import { DEFAULT_SETTINGS } from '../settings/settings';
import {
  calculateAutoSchedule,
  calculateNextWateringDate,
  filterDuePlants,
  getPlannedWateringDate,
  isReadyToResume,
} from './watering';

const intervals = {
  intervalSpring: 14,
  intervalSummer: 7,
  intervalAutumn: 21,
  intervalWinter: null,
};

it('uses the interval of the season of the last watering', () => {
  expect(calculateNextWateringDate('2027-05-31', intervals, DEFAULT_SETTINGS)).toBe('2027-06-14');
});

it('returns null when the season interval is null', () => {
  expect(calculateNextWateringDate('2027-12-01', intervals, DEFAULT_SETTINGS)).toBeNull();
});

it('lists plants due today or earlier, the most overdue first', () => {
  const plants = ['2027-07-10', '2027-07-11', null, '2027-07-01'].map((nextWateringDate) =>
    createPlantFixture({ nextWateringDate }),
  );

  expect(filterDuePlants(plants, '2027-07-10')).toEqual([plants[3], plants[0]]);
});

it.each([
  ['2028-02-29', false],
  ['2028-03-01', true],
])('readiness to resume after a winter watering on %s is %s', (today, expected) => {
  const plant = createPlantFixture({ ...intervals, lastWateringDate: '2027-12-05' });

  expect(isReadyToResume(plant, today, DEFAULT_SETTINGS)).toBe(expected);
});

it.each([
  ['2027-07-10', true],
  ['2027-12-10', false],
])('readiness to resume with neither a date nor a watering on %s is %s', (today, expected) => {
  expect(isReadyToResume(createPlantFixture(intervals), today, DEFAULT_SETTINGS)).toBe(expected);
});

it('resumes an imported plant without a date after its interval', () => {
  const plant = createPlantFixture({ ...intervals, lastWateringDate: '2027-07-01' });

  expect(getPlannedWateringDate(plant, '2027-07-02', DEFAULT_SETTINGS)).toBe('2027-07-08');
});

it('plans a later watering for every watered plant that has any interval', () => {
  fc.assert(
    fc.property(
      calendarDateArbitrary,
      fc.nat(800),
      intervalsArbitrary,
      seasonConfigArbitrary,
      (lastWateringDate, elapsedDayCount, plantIntervals, config) => {
        fc.pre(Object.values(plantIntervals).some(Boolean));
        const plant = createPlantFixture({
          ...plantIntervals,
          ...calculateAutoSchedule(lastWateringDate, plantIntervals, config),
          lastWateringDate,
        });

        const plannedDate = getPlannedWateringDate(
          plant,
          addCalendarDays(lastWateringDate, elapsedDayCount),
          config,
        );

        expect(countDaysBetween(lastWateringDate, plannedDate)).toBeGreaterThan(0);
      },
    ),
  );
});
