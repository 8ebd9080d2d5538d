import { NAME_QUALIFIERS } from '../../../constants/nameTerms';
import type { PlantFields } from '../plant';
import { isWithinEditDistance } from './editDistance';
import { hasSharedMove } from './genus';
import type { ParsedName } from './parseName';
import { getLatinStem, isSimilarSpelling } from './spelling';

export type MatchType = 'exact' | 'synonym' | 'fuzzy' | 'none';
export type PlantNameFields = Pick<PlantFields, 'name' | 'variety' | 'fieldNumber'>;

/** How far apart two names are. `misspelling` and `relative` are both reported as `fuzzy`. */
export const DISTANCE = { exact: 0, synonym: 1, misspelling: 2, relative: 3, none: 4 } as const;

/** Shorter suffixes are compared as epithets only. */
const MIN_MULTIWORD_SUFFIX_LENGTH = 9;

function isInitialOf(initial: string, word: string): boolean {
  return /^[a-z]$/.test(initial) && word.startsWith(initial);
}

function measureGenusDistance(first: ParsedName, second: ParsedName): number {
  const { genus, epithet } = first;
  const otherGenus = second.genus;
  const word = genus.spelling.text;
  const otherWord = otherGenus.spelling.text;
  if (word === otherWord) return DISTANCE.exact;
  if (genus.isKnown && otherGenus.isKnown) {
    return hasSharedMove(genus, otherGenus, epithet) ? DISTANCE.synonym : DISTANCE.none;
  }
  const isAbbreviated =
    isInitialOf(word, otherWord) ||
    isInitialOf(otherWord, word) ||
    genus.expansions.some((name) => otherGenus.expansions.includes(name));
  if (isAbbreviated) return DISTANCE.exact;
  const isSimilar =
    genus.candidates.some((name) => otherGenus.candidates.includes(name)) ||
    hasSharedMove(genus, otherGenus, epithet) ||
    isSimilarSpelling(genus.spelling, otherGenus.spelling);
  return isSimilar ? DISTANCE.misspelling : DISTANCE.none;
}

function getSuffixStems({ parts }: ParsedName): string {
  return parts.slice(1).map(getLatinStem).join('');
}

/** Finds a typo even if it changed how the suffix splits into parts. */
function hasMisspelledSuffix({ suffix }: ParsedName, other: ParsedName): boolean {
  return (
    suffix.length >= MIN_MULTIWORD_SUFFIX_LENGTH &&
    isWithinEditDistance(suffix, other.suffix, 1) &&
    !/\d/.test(suffix + other.suffix)
  );
}

/** False for "Echeveria" and "Echeveria sp.", which name no particular plant. */
export function hasEpithet({ epithet }: ParsedName): boolean {
  return epithet.text !== '' && !NAME_QUALIFIERS.has(epithet.text);
}

function measureSingleWordDistance(first: ParsedName, second: ParsedName): number {
  const isMisspelled =
    first.suffix === second.suffix &&
    !(first.genus.isKnown && second.genus.isKnown) &&
    isSimilarSpelling(first.genus.spelling, second.genus.spelling);
  return isMisspelled ? DISTANCE.misspelling : DISTANCE.none;
}

/** Returns one of the `DISTANCE` values. */
export function measureNameDistance(first: ParsedName, second: ParsedName): number {
  if (first.key === second.key) return DISTANCE.exact;
  if (!hasEpithet(first) || !hasEpithet(second)) return measureSingleWordDistance(first, second);

  const genusDistance = measureGenusDistance(first, second);
  if (genusDistance === DISTANCE.none || first.suffix === second.suffix) return genusDistance;

  const areBinomials = first.parts.length === 2 && second.parts.length === 2;
  const isSameSpecies = isSimilarSpelling(first.epithet, second.epithet);
  if (isSameSpecies && getSuffixStems(first) === getSuffixStems(second)) {
    // Latin endings change with the genus. Within one genus, another ending is a misspelling.
    return genusDistance === DISTANCE.synonym ? DISTANCE.synonym : DISTANCE.misspelling;
  }
  if (areBinomials) return isSameSpecies ? DISTANCE.misspelling : DISTANCE.none;
  if (hasMisspelledSuffix(first, second)) return DISTANCE.misspelling;
  return isSameSpecies ? DISTANCE.relative : DISTANCE.none;
}
