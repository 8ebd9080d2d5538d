import fc from 'fast-check';
import { createPair, listCandidates, PAIR_ROLES, replacePairIndex } from './photoPair';

const TIMELINE = ['a', 'b', 'c', 'd', 'e'].map((id) => ({ id }));

const selectionArbitrary = fc.constantFrom(
  ...PAIR_ROLES.flatMap((role) =>
    listCandidates([...TIMELINE.keys()], role).map((index) => ({ role, index })),
  ),
);

function applySelections(selections) {
  return selections.reduce(
    (pair, { role, index }) => replacePairIndex(pair, role, index, TIMELINE.length),
    createPair(TIMELINE),
  );
}

it('keeps the older index below the newer index', () => {
  fc.assert(
    fc.property(fc.array(selectionArbitrary), (selections) => {
      const { older, newer } = applySelections(selections);

      expect(older).toBeLessThan(newer);
    }),
  );
});

it('selects exactly the chosen candidate', () => {
  fc.assert(
    fc.property(fc.array(selectionArbitrary), selectionArbitrary, (selections, lastSelection) => {
      const pair = applySelections([...selections, lastSelection]);

      expect(pair[lastSelection.role]).toBe(lastSelection.index);
    }),
  );
});

it('orders a requested pair by the timeline', () => {
  expect(createPair(TIMELINE, ['d', 'b'])).toEqual({ older: 1, newer: 3 });
});

it('spans the timeline when a requested photo does not exist', () => {
  expect(createPair(TIMELINE, ['b', 'deleted'])).toEqual({ older: 0, newer: 4 });
});
