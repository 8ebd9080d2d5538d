import { createPlantFixture } from '../../../../test/fixtures/recordFixtures';
import { determineOwnership } from './ownership';
import { createPlantHistory } from './plantHistory';
import { createPlantSearch, createSearchIndex } from './plantSearch';

/** Searches one "Aloe vera" with a log for each of `texts`. */
function searchLogs(texts: string[], query: string) {
  const plant = createPlantFixture({ name: 'Aloe vera', location: 'Balcony' });
  const history = createPlantHistory(
    texts.map((text) => ({ source: 'other', date: '2027-07-01', text })),
  );
  const results = createPlantSearch(createSearchIndex([plant]), [history.searchText])(query);
  const { ownershipStatus, matchesByGroup } = determineOwnership(
    results.map(({ matchType }) => ({ plant, matchType })),
  );
  return { ownershipStatus, isListed: matchesByGroup.otherFields.length > 0 };
}

it.each([
  ['Mealybugs, alcohol swab', 'mealybug'],
  ['WOLLLÄUSE', 'wolllause'],
  ['カイガラムシを駆除', 'かいがらむし'],
  ['Rot\nat the root', 'root rot'],
  ['Mealybugs', 'balcony mealybugs'],
])('finds the note %j for "%s" as a detail', (text, query) => {
  expect(searchLogs(['Rainwater', text], query)).toEqual({
    ownershipStatus: 'detail',
    isListed: true,
  });
});

it.each([
  ['Crossed with Aloe ferox', 'Aloe ferox'],
  ['Crossed with A. ferox', 'A. ferox'],
  ['Sold as ferox', 'Aloe ferox'],
  ['Moved next to the Lithops', 'lithops'],
])('does not take the note %j for ownership of "%s"', (text, query) => {
  expect(searchLogs([text], query)).toEqual({ ownershipStatus: 'notOwned', isListed: true });
});

it('does not combine the words of two notes', () => {
  expect(searchLogs(['A new root', 'Rotated'], 'root rot').isListed).toBe(false);
});

it('keeps the answer for an owned name that a note repeats', () => {
  expect(searchLogs(['Surely Aloe vera'], 'aloe vera').ownershipStatus).toBe('owned');
});
