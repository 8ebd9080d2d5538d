import fc from 'fast-check';
import { LANGUAGES } from '../../../constants/languages';
import { createI18n } from '../../localization/createI18n';
import { createPlantFields } from '../plants/plant';
import { createPlantSearch, createSearchIndex, type SearchResult } from './plantSearch';
import type { SearchFields } from './searchFields';

function runSearch(plants: Partial<SearchFields>[], query: string): SearchResult[] {
  const entries = plants.map((plant) => ({ ...createPlantFields('Aloe vera', 'EUR'), ...plant }));
  return createPlantSearch(createSearchIndex(entries))(query);
}

function findEntryIndexes(plants: Partial<SearchFields>[], query: string): number[] {
  return runSearch(plants, query).map((result) => result.entryIndex);
}

describe('createPlantSearch', () => {
  it.each([
    'name',
    'variety',
    'location',
    'notes',
    'accessionNumber',
    'fieldNumber',
    'locality',
    'seller',
    'statusReason',
  ])('finds a substring of %s', (fieldName) => {
    expect(findEntryIndexes([{}, { [fieldName]: 'Windowsill' }], 'dows')).toEqual([1]);
  });

  it.each([
    ['case and accents', 'Gewächshaus', 'GEWACHS'],
    ['character width', 'Shelf 2', 'ｓｈｅｌｆ　２'],
    ['kana type', '南のベランダで', 'べらんだ'],
    ['quote style', 'Grandma’s porch', "grandma's"],
    ['word order', 'top shelf', 'shelf top'],
  ])('ignores %s', (_description, location, query) => {
    expect(findEntryIndexes([{}, { location }], query)).toEqual([1]);
  });

  it('finds a tag as a detail', () => {
    expect(runSearch([{}, { tags: ['Gift', 'For sale'] }], 'for sale')).toEqual([
      { entryIndex: 1, matchType: 'detail' },
    ]);
  });

  it('gives the same results whatever was searched before', () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom('a', 'b', 'cv', '.', ' '),
      maxLength: 5,
    });
    const textsArbitrary = fc.array(textArbitrary, { minLength: 5 });
    fc.assert(
      fc.property(textsArbitrary, textsArbitrary, textsArbitrary, (names, notes, queries) => {
        const index = createSearchIndex(names.map((name) => createPlantFields(name, 'EUR')));
        const searchPlants = createPlantSearch(index, notes);

        expect(queries.map(searchPlants)).toEqual(
          queries.map((query) => createPlantSearch(index, notes)(query)),
        );
      }),
    );
  });

  it('requires every word, in any field', () => {
    const plants = [{ location: 'Balcony' }, { name: 'Sedum acre', location: 'Balcony' }];

    expect(findEntryIndexes(plants, 'sedum balc')).toEqual([1]);
  });

  it('omits matches of the separate words when a detail contains the whole query', () => {
    const plants = [{ location: 'Shelf 1', accessionNumber: '5' }, { location: 'Shelf 5' }];

    expect(findEntryIndexes(plants, 'Shelf 5')).toEqual([1]);
  });

  it.each(["Echeveria 'Lola'", 'E. ‘Lola’', 'Echeveria cv. Lola'])(
    'keeps a plant listed while "%s" is completed',
    (query) => {
      const partialQuery = query.slice(0, query.indexOf('Lo') + 2);

      expect(
        findEntryIndexes([{ name: 'Sedum' }, { name: 'Echeveria', variety: 'Lola' }], partialQuery),
      ).toEqual([1]);
    },
  );

  it('lists name matches before text matches', () => {
    const plants = [{ notes: 'Next to Aloe aristata' }, { name: 'Aristaloe aristata' }];

    expect(runSearch(plants, 'Aloe aristata')).toEqual([
      { entryIndex: 1, matchType: 'synonym' },
      { entryIndex: 0, matchType: 'note' },
    ]);
  });

  it('orders text matches by name prefix, name substring, then other fields', () => {
    const plants = [{ notes: 'Needs an opener' }, { name: 'Lithops' }, { name: 'Opuntia' }];

    expect(findEntryIndexes(plants, 'op')).toEqual([2, 1, 0]);
  });

  it('lists a whole phrase in the notes before non-adjacent words', () => {
    const plants = [{ location: 'Shelf 1', accessionNumber: '2' }, { notes: 'From shelf 2' }];

    expect(findEntryIndexes(plants, 'shelf 2')).toEqual([1, 0]);
  });

  it('reads pattern syntax as text', () => {
    expect(findEntryIndexes([{}, { notes: 'a.*b' }], '.*')).toEqual([1]);
  });

  it.each(['.', '...', ',', "'", '×', '  '])('returns nothing for the query "%s"', (query) => {
    expect(findEntryIndexes([{ name: "× G. 'Debbie'", notes: 'Dry, warm.' }], query)).toEqual([]);
  });

  it('returns only the numbered plant for a labelled accession number', () => {
    const plants = [{ accessionNumber: '15', location: 'North window' }, { accessionNumber: '5' }];

    expect(findEntryIndexes(plants, 'No. 5')).toEqual([1]);
  });

  it.each(LANGUAGES)('finds an accession number as the app shows it in %s', (language) => {
    const query = createI18n(language).t('plants.accessionNumber', { number: '2027-004' });

    expect(runSearch([{ accessionNumber: '2027-004' }], query)).toEqual([
      { entryIndex: 0, matchType: 'number' },
    ]);
  });
});
