import { isWithinEditDistance } from './editDistance';

const LATIN_ENDING_PATTERN =
  /(?:[aiu]s|um|a|i|ae|[ae]ns|ense|[ai]le|are|forme|[do]es|ides|o[nrs]|[aeioy]x|ys|ps|[bfg]er|gne)$/;
const GENDER_ENDING_PATTERN = /(?:us|um|a|is|e|ii?|on|os)$/;
/** Endings that so many epithets share that they do not count towards a word's length. */
const COMMON_SUFFIX_PATTERN = /(?:ens(?:is|e)|escens|i(?:foli|flor)(?:a|us|um)|iform(?:is|e))$/;
const MIN_EPITHET_LENGTH = 4;
const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
const MIN_LENGTH_FOR_PHONETIC_EDIT = 6;
const MAX_SHORT_WORD_LENGTH = 7;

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

/** Word parts that are spelled almost alike and tell species apart. */
const CONTRASTING_ROOTS = [
  ['flor', 'foli'],
  ['macr', 'micr'],
] as const;

/** True if the folded `word` ends like a Latin epithet. */
export function hasLatinEnding(word: string): boolean {
  return word.length >= MIN_EPITHET_LENGTH && LATIN_ENDING_PATTERN.test(word);
}

/** Removes the ending that changes with the genus: magnificus and magnifica, ruber and rubra. */
export function getLatinStem(word: string): string {
  const stem = word.replace(GENDER_ENDING_PATTERN, '');
  return stem.endsWith('er') ? `${stem.slice(0, -2)}r` : stem;
}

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
}

export function createSpelling(text: string): Spelling {
  return {
    text,
    phoneticStem: getPhoneticKey(getLatinStem(text)),
    rootLength: text.replace(COMMON_SUFFIX_PATTERN, '').length,
    hasDigit: /\d/.test(text),
  };
}

function isTypingError(first: Spelling, second: Spelling): boolean {
  if (Math.max(first.text.length, second.text.length) < MIN_LENGTH_FOR_ONE_EDIT) return false;
  const isLong = Math.min(first.rootLength, second.rootLength) >= MIN_LENGTH_FOR_TWO_EDITS;
  return isWithinEditDistance(first.text, second.text, isLong ? 2 : 1);
}

function isPhoneticError(first: Spelling, second: Spelling): boolean {
  const stemLength = Math.min(first.phoneticStem.length, second.phoneticStem.length);
  const isLong =
    Math.min(stemLength, Math.max(first.rootLength, second.rootLength)) >=
    MIN_LENGTH_FOR_PHONETIC_EDIT;
  return (
    stemLength > 1 && isWithinEditDistance(first.phoneticStem, second.phoneticStem, isLong ? 1 : 0)
  );
}

/** True if the words are equal, or one is a likely misspelling of the other. */
export function isSimilarSpelling(first: Spelling, second: Spelling): boolean {
  if (first.text === second.text) return true;
  if (first.hasDigit || second.hasDigit) return false;
  return (
    (isTypingError(first, second) || isPhoneticError(first, second)) &&
    !hasContrastingRoots(first.text, second.text)
  );
}

/**
 * Returns the keys under which to index or look up a word: its start and its end. A misspelling
 * rarely changes both, so only words that share a key need to be compared. In a short word one
 * error can change both, so its first letter is a key too.
 */
export function getBlockingKeys({ text, phoneticStem, hasDigit }: Spelling): string[] {
  if (hasDigit) return [text];
  const keys = [`^${phoneticStem.slice(0, 2)}`, `${phoneticStem.slice(-2)}$`];
  return text.length > MAX_SHORT_WORD_LENGTH ? keys : [...keys, text.charAt(0)];
}
