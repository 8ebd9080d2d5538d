import fc from 'fast-check';
import { calendarDateArbitrary } from '../../../../test/fixtures/arbitraries';
import { getDateInTimeZone, getInstantInTimeZone } from './timeZone';

it.each([
  ['Pacific/Auckland', '2028-02-28T10:59:59Z', '2028-02-28'],
  ['Pacific/Auckland', '2028-02-28T11:00:00Z', '2028-02-29'],
  ['America/Los_Angeles', '2028-03-01T07:59:59Z', '2028-02-29'],
  ['America/Los_Angeles', '2028-03-01T08:00:00Z', '2028-03-01'],
])('in %s, the date at %s is %s', (timeZone, instant, expectedDate) => {
  expect(getDateInTimeZone(new Date(instant), timeZone)).toBe(expectedDate);
});

it.each([
  ['the day DST starts', 'America/Los_Angeles', '2027-03-14', 8, '2027-03-14T15:30'],
  ['the day DST ends', 'Pacific/Auckland', '2027-04-04', 8, '2027-04-03T20:30'],
  ['a skipped time', 'America/Los_Angeles', '2027-03-14', 2, '2027-03-14T10:30'],
  ['a repeated time', 'Pacific/Auckland', '2027-04-04', 2, '2027-04-03T13:30'],
])('resolves %s in %s', (_, timeZone, date, hour, expectedUtcTime) => {
  expect(getInstantInTimeZone(date, { hour, minute: 30 }, timeZone)).toEqual(
    new Date(`${expectedUtcTime}Z`),
  );
});

it('returns an instant on the requested date', () => {
  const timeZones = fc.constantFrom(
    'Pacific/Auckland',
    'America/Los_Angeles',
    'America/Santiago',
    'Asia/Kathmandu',
  );
  const times = fc.record({ hour: fc.nat(23), minute: fc.nat(59) });
  fc.assert(
    fc.property(calendarDateArbitrary, times, timeZones, (date, time, timeZone) => {
      expect(getDateInTimeZone(getInstantInTimeZone(date, time, timeZone), timeZone)).toBe(date);
    }),
  );
});
