import {
  BOTANICAL_RANKS,
  CULTIVAR_RANKS,
  NAME_QUALIFIERS,
} from '../../../constants/names/nameTerms';
import { foldText } from '../../common/text';
import { isKnownGenus } from '../../domain/names/genus';
import { hasLatinEnding } from '../../domain/names/latinEndings';

// The first word after any hybrid sign.
const FIRST_WORD_PATTERN = /^(?:× ?|x )?(\S*)/;
const LEADING_LOWERCASE_WORDS_PATTERN = /^[a-z][a-z. -]*/;

export function isGenus(word: string): boolean {
  return isKnownGenus(foldText(word));
}

export function startsWithGenus(text: string): boolean {
  return isGenus(FIRST_WORD_PATTERN.exec(text)?.[1] ?? '');
}

function isRankOrQualifier(word: string): boolean {
  return BOTANICAL_RANKS.has(word) || CULTIVAR_RANKS.has(word) || NAME_QUALIFIERS.has(word);
}

/** True for "retusus v. furfuraceus SB 310", and false for "zebra plant" and "aloe vera". */
export function startsWithEpithet(text: string): boolean {
  const words = LEADING_LOWERCASE_WORDS_PATTERN.exec(text)?.[0].match(/[a-z][a-z-]*/g);
  if (!words || startsWithGenus(text) || words.includes('cactus')) return false;
  return words.every((word) => hasLatinEnding(word) || isRankOrQualifier(word) || word === 'x');
}
