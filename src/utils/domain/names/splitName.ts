import {
  BOTANICAL_RANKS,
  CULTIVAR_RANKS,
  GROWTH_FORMS,
  NAME_QUALIFIERS,
} from '../../../constants/names/nameTerms';
import { foldNameText } from '../../common/text';
import { isKnownGenus } from './genus';
import { hasLatinEnding } from './latinEndings';

const LONG_WORD = '[a-z]{4,}';
/** A number, with the collector's code if it is a field number. */
const NUMBER = String.raw`(?:[a-z]{1,3}[\s.-]{0,3})?\d+`;
const SHORT_WORD = '[a-z]+';
/** Opening and closing quotes, but not the apostrophe in "Fred's". */
const QUOTE = " '|'(?![a-z])";
const SEPARATOR = '[(),/×✕✖]';
const IDEOGRAPH_RANGES = String.raw`\u3005\u3400-\u9fff`;
const PUNCTUATION_RANGES = String.raw`×✕✖\u2000-\u206f\u3000-\u303f・`;
/** A token of its own, because Japanese writes ideographs directly after kana. */
const IDEOGRAPH_WORD = `[${IDEOGRAPH_RANGES}]+`;
const OTHER_SCRIPT_WORD = String.raw`[^\0-\xbf${PUNCTUATION_RANGES}${IDEOGRAPH_RANGES}]+`;
const TOKEN_PATTERN = new RegExp(
  [LONG_WORD, NUMBER, SHORT_WORD, QUOTE, SEPARATOR, IDEOGRAPH_WORD, OTHER_SCRIPT_WORD].join('|'),
  'g',
);
const OPENING_QUOTE = " '";
/** As punctuation it would be dropped, and an open-pollinated seedling would equal its species. */
const UNKNOWN_PARENT = '× ?';
const SEPARATORS = new Set(["'", '(', ')', ',', '/', '×', '✕', '✖']);

/** Makes "C 046" and "c46" equal. The terminator keeps "12 3" apart from "123". */
function normalizeNumber(token: string): string {
  return `${token.replace(/[\s.-]*0*(\d+)/, '$1')}#`;
}

function removeLeadingHybridSign(foldedName: string): string {
  if (!foldedName.startsWith('x')) return foldedName;
  const remainingText = foldedName.slice(1);
  const [word = ''] = remainingText.split(' ', 1);
  return remainingText.startsWith(' ') || isKnownGenus(word) ? remainingText : foldedName;
}

type TokenKind = 'separator' | 'cultivarStart' | 'cultivarWord' | 'number' | 'qualifier' | 'part';

function getTokenKind(token: string, isFirstWord: boolean, isInCultivar: boolean): TokenKind {
  if (SEPARATORS.has(token)) return 'separator';
  if (token === OPENING_QUOTE || CULTIVAR_RANKS.has(token)) return 'cultivarStart';
  if (/\d/.test(token)) return 'number';
  if (isFirstWord) return 'part';
  if (token === 'x' || BOTANICAL_RANKS.has(token)) return 'separator';
  if (NAME_QUALIFIERS.has(token)) return 'qualifier';
  if (!/^[a-z]/.test(token) || GROWTH_FORMS.has(token) || isKnownGenus(token)) return 'part';
  return isInCultivar || !hasLatinEnding(token) ? 'cultivarWord' : 'part';
}

/**
 * Splits a name into folded parts: the genus, then each epithet, cultivar and field number. Ranks,
 * hybrid signs and punctuation are dropped, and qualifiers such as "aff." move to the end.
 *
 * "Agave aff. titanota 'White Ice' FO-076" gives agave, titanota, whiteice, fo76#, aff.
 */
export function splitName(name: string): string[] {
  const text = removeLeadingHybridSign(foldNameText(name).trim()).replace(UNKNOWN_PARENT, 'hybrid');
  const parts: string[] = [];
  const qualifiers: string[] = [];
  let previousKind: TokenKind = 'separator';
  for (const token of text.match(TOKEN_PATTERN) ?? []) {
    const isInCultivar = previousKind === 'cultivarStart' || previousKind === 'cultivarWord';
    const kind = getTokenKind(token, parts.length === 0, isInCultivar);
    if (kind === 'cultivarWord' && previousKind === 'cultivarWord') {
      parts[parts.length - 1] += token;
    } else if (kind === 'cultivarWord' || kind === 'part') {
      parts.push(token);
    } else if (kind === 'number') {
      parts.push(normalizeNumber(token));
    } else if (kind === 'qualifier') {
      qualifiers.push(token);
    }
    previousKind = kind;
  }
  return parts.concat(qualifiers);
}
