import { getFullName } from '../plants/plant';
import { DETAIL_FIELDS, NOTE_FIELDS, type OtherField, type SearchFields } from './searchFields';
import { normalizeSearchText } from './searchText';
import { findWordPrefix, removeHybridSign, type TextQuery } from './textQuery';

/** The normalized text of one entry. */
export interface SearchDocument {
  nameText: string;
  /** The `DETAIL_FIELDS`. */
  detailText: string;
  /** The `DETAIL_FIELDS` and the `NOTE_FIELDS`. */
  otherText: string;
}

/** Entry indexes by the kind of match. An entry is in at most one list. */
interface TextMatches {
  /** The name starts with the query. */
  namePrefix: number[];
  name: number[];
  detailPhrase: number[];
  notePhrase: number[];
  /** The words are in another order, or spread over the name and other fields. */
  detailWords: number[];
  noteWords: number[];
}

export function createSearchDocument(entry: SearchFields): SearchDocument {
  const joinFields = (fields: readonly OtherField[]): string =>
    normalizeSearchText(fields.map((field) => entry[field]).join('\n'));
  const detailText = joinFields(DETAIL_FIELDS);
  return {
    nameText: removeHybridSign(normalizeSearchText(getFullName(entry))),
    detailText,
    otherText: `${detailText}\n${joinFields(NOTE_FIELDS)}`,
  };
}

function classifyMatch(
  { nameText, detailText, otherText }: SearchDocument,
  { phrase, words, genusPrefix }: TextQuery,
): keyof TextMatches | null {
  if (nameText.startsWith(phrase)) return 'namePrefix';

  // With several words, each must start a word of the name, so "ovata" does not match "obovata".
  const remainingWords = words.filter((word) =>
    words.length === 1 ? !nameText.includes(word) : findWordPrefix(nameText, word) === -1,
  );
  const hasGenusPrefix = nameText.startsWith(genusPrefix);
  if (remainingWords.length === 0 && (hasGenusPrefix || findWordPrefix(nameText, phrase) !== -1)) {
    return 'name';
  }
  if (detailText.includes(phrase)) return 'detailPhrase';
  if (otherText.includes(phrase)) return 'notePhrase';
  if (!hasGenusPrefix) return null;
  if (remainingWords.every((word) => detailText.includes(word))) return 'detailWords';
  return remainingWords.every((word) => otherText.includes(word)) ? 'noteWords' : null;
}

function containsWords({ nameText, otherText }: SearchDocument, words: string[]): boolean {
  return words.every((word) => nameText.includes(word) || otherText.includes(word));
}

/** Finds the documents that contain every word of `query`. A query without words matches none. */
export function findTextMatches(documents: SearchDocument[], query: TextQuery): TextMatches {
  const matches: TextMatches = {
    namePrefix: [],
    name: [],
    detailPhrase: [],
    notePhrase: [],
    detailWords: [],
    noteWords: [],
  };
  if (query.words.length === 0) return matches;
  documents.forEach((document, entryIndex) => {
    const matchKind = containsWords(document, query.words) && classifyMatch(document, query);
    if (matchKind) matches[matchKind].push(entryIndex);
  });
  return matches;
}
