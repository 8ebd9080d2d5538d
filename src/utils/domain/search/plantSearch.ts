import { getGenusName } from '../names/getGenusName';
import {
  findFieldNumberEntries,
  findGenusEntries,
  findNameMatches,
  indexNameVariants,
  type NameIndex,
  type NameMatch,
} from '../names/nameIndex';
import { listEntryVariants, type NameVariant } from '../names/nameVariants';
import {
  createNumberIndex,
  findAccessionNumberEntries,
  getAccessionNumberKey,
  type NumberIndex,
} from './numberIndex';
import type { SearchFields } from './searchFields';
import {
  createSearchDocument,
  createTextMatcher,
  type SearchDocument,
  type TextMatcher,
} from './textMatches';
import { parseTextQuery } from './textQuery';

/**
 * Beyond the name matches: the query is the plant's accession or field `number`, its `genus`, or a
 * `partialName`; or it occurs only with the help of a `detail` field or a `note` field.
 */
export type SearchMatchType =
  NameMatch['matchType'] | 'number' | 'genus' | 'partialName' | 'detail' | 'note';

export interface SearchResult {
  entryIndex: number;
  matchType: SearchMatchType;
}

export interface SearchIndex {
  nameIndex: NameIndex;
  numberIndex: NumberIndex;
  documents: SearchDocument[];
}

/** The part of the index that depends on one entry only, and takes most of the time. */
export interface ParsedEntry {
  nameVariants: NameVariant[];
  numberKey: string;
  document: SearchDocument;
}

export function parseEntry(entry: SearchFields): ParsedEntry {
  return {
    nameVariants: listEntryVariants(entry),
    numberKey: getAccessionNumberKey(entry),
    document: createSearchDocument(entry),
  };
}

/** `getParsedEntry` lets a caller reuse earlier results of `parseEntry`. */
export function createSearchIndex<Entry extends SearchFields>(
  entries: Entry[],
  getParsedEntry: (entry: Entry) => ParsedEntry = parseEntry,
): SearchIndex {
  const parsedEntries = entries.map(getParsedEntry);
  return {
    nameIndex: indexNameVariants(parsedEntries.map(({ nameVariants }) => nameVariants)),
    numberIndex: createNumberIndex(parsedEntries.map(({ numberKey }) => numberKey)),
    documents: parsedEntries.map(({ document }) => document),
  };
}

function searchPlants(
  { nameIndex, numberIndex, documents }: SearchIndex,
  findTextMatches: TextMatcher,
  query: string,
): SearchResult[] {
  const resultsByEntryIndex = new Map<number, SearchResult>();
  function addResults(matchType: SearchMatchType, entryIndexes: number[]): void {
    for (const entryIndex of entryIndexes) {
      if (!resultsByEntryIndex.has(entryIndex)) {
        resultsByEntryIndex.set(entryIndex, { entryIndex, matchType });
      }
    }
  }

  const textQuery = parseTextQuery(query);
  const textMatches = findTextMatches(textQuery);
  const nameMatches = findNameMatches(nameIndex, { name: query, variety: null, fieldNumber: null });
  const listNameEntries = (type: NameMatch['matchType']): number[] =>
    nameMatches.filter(({ matchType }) => matchType === type).map(({ entryIndex }) => entryIndex);
  // "Lola" is a part of the name "Echeveria 'Lola'", not a similar name.
  const similarEntries = listNameEntries('fuzzy').filter(
    (entryIndex) => !documents[entryIndex]?.nameText.includes(textQuery.phrase, 1),
  );
  const numberEntries = [
    ...findAccessionNumberEntries(numberIndex, textQuery.phrase),
    ...findFieldNumberEntries(nameIndex, query),
  ];
  // In a log, "mealybugs" is a detail of that plant, whereas "Aloe ferox" mentions another one.
  const hasGenus = textQuery.genusPrefix !== '' || getGenusName(query) !== null;
  const historyMatchType = hasGenus ? 'note' : 'detail';

  addResults('exact', listNameEntries('exact'));
  addResults('synonym', listNameEntries('synonym'));
  addResults('number', numberEntries);
  addResults('genus', findGenusEntries(nameIndex, query));
  addResults('fuzzy', similarEntries);
  addResults('partialName', textMatches.namePrefix);
  addResults('partialName', textMatches.name);
  addResults('detail', textMatches.detailPhrase);
  addResults('note', textMatches.notePhrase);
  addResults(historyMatchType, textMatches.historyPhrase);
  // The separate words of "No. 5" or "Shelf 5" occur in many unrelated entries.
  if (numberEntries.length === 0 && textMatches.detailPhrase.length === 0) {
    addResults('detail', textMatches.detailWords);
    addResults('note', textMatches.noteWords);
    addResults(historyMatchType, textMatches.historyWords);
  }
  return [...resultsByEntryIndex.values()];
}

/** Returns each matching entry once, with its best match type, the best first. */
export type PlantSearch = (query: string) => SearchResult[];

/** `historyTexts` holds the `PlantHistory.searchText` of each entry of `index`. */
export function createPlantSearch(index: SearchIndex, historyTexts: string[] = []): PlantSearch {
  const findTextMatches = createTextMatcher(index.documents, historyTexts);
  return (query) => searchPlants(index, findTextMatches, query);
}
