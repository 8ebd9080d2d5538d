import {
  createNameIndex,
  findFieldNumberEntries,
  findGenusEntries,
  findNameMatches,
  type NameIndex,
  type NameMatch,
} from '../names/nameIndex';
import { createNumberIndex, findAccessionNumberEntries, type NumberIndex } from './numberIndex';
import type { SearchFields } from './searchFields';
import { createSearchDocument, findTextMatches, type SearchDocument } from './textMatches';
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

export function createSearchIndex(entries: SearchFields[]): SearchIndex {
  return {
    nameIndex: createNameIndex(entries),
    numberIndex: createNumberIndex(entries),
    documents: entries.map(createSearchDocument),
  };
}

/** Returns each matching entry once, with its best match type, the best first. */
export function searchPlants(
  { nameIndex, numberIndex, documents }: SearchIndex,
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
  const textMatches = findTextMatches(documents, textQuery);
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

  addResults('exact', listNameEntries('exact'));
  addResults('synonym', listNameEntries('synonym'));
  addResults('number', numberEntries);
  addResults('genus', findGenusEntries(nameIndex, query));
  addResults('fuzzy', similarEntries);
  addResults('partialName', textMatches.namePrefix);
  addResults('partialName', textMatches.name);
  addResults('detail', textMatches.detailPhrase);
  addResults('note', textMatches.notePhrase);
  // The separate words of "No. 5" or "Shelf 5" occur in many unrelated entries.
  if (numberEntries.length === 0 && textMatches.detailPhrase.length === 0) {
    addResults('detail', textMatches.detailWords);
    addResults('note', textMatches.noteWords);
  }
  return [...resultsByEntryIndex.values()];
}
