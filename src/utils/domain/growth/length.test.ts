import fc from 'fast-check';
import { getLengthUnit, parseLength, serializeLength } from './length';

it.each([
  ['metric', 'US', 'centimeter'],
  ['us', 'DE', 'inch'],
  ['uk', 'GB', 'centimeter'],
  [null, 'US', 'inch'],
  [null, null, 'centimeter'],
])('maps the system %s in the region %s to %s', (measurementSystem, regionCode, expectedUnit) => {
  expect(getLengthUnit({ measurementSystem, regionCode })).toBe(expectedUnit);
});

it.each([
  ['6.5', 'centimeter', 65],
  ['6,5', 'centimeter', 65],
  [' ６．５ ', 'centimeter', 65],
  [',5', 'centimeter', 5],
  ['2.75', 'inch', 69.85],
])('parses %j in the unit %s to %d mm', (text, unit, expectedMillimeters) => {
  expect(parseLength(text, unit)).toBe(expectedMillimeters);
});

it.each(['', '.', '-3', '1e3', '1,250', '6.5.1', '3 in'])('returns null for %j', (text) => {
  expect(parseLength(text, 'centimeter')).toBeNull();
});

it.each(['centimeter', 'inch'])('serializes a length in the unit %s as typed', (lengthUnit) => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 500_000 }), (hundredths) => {
      const text = String(hundredths / 100).replace('.', ',');

      const millimeters = parseLength(text, lengthUnit);

      expect(serializeLength(millimeters, { lengthUnit, decimalSeparator: ',' })).toBe(text);
    }),
  );
});
