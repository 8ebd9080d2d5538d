import { addCalendarMonths, listWeeksOfMonth } from './calendarMonth';

it.each([
  [0, '2027-06-27'],
  [1, '2027-06-28'],
  [6, '2027-06-26'],
])('starts the grid of July 2027 on weekday %i', (firstWeekday, expectedDate) => {
  expect(listWeeksOfMonth('2027-07', firstWeekday)[0][0]).toBe(expectedDate);
});

it.each([
  ['2027-02', '2027-02-28'],
  ['2027-05', '2027-06-06'],
])('ends the Monday-first grid of %s on %s', (month, expectedDate) => {
  expect(listWeeksOfMonth(month, 1).at(-1).at(-1)).toBe(expectedDate);
});

it('adds months across the end of a year', () => {
  expect(addCalendarMonths('2027-01', -2)).toBe('2026-11');
});
