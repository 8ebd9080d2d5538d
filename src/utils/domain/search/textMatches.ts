import { getFullName } from '../plants/plant';
import { hasNoteWithTerms } from './plantHistory';
import {
  DETAIL_FIELDS,
  getFieldText,
  NOTE_FIELDS,
  type OtherField,
  type SearchFields,
} from './searchFields';
import { normalizeSearchText } from './searchText';
import { findWordPrefix, removeHybridSign, type TextQuery } from './textQuery';

/** The normalized text of one entry. */
export interface SearchDocument {
  nameText: string;
  /** The `DETAIL_FIELDS`. */
  detailText: string;
  /** The `DETAIL_FIELDS` and the `NOTE_FIELDS`. */
  otherText: string;
  /** The buyer, recipient or cause of death. It describes an event, and so matches as history. */
  reasonText: string;
}

interface TextEntry extends SearchDocument {
  entryIndex: number;
  historyText: string;
}

/** Entry indexes by the kind of match. An entry is in at most one list. */
interface TextMatches {
  /** The name starts with the query. */
  namePrefix: number[];
  name: number[];
  detailPhrase: number[];
  notePhrase: number[];
  historyPhrase: number[];
  /** The words are in another order, or spread over the name and other fields. */
  detailWords: number[];
  noteWords: number[];
  /** One log note or caption has every word that the entry's own fields lack. */
  historyWords: number[];
}

export function createSearchDocument(entry: SearchFields): SearchDocument {
  const joinFields = (fields: readonly OtherField[]): string =>
    normalizeSearchText(fields.map((field) => getFieldText(entry, field)).join('\n'));
  const detailText = joinFields(DETAIL_FIELDS);
  return {
    nameText: removeHybridSign(normalizeSearchText(getFullName(entry))),
    detailText,
    otherText: `${detailText}\n${joinFields(NOTE_FIELDS)}`,
    reasonText: joinFields(['statusReason']),
  };
}

function classifyMatch(
  { nameText, detailText, otherText, reasonText, historyText }: TextEntry,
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
  if (reasonText.includes(phrase) || historyText.includes(phrase)) return 'historyPhrase';
  if (otherText.includes(phrase)) return 'notePhrase';
  if (!hasGenusPrefix) return null;
  if (remainingWords.every((word) => detailText.includes(word))) return 'detailWords';
  if (remainingWords.every((word) => reasonText.includes(word))) return 'historyWords';
  const missingWords = remainingWords.filter((word) => !otherText.includes(word));
  if (missingWords.length === 0) return 'noteWords';
  return hasNoteWithTerms(historyText, missingWords) ? 'historyWords' : null;
}

/** True if a text that contains all of `words` also contains all of `previousWords`. */
function isRefinement(words: string[], previousWords: string[]): boolean {
  return previousWords.every((previousWord) => words.some((word) => word.includes(previousWord)));
}

/** Finds the entries that contain every word of `query`. A query without words matches none. */
export type TextMatcher = (query: TextQuery) => TextMatches;

export function createTextMatcher(
  documents: SearchDocument[],
  historyTexts: string[],
): TextMatcher {
  const allEntries = documents.map(
    ({ nameText, detailText, otherText, reasonText }, entryIndex) => {
      const historyText = historyTexts[entryIndex] ?? '';
      return { entryIndex, nameText, detailText, otherText, reasonText, historyText };
    },
  );
  let previous = { words: [] as string[], entries: allEntries };

  /** Typing extends the query, so only the entries that the previous keystroke left are scanned. */
  function findEntriesWithWords(words: string[]): TextEntry[] {
    if (words.length === 0) return [];
    let entries = isRefinement(words, previous.words) ? previous.entries : allEntries;
    for (const word of words) {
      entries = entries.filter(
        ({ nameText, otherText, historyText }) =>
          nameText.includes(word) || otherText.includes(word) || historyText.includes(word),
      );
    }
    previous = { words, entries };
    return entries;
  }

  return (query) => {
    const matches: TextMatches = {
      namePrefix: [],
      name: [],
      detailPhrase: [],
      notePhrase: [],
      historyPhrase: [],
      detailWords: [],
      noteWords: [],
      historyWords: [],
    };
    for (const entry of findEntriesWithWords(query.words)) {
      const matchKind = classifyMatch(entry, query);
      if (matchKind) matches[matchKind].push(entry.entryIndex);
    }
    return matches;
  };
}
