import { findIntervalUnit, parseIntervalCell } from './parseIntervalCell';

it.each([
  ['10', 10],
  ['10,00', 10],
  ['10 days', 10],
  ['10d', 10],
  ['Every 2 weeks', 14],
  ['monthly', 30],
  ['alle 10 Tage', 10],
  ['tous les 10 jours', 10],
  ['10日ごと', 10],
  ['10일마다', 10],
  ['每10天', 10],
])('reads %s', (text, expectedDayCount) => {
  expect(parseIntervalCell(text)).toBe(expectedDayCount);
});

it.each(['', '7-10', '-7', '1.5', 'rarely', '2x', 'twice a week', '2 weekly', '3月'])(
  'returns null for %j',
  (text) => {
    expect(parseIntervalCell(text)).toBeNull();
  },
);

it('reads a bare number in the unit of its header', () => {
  expect(parseIntervalCell('2', findIntervalUnit('Water every (weeks)'))).toBe(14);
});
