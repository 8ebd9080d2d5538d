import { NAME_FIELDS } from '../../../../constants/spreadsheet/columnFields';
import {
  GENERIC_NAME_WORDS,
  HEADER_WORDS,
  STATUS_DATE_WORDS,
  WHOLE_HEADER_WORDS,
} from '../../../../constants/spreadsheet/headerWords';
import { memoizeByText } from '../../../common/memoizeByText';
import { foldText } from '../../../common/text';
import { type ColumnField, isOneOf } from '../spreadsheet';

export type HeaderField = ColumnField | 'genericName';

/** The confidence that a header names a field. */
export const MATCH_SCORES = { exact: 3, partial: 2, ambiguous: 1 };

export interface HeaderMatch {
  field: HeaderField;
  score: number;
}

interface FieldPhrases {
  field: HeaderField;
  phrases: string[];
}

const MAX_HEADER_LENGTH = 80;
const MAX_CACHE_SIZE = 3_000;
const CAMEL_CASE_PATTERN = /([a-z])([A-Z])/g;
const NUMBER_SIGN_PATTERN = /#|\bn\.? ?[°º]/gi;
const BRACKETED_PATTERN = /[(（[].*[)）\]]/;
const WORD_PATTERN = /[a-z]+|[^\P{L}a-z]/gu;

/**
 * Returns the words of `text` with a space around each, so that `includes` matches whole words.
 * Each character of a script other than Latin is a word, since such headers have no spaces.
 */
function toPhrase(text: string): string {
  const spacedText = text.replace(CAMEL_CASE_PATTERN, '$1 $2').replace(NUMBER_SIGN_PATTERN, ' no ');
  const words = foldText(spacedText).match(WORD_PATTERN) ?? [];
  return ` ${words.join(' ')} `;
}

function listFieldPhrases(wordsByField: Partial<Record<HeaderField, string>>): FieldPhrases[] {
  return Object.entries(wordsByField).map(([field, words]) => ({
    field: field as HeaderField,
    phrases: words.split('|').map(toPhrase),
  }));
}

function findMatches(
  entries: FieldPhrases[],
  score: number,
  isMatch: (phrase: string) => boolean,
): HeaderMatch[] {
  return entries
    .filter(({ phrases }) => phrases.some(isMatch))
    .map(({ field }) => ({ field, score }));
}

export function isNameField(field: HeaderField): boolean {
  return field === 'genericName' || isOneOf(field, NAME_FIELDS);
}

export function isStatusDateHeader(header: string): boolean {
  return STATUS_DATE_WORDS.split('|').map(toPhrase).includes(toPhrase(header));
}

let vocabulary: Record<'specific' | 'ambiguous', FieldPhrases[]> | undefined;

function findHeaderMatches(header: string): HeaderMatch[] {
  if (header === '' || header.length > MAX_HEADER_LENGTH) return [];
  // Built on first use, to keep it out of the app's launch.
  vocabulary ??= {
    specific: listFieldPhrases({ ...HEADER_WORDS, genericName: GENERIC_NAME_WORDS }),
    ambiguous: listFieldPhrases(WHOLE_HEADER_WORDS),
  };
  const fullPhrase = toPhrase(header);
  const unbracketedPhrase = toPhrase(header.replace(BRACKETED_PATTERN, ''));

  const exactMatches = findMatches(
    vocabulary.specific,
    MATCH_SCORES.exact,
    (phrase) => phrase === fullPhrase,
  );
  const partialMatches = findMatches(vocabulary.specific, MATCH_SCORES.partial, (phrase) =>
    fullPhrase.includes(phrase),
  );
  const ambiguousMatches = findMatches(
    vocabulary.ambiguous,
    MATCH_SCORES.ambiguous,
    (phrase) => phrase === unbracketedPhrase,
  );
  const matches = [
    ...(exactMatches.length > 0 ? exactMatches : partialMatches),
    ...ambiguousMatches,
  ];
  return matches[0]?.field === 'unmapped' ? [] : matches;
}

/** Returns the fields that a header can name, most likely first. */
export const matchHeader = memoizeByText(findHeaderMatches, MAX_CACHE_SIZE);
