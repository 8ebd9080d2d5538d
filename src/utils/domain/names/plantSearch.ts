import type { PlantFields } from '../plant';
import { foldText } from '../text';
import type { MatchType } from './matchNames';
import { createNameIndex, findNameMatches, type NameIndex } from './nameIndex';

export type SearchFields = Pick<
  PlantFields,
  | 'name'
  | 'variety'
  | 'location'
  | 'notes'
  | 'accessionNumber'
  | 'fieldNumber'
  | 'locality'
  | 'seller'
  | 'statusReason'
>;

export interface SearchResult {
  entryIndex: number;
  matchType: MatchType;
}

export interface SearchIndex {
  nameIndex: NameIndex;
  texts: string[];
}

export function getSearchFields(plant: SearchFields): SearchFields {
  const {
    name,
    variety,
    location,
    notes,
    accessionNumber,
    fieldNumber,
    locality,
    seller,
    statusReason,
  } = plant;
  return {
    name,
    variety,
    location,
    notes,
    accessionNumber,
    fieldNumber,
    locality,
    seller,
    statusReason,
  };
}

export function createSearchIndex(entries: SearchFields[]): SearchIndex {
  const texts = entries.map((entry) => foldText(Object.values(getSearchFields(entry)).join('\n')));
  return { nameIndex: createNameIndex(entries), texts };
}

export function searchPlants(index: SearchIndex, query: string): SearchResult[] {
  const results: SearchResult[] = findNameMatches(index.nameIndex, {
    name: query,
    variety: null,
    fieldNumber: null,
  });
  const matchedIndexes = new Set(results.map((result) => result.entryIndex));
  const words = foldText(query).split(/\s+/);
  index.texts.forEach((text, entryIndex) => {
    if (!matchedIndexes.has(entryIndex) && words.every((word) => text.includes(word))) {
      results.push({ entryIndex, matchType: 'none' });
    }
  });
  return results;
}
