import fc from 'fast-check';
import {
  calendarDateArbitrary,
  seasonConfigArbitrary,
} from '../../../../test/fixtures/arbitraries';
import { addCalendarDays } from '../calendar/calendarDate';
import {
  areSeasonStartMonthsValid,
  getInitialCustomMonths,
  getSeasonOfDate,
  listNextSeasonStarts,
} from './seasons';

it.each([
  ['2028-02-29', 'winter', 'summer'],
  ['2027-03-01', 'spring', 'autumn'],
  ['2027-08-31', 'summer', 'winter'],
  ['2027-11-30', 'autumn', 'spring'],
  ['2027-12-01', 'winter', 'summer'],
])('%s is %s in the north and %s in the south', (date, northernSeason, southernSeason) => {
  expect(['north', 'south'].map((seasonMode) => getSeasonOfDate(date, { seasonMode }))).toEqual([
    northernSeason,
    southernSeason,
  ]);
});

it.each([
  [[11, 2, 3, 7], true],
  [[3, 3, 9, 12], false],
  [[3, 9, 6, 12], false],
  [[3, 6, 9, 13], false],
])('the validity of start months %j is %s', ([spring, summer, autumn, winter], expected) => {
  expect(areSeasonStartMonthsValid({ spring, summer, autumn, winter })).toBe(expected);
});

it('lists season starts that are the first day of their season', () => {
  fc.assert(
    fc.property(calendarDateArbitrary, seasonConfigArbitrary, (today, config) => {
      const seasonStarts = listNextSeasonStarts(today, config);

      expect(seasonStarts).toHaveLength(4);
      for (const { season, date } of seasonStarts) {
        expect(getSeasonOfDate(date, config)).toBe(season);
        expect(getSeasonOfDate(addCalendarDays(date, -1), config)).not.toBe(season);
      }
    }),
  );
});

it('keeps custom months that the user set before choosing a hemisphere', () => {
  const customSeasonStartMonths = { spring: 4, summer: 6, autumn: 9, winter: 11 };

  expect(getInitialCustomMonths({ seasonMode: 'north', customSeasonStartMonths })).toEqual(
    customSeasonStartMonths,
  );
});
