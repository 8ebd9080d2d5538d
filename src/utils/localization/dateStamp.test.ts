import { createFormatters } from './formatters';

it.each([
  ['en-GB', '14 Jul 2027'],
  ['pt-BR', '14/07/2027'],
  ['ja', '2027/7/14'],
])('formats a date stamp with its year in %s', (locale, expectedStamp) => {
  expect(createFormatters({ locale }).formatDateStamp('2027-07-14')).toBe(expectedStamp);
});
