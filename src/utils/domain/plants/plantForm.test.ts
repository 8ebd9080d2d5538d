import fc from 'fast-check';
import { intervalsArbitrary } from '../../../../test/fixtures/arbitraries';
import { MAX_PRICE_AMOUNT } from '../../../constants/limits';
import { createPlantFields } from './plant';
import { createPlantFormSchema, toPlantFormValues } from './plantForm';

const schema = createPlantFormSchema('2027-07-10');
const fields = createPlantFields('Agave', 'EUR');

function parseForm(values) {
  return schema.safeParse({ ...toPlantFormValues(fields, '.'), ...values });
}

it.each([
  ['6.50', 650],
  ['6,5', 650],
  ['６．５０', 650],
  ['0', 0],
  ['.99', 99],
  ['19.99', 1999],
  [' ', null],
])('reads the price "%s" as %s', (priceAmount, expected) => {
  expect(parseForm({ priceAmount }).data.priceAmount).toBe(expected);
});

it.each([
  [{ priceAmount: '-1' }, 'invalidPrice'],
  [{ priceAmount: '1,250' }, 'invalidPrice'],
  [{ priceAmount: '1e3' }, 'invalidPrice'],
  [{ priceAmount: '9999999999' }, 'priceTooHigh'],
  [{ intervalWinter: '0' }, 'invalidInterval'],
  [{ intervalWinter: '1.5' }, 'invalidInterval'],
  [{ name: '🌵'.repeat(81) }, 'nameTooLong'],
  [{ currency: '€' }, 'invalidCurrency'],
  [{ lastWateringDate: '2027-07-11' }, 'futureDate'],
])('rejects case %# with its message key', (values, expectedMessage) => {
  expect(parseForm(values).error.issues[0].message).toBe(expectedMessage);
});

it('counts the name length in code points after trimming', () => {
  expect(parseForm({ name: ` ${'🌵'.repeat(80)} ` }).success).toBe(true);
});

it('round-trips prices and intervals through the form', () => {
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
