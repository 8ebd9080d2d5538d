import fc from 'fast-check';
import { replacePairIndex } from './photoPair';

it('keeps the older index below the newer index', () => {
  const selections = fc.array(fc.tuple(fc.constantFrom('olderIndex', 'newerIndex'), fc.nat(4)));
  fc.assert(
    fc.property(selections, (steps) => {
      const { olderIndex, newerIndex } = steps.reduce(
        (pair, [indexKey, index]) => replacePairIndex(pair, indexKey, index, 5),
        { olderIndex: 0, newerIndex: 4 },
      );

      expect(olderIndex).toBeLessThan(newerIndex);
    }),
  );
});
