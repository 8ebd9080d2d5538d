import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { calendarDateArbitrary } from '../../../../test/fixtures/arbitraries';
import { addCalendarDays, countDaysBetween, isCalendarDate } from './calendarDate';

it.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-7-1', false],
  ['0027-07-01', false],
])('isCalendarDate("%s") is %s', (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});

it('counts the days that addCalendarDays added', () => {
  fc.assert(
    fc.property(calendarDateArbitrary, fc.integer({ min: -999, max: 999 }), (date, dayCount) => {
      expect(countDaysBetween(date, addCalendarDays(date, dayCount))).toBe(dayCount);
    }),
  );
});

// A process reads its time zone once, so these cases run in a child process.
it.each(['Pacific/Auckland', 'America/Los_Angeles'])(
  'steps through both DST changes and 29 February 2028 in %s',
  (timeZone) => {
    const script = `
    const { addCalendarDays, countDaysBetween } = require('./src/utils/domain/calendar/calendarDate');
    const dates = Array.from({ length: 366 }, (_, index) => addCalendarDays('2028-01-01', index));
    JSON.stringify(dates.map((date) => [date, countDaysBetween('2028-01-01', date)]));`;
    const expectedDays = Array.from({ length: 366 }, (_, index) => [
      new Date(Date.UTC(2028, 0, 1 + index)).toISOString().slice(0, 10),
      index,
    ]);

    const output = execFileSync(
      process.execPath,
      ['-r', './scripts/registerLoaders.js', '-p', script],
      { env: { ...process.env, TZ: timeZone } },
    );

    expect(JSON.parse(output)).toEqual(expectedDays);
  },
);
