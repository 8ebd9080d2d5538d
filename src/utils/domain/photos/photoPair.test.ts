import fc from 'fast-check';
import { replacePairIndex } from './photoPair';

it('keeps the older index below the newer index', () => {
  const selections = fc.array(fc.tuple(fc.constantFrom('older', 'newer'), fc.nat(4)));
  fc.assert(
    fc.property(selections, (steps) => {
      const { older, newer } = steps.reduce(
        (pair, [side, index]) => replacePairIndex(pair, side, index, 5),
        { older: 0, newer: 4 },
      );

      expect(older).toBeLessThan(newer);
    }),
  );
});
