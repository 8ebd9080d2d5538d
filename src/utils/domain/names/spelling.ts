import { countBits, getLetterMask, isWithinEditDistance } from '../../common/editDistance';
import { getLatinStem, removeCommonSuffix } from './latinEndings';
const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
const MIN_LENGTH_FOR_PHONETIC_EDIT = 6;
const MAX_UNSHARED_LETTER_COUNT = 4;

/** Spellings that sound alike in botanical Latin. */
const PHONETIC_REPLACEMENTS: Record<string, string> = {
  ph: 'f',
  ae: 'e',
  oe: 'e',
  ue: 'u',
  y: 'i',
  j: 'i',
  k: 'c',
  z: 's',
  w: 'v',
  h: '',
};
const PHONETIC_PATTERN = new RegExp(Object.keys(PHONETIC_REPLACEMENTS).join('|'), 'g');

/** Roots with similar spellings that distinguish species. */
const CONTRASTING_ROOTS = [
  ['flor', 'foli'],
  ['macr', 'micr'],
] as const;

/** Returns a key shared by spellings that sound alike: Gymnocalycium and Gimnokalicium. */
function getPhoneticKey(word: string): string {
  return word
    .replace(PHONETIC_PATTERN, (letters) => PHONETIC_REPLACEMENTS[letters] ?? letters)
    .replace(/([a-z])\1+/g, '$1');
}

function hasContrastingRoots(first: string, second: string): boolean {
  return CONTRASTING_ROOTS.some(
    ([root, otherRoot]) =>
      (first.includes(root) && second.includes(otherRoot)) ||
      (first.includes(otherRoot) && second.includes(root)),
  );
}

/** A folded word, with the derived values that comparisons read. */
export interface Spelling {
  text: string;
  phoneticStem: string;
  /** The length of `text` without a common suffix. */
  rootLength: number;
  /** A number has no misspellings: C046 and C047 are different plants. */
  hasDigit: boolean;
  letterMask: number;
}

export function createSpelling(text: string): Spelling {
  const phoneticStem = getPhoneticKey(getLatinStem(text));
  return {
    text,
    phoneticStem,
    rootLength: removeCommonSuffix(text).length,
    hasDigit: /\d/.test(text),
    letterMask: getLetterMask(phoneticStem),
  };
}

/** Rules out most pairs at a fraction of the cost of an edit distance. */
export function areComparable(first: Spelling, second: Spelling): boolean {
  const unsharedLetterCount = countBits(first.letterMask ^ second.letterMask);
  return unsharedLetterCount <= MAX_UNSHARED_LETTER_COUNT && !first.hasDigit && !second.hasDigit;
}

function isTypingError(first: Spelling, second: Spelling): boolean {
  if (Math.max(first.text.length, second.text.length) < MIN_LENGTH_FOR_ONE_EDIT) return false;
  const hasLongRoots = Math.min(first.rootLength, second.rootLength) >= MIN_LENGTH_FOR_TWO_EDITS;
  return isWithinEditDistance(first.text, second.text, hasLongRoots ? 2 : 1);
}

function isPhoneticError(first: Spelling, second: Spelling): boolean {
  if (first.phoneticStem === second.phoneticStem) return first.phoneticStem.length > 1;
  return (
    Math.max(first.phoneticStem.length, second.phoneticStem.length) >=
      MIN_LENGTH_FOR_PHONETIC_EDIT &&
    Math.max(first.rootLength, second.rootLength) >= MIN_LENGTH_FOR_PHONETIC_EDIT &&
    isWithinEditDistance(first.phoneticStem, second.phoneticStem, 1)
  );
}

/** True if the words are equal, or one is a likely misspelling of the other. */
export function isSimilarSpelling(first: Spelling, second: Spelling): boolean {
  if (first.text === second.text) return true;
  return (
    areComparable(first, second) &&
    (isTypingError(first, second) || isPhoneticError(first, second)) &&
    !hasContrastingRoots(first.text, second.text)
  );
}

export function isSimilarWord(first: string, second: string): boolean {
  return first === second || isSimilarSpelling(createSpelling(first), createSpelling(second));
}
