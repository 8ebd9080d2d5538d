import { createFormatters } from './formatters';

const { formatDate } = createFormatters(
  { locale: 'en-GB', decimalSeparator: '.', firstWeekday: 1, uses24HourClock: true },
  '2027-01-09',
);

describe('formatDate', () => {
  it.each([
    ['2027-07-10', '10 Jul'],
    ['2026-12-28', '28 Dec'],
  ])('omits the year of %s, which is within half a year of today', (date, expectedText) => {
    expect(formatDate(date, 'dayMonth')).toBe(expectedText);
  });

  it.each([
    ['2027-07-11', '11 Jul 2027'],
    ['2028-01-10', '10 Jan 2028'],
    ['2026-01-09', '9 Jan 2026'],
  ])('adds the year to %s, which is further from today', (date, expectedText) => {
    expect(formatDate(date, 'dayMonth')).toBe(expectedText);
  });

  it.each(['shortWeekdayDayMonth', 'weekdayDayMonth'])('adds the year in style %s', (style) => {
    expect(formatDate('2028-03-01', style)).toMatch(/1 March 2028$/);
  });

  it('never adds the year to a weekday alone', () => {
    expect(formatDate('2028-03-01', 'narrowWeekday')).toBe('W');
  });
});
