import fc from 'fast-check';

import { LANGUAGES } from '../../../constants/languages';
import { MAX_PRICE_AMOUNT } from '../../../constants/limits';
import { parsePriceCell } from './parsePriceCell';

it.each([
  ['6.5', 650, null],
  ['6,50', 650, null],
  ['1,250', 125_000, null],
  ['6.5000', 650, null],
  ['£1,250.00', 125_000, 'GBP'],
  ['1.250,00 €', 125_000, 'EUR'],
  ['1 250,00 €', 125_000, 'EUR'],
  ['12,- EUR', 1200, 'EUR'],
  ['Fr. 12.50', 1250, 'CHF'],
  ['$.50', 50, 'USD'],
  ['$12 CAD', 1200, 'CAD'],
  ['R$ 35,90', 3590, 'BRL'],
  ['１２，８００円', 1_280_000, 'JPY'],
  ['15,000원', 1_500_000, 'KRW'],
])('reads %s', (text, priceAmount, currency) => {
  expect(parsePriceCell(text)).toEqual({ priceAmount, currency });
});

it('reads a shared symbol as the preferred currency', () => {
  expect(parsePriceCell('$12', 'AUD')?.currency).toBe('AUD');
});

it.each([
  '',
  '€',
  '-3',
  '(3.00)',
  '5-10',
  '3 for 10',
  '12 cm',
  '0.125',
  '1,2,3',
  '14.03.2024',
  '3 4',
  '5\n10',
  '5\n100',
  '2 3.50',
  '5, 10',
])('returns null for %j', (text) => {
  expect(parsePriceCell(text)).toBeNull();
});

it.each([...LANGUAGES, 'de-CH', 'en-IN'])('reads any amount as %s formats it', (locale) => {
  const format = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' });
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_PRICE_AMOUNT }), (priceAmount) => {
      expect(parsePriceCell(format.format(priceAmount / 100))).toEqual({
        priceAmount,
        currency: 'EUR',
      });
    }),
  );
});
