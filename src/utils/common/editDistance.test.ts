import fc from 'fast-check';

import { isWithinEditDistance } from './editDistance';

describe('isWithinEditDistance', () => {
  it.each([
    ['asterias', 'asterais', 1],
    ['asterias', 'sterias', 1],
    ['asterias', 'asteriaz', 1],
    ['asterias', 'satheria', 3],
    ['', 'ab', 2],
  ])('for "%s" and "%s" requires a maxDistance of %i', (first, second, distance) => {
    expect(isWithinEditDistance(first, second, distance)).toBe(true);
    expect(isWithinEditDistance(first, second, distance - 1)).toBe(false);
  });

  it('is symmetric', () => {
    const word = fc.string({ unit: fc.constantFrom('a', 'b', 'c'), maxLength: 6 });
    fc.assert(
      fc.property(word, word, (first, second) => {
        expect(isWithinEditDistance(first, second, 2)).toBe(isWithinEditDistance(second, first, 2));
      }),
    );
  });
});
