import fc from 'fast-check';

import { breakParentCycles } from './breakParentCycles';

const arbitraryPlants = fc
  .array(fc.option(fc.nat(9)), { minLength: 10, maxLength: 10 })
  .map((parentIndexes) =>
    parentIndexes.map((parentIndex, index) => ({
      id: String(index),
      parentPlantId: parentIndex?.toString() ?? null,
    })),
  );

function isOwnAncestor(plants, plant): boolean {
  let ancestor = plant;
  return plants.some(() => {
    ancestor = plants[ancestor?.parentPlantId];
    return ancestor === plant;
  });
}

function copyWithoutCycles(plants) {
  const copies = plants.map((plant) => ({ ...plant }));
  breakParentCycles(copies);
  return copies;
}

it('leaves no plant as its own ancestor', () => {
  fc.assert(
    fc.property(arbitraryPlants.map(copyWithoutCycles), (plants) => {
      expect(plants.filter((plant) => isOwnAncestor(plants, plant))).toEqual([]);
    }),
  );
});

it('keeps every link that is not part of a cycle', () => {
  fc.assert(
    fc.property(arbitraryPlants, (plants) => {
      const acyclicPlants = plants.filter((plant) => !isOwnAncestor(plants, plant));

      expect(copyWithoutCycles(plants)).toEqual(expect.arrayContaining(acyclicPlants));
    }),
  );
});
