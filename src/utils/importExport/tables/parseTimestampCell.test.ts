import { parseTimestampCell } from './parseTimestampCell';

it.each([
  '2024-11-02T15:04:00.000Z',
  '2024-11-02T17:04:00+02:00',
  '2024-11-02 15:04',
  '02.11.2024 15:04:00',
  '2/11/24, 3:04 PM',
  '2024. 11. 2. 오후 3:04',
])('reads %s', (text) => {
  expect(parseTimestampCell(text, 'dayFirst')).toBe('2024-11-02T15:04:00.000Z');
});

it('reads a date without a time as midnight UTC', () => {
  expect(parseTimestampCell('2.11.2024', 'dayFirst')).toBe('2024-11-02T00:00:00.000Z');
});

it.each(['', '2024-02-30T10:00:00.000Z', '2024-11-02 25:00'])('returns null for %j', (text) => {
  expect(parseTimestampCell(text, 'dayFirst')).toBeNull();
});
