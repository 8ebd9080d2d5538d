import { parseTimestampCell } from './parseTimestampCell';

it.each(['2024-11-02T15:04:00.000Z', '2024-11-02T17:04:00+02:00', '2024-11-02 15:04'])(
  'reads the ISO timestamp %s',
  (text) => {
    expect(parseTimestampCell(text, 'dayFirst')).toBe('2024-11-02T15:04:00.000Z');
  },
);

it.each(['2024-11-02', '2.11.2024', '2/11/24, 3:04 PM'])(
  'reads %s as midnight UTC of its date',
  (text) => {
    expect(parseTimestampCell(text, 'dayFirst')).toBe('2024-11-02T00:00:00.000Z');
  },
);

it.each(['', '2024-02-30T10:00:00.000Z', '2024-11-02 25:00'])('returns null for %j', (text) => {
  expect(parseTimestampCell(text, 'dayFirst')).toBeNull();
});
