import { GENERA } from '../../../constants/names/genera';

const HYBRID_SIGN_PATTERN = /^(?:× ?|x )/;
const LEADING_LOWERCASE_WORDS_PATTERN = /^[a-z][a-z. -]*/;
// A Latin ending, or the abbreviation of a rank such as "v." or "ssp".
const LATIN_WORD_PATTERN = /(?:[aix.]|[aeinopuy]s|um|on|[eo]r|[almrs]e|^s?sp|^var|^cv)$/;

const lowercaseGenera = new Set(GENERA.map((genus) => genus.toLowerCase()));

export function isGenus(word: string): boolean {
  return lowercaseGenera.has(word.toLowerCase());
}

export function startsWithGenus(text: string): boolean {
  const [firstWord = ''] = text.replace(HYBRID_SIGN_PATTERN, '').split(/\s/, 1);
  return isGenus(firstWord);
}

/** True for "retusus v. furfuraceus SB 310", and false for "zebra plant" and "aloe vera". */
export function startsWithEpithet(text: string): boolean {
  const words = LEADING_LOWERCASE_WORDS_PATTERN.exec(text)?.[0].trim().split(/ +/);
  if (!words || startsWithGenus(text)) return false;
  return words.every((word) => LATIN_WORD_PATTERN.test(word) && word !== 'cactus');
}
