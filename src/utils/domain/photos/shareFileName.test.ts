import fc from 'fast-check';
import { createShareFileName } from './shareFileName';

it.each([
  ["Echeveria 'Perle von Nürnberg'", 'echeveria-perle-von-nurnberg_2027-07-03.jpg'],
  ['../Aloe/vera #2 100%?', 'aloe-vera-2-100_2027-07-03.jpg'],
  ['桃太郎', '2027-07-03.jpg'],
])('converts %s to %s', (plantName, expectedFileName) => {
  expect(createShareFileName(plantName, ['2027-07-03'])).toBe(expectedFileName);
});

it('returns a short name of safe characters for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 400, size: 'max' }), (plantName) => {
      expect(createShareFileName(plantName, ['2027-07-03'])).toMatch(/^[a-z\d][\w-]{9,70}\.jpg$/);
    }),
  );
});
