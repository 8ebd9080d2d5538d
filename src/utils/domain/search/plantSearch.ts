import { BOTANICAL_RANKS, CULTIVAR_RANKS } from '../../../constants/names/nameTerms';
import type { MatchType } from '../names/matchNames';
import { createNameIndex, findNameMatches, type NameIndex } from '../names/nameIndex';
import { getFullName, type PlantFields } from '../plants/plant';
import { normalizeSearchText } from './searchText';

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
  /** `none` for an entry that only contains the query's words. */
  matchType: MatchType;
}

/** The normalized text of one entry. */
interface SearchDocument {
  nameText: string;
  fullText: string;
}

export interface SearchIndex {
  nameIndex: NameIndex;
  documents: SearchDocument[];
}

const TEXT_RANK = { namePrefix: 0, name: 1, phrase: 2, words: 3 } as const;

export function getSearchFields(plant: SearchFields): SearchFields {
  return {
    name: plant.name,
    variety: plant.variety,
    location: plant.location,
    notes: plant.notes,
    accessionNumber: plant.accessionNumber,
    fieldNumber: plant.fieldNumber,
    locality: plant.locality,
    seller: plant.seller,
    statusReason: plant.statusReason,
  };
}

function createDocument(entry: SearchFields): SearchDocument {
  return {
    nameText: normalizeSearchText(getFullName(entry)),
    fullText: normalizeSearchText(Object.values(getSearchFields(entry)).join('\n')),
  };
}

export function createSearchIndex(entries: SearchFields[]): SearchIndex {
  return { nameIndex: createNameIndex(entries), documents: entries.map(createDocument) };
}

function isAbbreviatedRank(word: string): boolean {
  const rank = word.slice(0, -1);
  return word.endsWith('.') && (BOTANICAL_RANKS.has(rank) || CULTIVAR_RANKS.has(rank));
}

/** Ranks and final dots are dropped, so that "E. cv. Lo" finds "Echeveria 'Lola'". */
function splitQuery(phrase: string): string[] {
  return [...new Set(phrase.split(/[\s,、・×]/))]
    .filter((word, wordIndex) => wordIndex === 0 || !isAbbreviatedRank(word))
    .map((word) => word.replace(/\.$/, ''))
    .filter((word) => word !== '');
}

function containsWords(text: string, words: string[]): boolean {
  return words.every((word) => text.includes(word));
}

function getTextRank(
  { nameText, fullText }: SearchDocument,
  phrase: string,
  words: string[],
): number {
  if (nameText.startsWith(phrase)) return TEXT_RANK.namePrefix;
  if (containsWords(nameText, words)) return TEXT_RANK.name;
  return fullText.includes(phrase) ? TEXT_RANK.phrase : TEXT_RANK.words;
}

/** Returns the indexes of the documents that contain every word of `phrase`, best first. */
function findTextMatches(documents: SearchDocument[], phrase: string): number[] {
  const words = splitQuery(phrase);
  const entryIndexesByRank = Object.values(TEXT_RANK).map((): number[] => []);
  documents.forEach((document, entryIndex) => {
    if (containsWords(document.fullText, words)) {
      entryIndexesByRank[getTextRank(document, phrase, words)]?.push(entryIndex);
    }
  });
  return entryIndexesByRank.flat();
}

/** Returns the name matches, then the text matches. A blank `query` matches every entry. */
export function searchPlants(index: SearchIndex, query: string): SearchResult[] {
  const nameQuery = { name: query, variety: null, fieldNumber: null };
  const phrase = normalizeSearchText(query).trim();
  // "Lola" is a part of the name "Echeveria 'Lola'", not a similar name.
  const isInsideName = (entryIndex: number): boolean =>
    (index.documents[entryIndex]?.nameText.indexOf(phrase) ?? -1) > 0;
  const results: SearchResult[] = findNameMatches(index.nameIndex, nameQuery).filter(
    ({ entryIndex, matchType }) => matchType !== 'fuzzy' || !isInsideName(entryIndex),
  );
  const nameMatchIndexes = new Set(results.map((result) => result.entryIndex));
  for (const entryIndex of findTextMatches(index.documents, phrase)) {
    if (!nameMatchIndexes.has(entryIndex)) results.push({ entryIndex, matchType: 'none' });
  }
  return results;
}
