import fc from 'fast-check';

import { LANGUAGES } from '../../../constants/languages';
import { getLocaleDateOrder } from './dateOrder';
import { parseDateCell } from './parseDateCell';

it.each([
  '2024-11-02',
  '2024-11-02T23:30:00-05:00',
  '2024/11/2',
  '20241102',
  '45598',
  '02.11.2024',
  '2. 11. 24',
  '2/11/2024 0:00',
  '02-Nov-24',
  '2nd of November 2024',
  'Nov. 2, 2024',
  '2024 Nov 2',
  '２０２４年１１月２日',
  '2024/11/2(土)',
  '令和6年11月2日',
  'R6.11.2',
  '2024. 11. 2.',
])('reads %s', (text) => {
  expect(parseDateCell(text, 'dayFirst')).toBe('2024-11-02');
});

it.each([
  ['dayFirst', '2005-04-03'],
  ['monthFirst', '2005-03-04'],
  ['yearFirst', '2003-04-05'],
] as const)('reads 03/04/05 %s', (dateOrder, expectedDate) => {
  expect(parseDateCell('03/04/05', dateOrder)).toBe(expectedDate);
});

it('reads a two-digit year from 50 as the 20th century', () => {
  expect(parseDateCell('1.6.98', 'dayFirst')).toBe('1998-06-01');
});

it.each([
  '',
  '17.05.20233',
  '31.02.2024',
  '2019',
  'May 2024',
  '5/2024',
  '3/14',
  'before 2 Nov 2024',
  '17.5.24 10:30 at the fair',
  '17.5.24 (gift)',
  '1.2.3',
  'spring',
])('returns null for %j', (text) => {
  expect(parseDateCell(text, 'dayFirst')).toBeNull();
});

it.each([...LANGUAGES, 'en-GB'])('reads any date in every style of %s', (locale) => {
  const instants = fc.date({ min: new Date('1951'), max: new Date('2049'), noInvalidDate: true });
  const dateStyles = fc.constantFrom(...(['short', 'medium', 'long', 'full'] as const));
  fc.assert(
    fc.property(instants, dateStyles, (instant, dateStyle) => {
      const text = instant.toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });
      expect(parseDateCell(text, getLocaleDateOrder(locale))).toBe(
        instant.toISOString().slice(0, 10),
      );
    }),
  );
});
