import {
  BOTANICAL_RANKS,
  CULTIVAR_RANKS,
  GROWTH_FORMS,
  NAME_QUALIFIERS,
} from '../../../constants/nameTerms';
import { foldTextAndQuotes } from '../text';
import { isKnownGenus } from './genus';
import { hasLatinEnding } from './spelling';

const TOKEN_PATTERN = new RegExp(
  [
    '[a-z]{4,}',
    // A number, with the collector's code if it is a field number.
    String.raw`(?:[a-z]{1,3}[\s.-]{0,3})?\d+`,
    '[a-z]+',
    // Opening and closing quotes, but not the apostrophe in "Fred's".
    " '|'(?![a-z])",
    '[(),/×✕✖]',
    // Ideographs, which Japanese writes directly after kana.
    String.raw`[\u3005\u3400-\u9fff]+`,
    // Any other script: everything but ASCII, punctuation and ideographs.
    String.raw`[^\0-\xbf×✕✖\u2000-\u206f\u3000-\u303f・\u3400-\u9fff]+`,
  ].join('|'),
  'g',
);
const OPENING_QUOTE = " '";
const SEPARATORS = new Set(["'", '(', ')', ',', '/', '×', '✕', '✖']);

/** Makes "C 046" and "c46" equal. The terminator keeps "12 3" apart from "123". */
function normalizeNumber(token: string): string {
  return `${token.replace(/[\s.-]*0*(\d+)/, '$1')}#`;
}

function removeLeadingHybridSign(foldedName: string): string {
  const [sign, space, word = ''] = /^x(\s*)(?=([a-z]*))/.exec(foldedName) ?? [];
  return sign && (space || isKnownGenus(word)) ? foldedName.slice(sign.length) : foldedName;
}

function isLatinScript(token: string): boolean {
  return token >= 'a' && token < '{';
}

/**
 * Splits a name into folded parts: the genus, then each epithet, cultivar and field number. Ranks,
 * hybrid signs and punctuation are dropped, and qualifiers such as "aff." move to the end.
 *
 * "Agave aff. titanota 'White Ice' FO-076" gives agave, titanota, whiteice, fo76#, aff.
 */
export function splitName(name: string): string[] {
  const text = removeLeadingHybridSign(foldTextAndQuotes(name).trim());
  const parts: string[] = [];
  const qualifiers: string[] = [];
  // The words read so far of a cultivar name, or null outside one.
  let cultivar: string | null = null;

  const closeCultivar = (): void => {
    if (cultivar) parts.push(cultivar);
    cultivar = null;
  };
  const addPart = (part: string): void => {
    closeCultivar();
    parts.push(part);
  };

  for (const token of text.match(TOKEN_PATTERN) ?? []) {
    if (SEPARATORS.has(token)) {
      closeCultivar();
    } else if (token === OPENING_QUOTE || CULTIVAR_RANKS.has(token)) {
      closeCultivar();
      cultivar = '';
    } else if (/\d$/.test(token)) {
      addPart(normalizeNumber(token));
    } else if (parts.length === 0) {
      addPart(token);
    } else if (token === 'x' || BOTANICAL_RANKS.has(token)) {
      closeCultivar();
    } else if (NAME_QUALIFIERS.has(token)) {
      qualifiers.push(token);
    } else if (!isLatinScript(token) || GROWTH_FORMS.has(token) || isKnownGenus(token)) {
      addPart(token);
    } else if (cultivar === null && hasLatinEnding(token)) {
      addPart(token);
    } else {
      cultivar = (cultivar ?? '') + token;
    }
  }
  closeCultivar();
  return [...parts, ...qualifiers];
}
