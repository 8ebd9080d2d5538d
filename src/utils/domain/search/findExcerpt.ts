import { getFullName } from '../plants/plant';
import { findLatestNote, type HistoryNote } from './plantHistory';
import { getFieldText, OTHER_FIELDS, type OtherField, type SearchFields } from './searchFields';
import { normalizeSearchText } from './searchText';
import { findWordPrefix, parseTextQuery } from './textQuery';

/** The matched text as the user wrote it, with its context. */
export interface Excerpt {
  origin: OtherField | HistoryNote;
  prefix: string;
  match: string;
  suffix: string;
}

export function isLogExcerpt({ origin }: Excerpt): boolean {
  return typeof origin !== 'string' && origin.source !== 'photo';
}

const MAX_PREFIX_LENGTH = 24;
const MAX_SUFFIX_LENGTH = 32;
/** A code point with its combining accents or kana voicing marks. */
const CHARACTER_PATTERN = /[^][\u0300-\u036f\u3099\u309a\uff9e\uff9f]*/gu;

/** Normalization changes the length of text: it drops quotes and turns "ß" into "ss". */
function findSourceOffset(text: string, normalizedOffset: number): number {
  let normalizedLength = 0;
  for (const character of text.matchAll(CHARACTER_PATTERN)) {
    normalizedLength += normalizeSearchText(character[0]).length;
    if (normalizedLength > normalizedOffset) return character.index;
  }
  return text.length;
}

function splitContext(text: string): string[] {
  return Array.from(text.replace(/\s+/g, ' '));
}

function truncatePrefix(text: string): string {
  const characters = splitContext(text);
  const prefix = characters.slice(-MAX_PREFIX_LENGTH).join('');
  return characters.length > MAX_PREFIX_LENGTH ? `…${prefix.replace(/^\S* /, '')}` : prefix;
}

function truncateSuffix(text: string): string {
  const characters = splitContext(text);
  const suffix = characters.slice(0, MAX_SUFFIX_LENGTH).join('');
  return characters.length > MAX_SUFFIX_LENGTH ? `${suffix.replace(/ \S*$/, '')}…` : suffix;
}

function createExcerpt(origin: Excerpt['origin'], text: string, term: string): Excerpt | null {
  const normalizedOffset = normalizeSearchText(text).indexOf(term);
  if (normalizedOffset === -1) return null;
  const startOffset = findSourceOffset(text, normalizedOffset);
  const endOffset = startOffset + findSourceOffset(text.slice(startOffset), term.length);
  return {
    origin,
    prefix: truncatePrefix(text.slice(0, startOffset)),
    match: text.slice(startOffset, endOffset),
    suffix: truncateSuffix(text.slice(endOffset)),
  };
}

function findFieldExcerpt(plant: SearchFields, term: string): Excerpt | null {
  for (const field of OTHER_FIELDS) {
    const excerpt = createExcerpt(field, getFieldText(plant, field), term);
    if (excerpt) return excerpt;
  }
  return null;
}

/** Marks the first of `terms` in the latest note that has them all. */
function findNoteExcerpt(notes: HistoryNote[], terms: string[]): Excerpt | null {
  const [markedTerm] = terms;
  if (markedTerm === undefined) return null;
  const note = findLatestNote(notes, terms);
  return note && createExcerpt(note, note.text, markedTerm);
}

/**
 * Finds the whole `query` outside the name, or else the longest word that the name lacks. A word
 * that only `historyNotes` has takes precedence.
 */
export function findExcerpt(
  plant: SearchFields,
  query: string,
  historyNotes: HistoryNote[] = [],
): Excerpt | null {
  const { phrase, words } = parseTextQuery(query);
  const phraseExcerpt = findFieldExcerpt(plant, phrase) ?? findNoteExcerpt(historyNotes, [phrase]);
  if (phraseExcerpt) return phraseExcerpt;

  const nameText = normalizeSearchText(getFullName(plant));
  const remainingWords = words
    .filter((word) => findWordPrefix(nameText, word) === -1)
    .sort((first, second) => second.length - first.length);
  const missingWords = remainingWords.filter((word) => findFieldExcerpt(plant, word) === null);
  const [longestWord = phrase] = remainingWords;
  return findNoteExcerpt(historyNotes, missingWords) ?? findFieldExcerpt(plant, longestWord);
}
