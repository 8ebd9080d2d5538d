import { parseBooleanCell } from './parseBooleanCell';

it.each([
  ['TRUE', true],
  ['WAHR', true],
  [' sí ', true],
  ['1', true],
  ['false', false],
  ['FAUX', false],
  ['', null],
  ['maybe', null],
])('reads %j as %s', (text, expectedValue) => {
  expect(parseBooleanCell(text)).toBe(expectedValue);
});
