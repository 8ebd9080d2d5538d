import { BOTANICAL_RANKS, CULTIVAR_RANKS } from '../../../constants/names/nameTerms';
import { normalizeSearchText } from './searchText';

/** Search text in the form of `normalizeSearchText`. */
export interface TextQuery {
  phrase: string;
  /** Without ranks and final dots, so that "E. cv. Lo" finds "Echeveria 'Lola'". */
  words: string[];
  /** The "a" of "A. ferox". Empty if the first word is not an abbreviation. */
  genusPrefix: string;
}

const HYBRID_SIGN_PATTERN = /^(?:[×+]\s*|x\s+)/;
const WORD_SEPARATOR_PATTERN = /[\s,、・×]/;
const ABBREVIATED_GENUS_PATTERN = /^([a-z]|[a-z]+(?=\.))\.?\s/;

export function removeHybridSign(normalizedName: string): string {
  return normalizedName.replace(HYBRID_SIGN_PATTERN, '');
}

function isAbbreviatedRank(word: string): boolean {
  const rank = word.slice(0, -1);
  return word.endsWith('.') && (BOTANICAL_RANKS.has(rank) || CULTIVAR_RANKS.has(rank));
}

export function parseTextQuery(query: string): TextQuery {
  const phrase = removeHybridSign(normalizeSearchText(query).trim());
  const words = [...new Set(phrase.split(WORD_SEPARATOR_PATTERN))]
    .filter((word, wordIndex) => wordIndex === 0 || !isAbbreviatedRank(word))
    .map((word) => word.replace(/\.{1,3}$/, ''))
    .filter((word) => word !== '');
  return { phrase, words, genusPrefix: ABBREVIATED_GENUS_PATTERN.exec(phrase)?.[1] ?? '' };
}

/**
 * Returns the first offset at which `prefix` starts a word of `text`, or -1. Only a Latin letter
 * continues a word, because Chinese and Japanese are written without spaces.
 */
export function findWordPrefix(text: string, prefix: string): number {
  let offset = text.indexOf(prefix);
  while (offset > 0 && text.charAt(offset - 1) >= 'a' && text.charAt(offset - 1) <= 'z') {
    offset = text.indexOf(prefix, offset + 1);
  }
  return offset;
}
