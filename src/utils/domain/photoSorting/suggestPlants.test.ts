import { createPlantFixture } from '../../../../test/fixtures/recordFixtures';
import { suggestPlants } from './suggestPlants';

const plants = [...'abcdefg'].map((id) => createPlantFixture({ id }));

function listSuggestions(sources) {
  return Array.from(
    suggestPlants({ fileNameMatches: [], recentPlants: [], sortedPlants: [], ...sources }),
    ([{ id }, reason]) => `${id} ${reason}`,
  );
}

it('lists each plant once, with its first reason', () => {
  const [a, b, c] = plants;

  expect(
    listSuggestions({ fileNameMatches: [c, c], recentPlants: [b, c], sortedPlants: [a, b, c] }),
  ).toEqual(['c fileName', 'b recent', 'a noPhoto']);
});

it('lists the five distinct plants that were used last', () => {
  expect(listSuggestions({ recentPlants: [plants[0], ...plants] }).at(-1)).toBe('e recent');
});

it('does not suggest a dead plant for its lack of a photo', () => {
  expect(listSuggestions({ sortedPlants: [createPlantFixture({ status: 'dead' })] })).toEqual([]);
});

it('lists a living plant before a dead one that the file name also matches', () => {
  const fileNameMatches = [createPlantFixture({ id: 'dead', status: 'dead' }), plants[0]];

  expect(listSuggestions({ fileNameMatches })).toEqual(['a fileName', 'dead fileName']);
});
