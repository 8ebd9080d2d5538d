import fc from 'fast-check';
import { intervalsArbitrary } from '../../../../test/fixtures/arbitraries';
import { CURRENCY_CODES } from '../../../constants/currencies';
import { LANGUAGES } from '../../../constants/languages';
import { MAX_PRICE_AMOUNT } from '../../../constants/limits';
import { createFormatters } from '../../localization/formatters';
import { createPlantFields } from './plant';
import { toPlantFormValues } from './plantForm';
import { createBulkEditSchema, createPlantFormSchema } from './plantFormSchema';

const fields = createPlantFields('Agave', 'EUR');

function createSchema({ locale = 'en', plant } = {}) {
  const { formatPrice } = createFormatters({ locale });
  const initialCurrency = plant?.currency ?? 'EUR';
  return createPlantFormSchema({ plant, today: '2027-07-10', initialCurrency, formatPrice });
}

function parseForm(values, schema = createSchema()) {
  return schema.safeParse({ ...toPlantFormValues(fields, '.'), ...values });
}

describe('the price', () => {
  it.each([
    ['en', '6.50', 650],
    ['en', '6,5', 650],
    ['en', '６．５０', 650],
    ['en', '0', 0],
    ['en', '.99', 99],
    ['en', '19.99', 1999],
    ['en', ' ', null],
    ['en', '1,200', 120_000],
    ['en', '1.234,50', 123_450],
    ['de', '1.200', 120_000],
    ['de', '1,234.50', 123_450],
    ['fr', '1 200', 120_000],
  ])('in locale %s parses "%s" as %s', (locale, priceAmount, expected) => {
    expect(parseForm({ priceAmount }, createSchema({ locale })).data.priceAmount).toBe(expected);
  });

  it.each([
    ['en', '-1'],
    ['en', '1e3'],
    ['en', '6.505'],
    ['de', '6,505'],
    ['fr', '6.505'],
    ['en', '1,200,50'],
    ['en', '1,2000'],
    ['en', '0,500'],
    ['en', '$5'],
    ['fr', '6€50'],
  ])('in locale %s rejects "%s" as an amount in EUR', (locale, priceAmount) => {
    const { error } = parseForm({ priceAmount }, createSchema({ locale }));

    expect(error.issues[0].message).toBe('invalidPrice');
  });

  it.each([...LANGUAGES, 'de-AT', 'de-CH', 'en-IN', 'en-ZA', 'es-MX', 'fr-CH', 'pt-PT'])(
    'parses every price formatted for locale %s, with or without its symbol',
    (locale) => {
      const { formatPrice } = createFormatters({ locale });
      const schema = createSchema({ locale });
      const amountArbitrary = fc.oneof(
        fc.nat(MAX_PRICE_AMOUNT),
        fc.nat(999_999),
        fc.nat(99_999).map((unitCount) => unitCount * 100),
      );
      const currencyArbitrary = fc.oneof(fc.constant('JPY'), fc.constantFrom(...CURRENCY_CODES));

      fc.assert(
        fc.property(
          amountArbitrary,
          currencyArbitrary,
          fc.boolean(),
          (amount, currency, hasSymbol) => {
            const text = formatPrice(amount, currency);
            const priceAmount = hasSymbol ? text : text.replace(/^\D+|\D+$/g, '');

            expect(parseForm({ priceAmount, currency }, schema).data?.priceAmount).toBe(amount);
          },
        ),
      );
    },
  );
});

it.each([
  [{ priceAmount: '9999999999' }, 'priceTooHigh'],
  [{ intervalWinter: '0' }, 'invalidInterval'],
  [{ intervalWinter: '1.5' }, 'invalidInterval'],
  [{ currency: '€' }, 'invalidCurrency'],
  [{ currency: 'yen' }, 'invalidCurrency'],
  [{ lastWateringDate: '2027-07-11' }, 'futureDate'],
])('rejects %j with the message key %s', (values, expectedMessage) => {
  expect(parseForm(values).error.issues[0].message).toBe(expectedMessage);
});

describe.each([
  ['a name of 81 code points', { name: '🌵'.repeat(81) }, 'nameTooLong'],
  ['a name of zero-width characters', { name: '\u200b\u2060\u00ad' }, 'nameRequired'],
  ['a name of blank glyphs', { name: '\u3164\u2800' }, 'nameRequired'],
  ['an unknown currency', { currency: 'YEN' }, 'invalidCurrency'],
  ['a future purchase date', { purchaseDate: '2027-07-11' }, 'futureDate'],
  ['a future death', { status: 'dead', statusChangedDate: '2027-07-11' }, 'futureDate'],
  [
    'a death before the purchase',
    { status: 'dead', purchaseDate: '2027-05-02', statusChangedDate: '2027-05-01' },
    'beforePurchase',
  ],
])('%s', (_, values, expectedMessage) => {
  it('is rejected as new input', () => {
    expect(parseForm(values).error.issues[0].message).toBe(expectedMessage);
  });

  it('is accepted as the stored value of the edited plant', () => {
    const schema = createSchema({ plant: { ...fields, ...values } });

    expect(parseForm({ ...values, notes: 'Edited' }, schema).data).toMatchObject(values);
  });
});

it('accepts the death of a plant that is stored with a future purchase date', () => {
  const purchaseDate = '2030-01-01';
  const schema = createSchema({ plant: { ...fields, purchaseDate } });
  const values = { purchaseDate, status: 'dead', statusChangedDate: '2027-07-10' };

  expect(parseForm(values, schema).success).toBe(true);
});

it.each([
  ['2027-05-01', 'beforePurchase'],
  ['2027-05-02', undefined],
])('checks a bulk death on %s against each purchase date', (statusChangedDate, expectedMessage) => {
  const schema = createBulkEditSchema([fields, { ...fields, purchaseDate: '2027-05-02' }], {
    today: '2027-07-10',
  });

  const { error } = schema.safeParse({ status: 'dead', statusChangedDate });

  expect(error?.issues[0].message).toBe(expectedMessage);
});

it('counts the name length in code points after trimming', () => {
  expect(parseForm({ name: ` ${'🌵'.repeat(80)} ` }).success).toBe(true);
});

it('round-trips prices and intervals through the form', () => {
  const schema = createSchema();

  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_PRICE_AMOUNT }),
      intervalsArbitrary,
      fc.constantFrom('.', ','),
      (priceAmount, intervals, decimalSeparator) => {
        const expectedFields = { ...fields, ...intervals, priceAmount };

        expect(schema.parse(toPlantFormValues(expectedFields, decimalSeparator))).toMatchObject(
          expectedFields,
        );
      },
    ),
  );
});
