import { NAME_QUALIFIERS } from '../../../constants/names/nameTerms';
import { isWithinEditDistance } from '../../common/editDistance';
import type { PlantFields } from '../plants/plant';
import { hasSharedMove, isKnownGenus, resolveGenus } from './genus';
import { getLatinStem } from './latinEndings';
import type { ParsedName } from './parseName';
import { isSimilarSpelling, isSimilarWord } from './spelling';

export type MatchType = 'exact' | 'synonym' | 'fuzzy' | 'none';
export type PlantNameFields = Pick<PlantFields, 'name' | 'variety' | 'fieldNumber'>;

/** The distances between two names. `misspelling` and `relative` are both reported as `fuzzy`. */
export const DISTANCE = { exact: 0, synonym: 1, misspelling: 2, relative: 3, none: 4 } as const;

/** Shorter suffixes are compared as epithets only. */
const MIN_MULTIWORD_SUFFIX_LENGTH = 9;

function isInitialOf(initial: string, word: string): boolean {
  return /^[a-z]$/.test(initial) && word.startsWith(initial);
}

function measureGenusDistance(first: ParsedName, second: ParsedName): number {
  if (first.genus === second.genus) return DISTANCE.exact;
  const { epithet } = first;
  const genus = resolveGenus(first.genus);
  const otherGenus = resolveGenus(second.genus);
  const isSameGenus =
    isInitialOf(first.genus, second.genus) ||
    isInitialOf(second.genus, first.genus) ||
    genus.expansions.some((name) => otherGenus.expansions.includes(name));
  if (isSameGenus) return DISTANCE.exact;
  // Almost any two initials expand to a pair of related genera, so one genus must be complete.
  const isMoved =
    (genus.isKnown || otherGenus.isKnown) &&
    hasSharedMove(genus.expansionMoves, otherGenus.expansionMoves, epithet);
  if (isMoved) return DISTANCE.synonym;
  if (genus.isKnown && otherGenus.isKnown) return DISTANCE.none;
  const isSimilar =
    genus.candidates.some((name) => otherGenus.candidates.includes(name)) ||
    hasSharedMove(genus.candidateMoves, otherGenus.candidateMoves, epithet) ||
    isSimilarSpelling(genus.spelling, otherGenus.spelling);
  return isSimilar ? DISTANCE.misspelling : DISTANCE.none;
}

export function getSuffixStems({ parts }: ParsedName): string {
  return parts.slice(1).map(getLatinStem).join('');
}

/** Finds a typo that changed how the suffix splits into parts. */
function hasMisspelledSuffix({ parts, suffix }: ParsedName, other: ParsedName): boolean {
  return (
    parts.length !== other.parts.length &&
    suffix.length >= MIN_MULTIWORD_SUFFIX_LENGTH &&
    isWithinEditDistance(suffix, other.suffix, 1) &&
    !/\d/.test(suffix + other.suffix)
  );
}

/** False for "Echeveria" and "Echeveria sp.", which name no particular plant. */
function hasEpithet({ epithet }: ParsedName): boolean {
  return epithet !== '' && !NAME_QUALIFIERS.has(epithet);
}

function measureSingleWordDistance(first: ParsedName, second: ParsedName): number {
  const isMisspelled =
    first.suffix === second.suffix &&
    !(isKnownGenus(first.genus) && isKnownGenus(second.genus)) &&
    isSimilarWord(first.genus, second.genus);
  return isMisspelled ? DISTANCE.misspelling : DISTANCE.none;
}

/** Returns one of the `DISTANCE` values. */
export function measureNameDistance(first: ParsedName, second: ParsedName): number {
  if (first.key === second.key) return DISTANCE.exact;
  if (!hasEpithet(first) || !hasEpithet(second)) return measureSingleWordDistance(first, second);

  const genusDistance = measureGenusDistance(first, second);
  if (genusDistance === DISTANCE.none || first.suffix === second.suffix) return genusDistance;

  // Latin endings change with the genus. Within one genus, another ending is a misspelling.
  if (genusDistance === DISTANCE.synonym && getSuffixStems(first) === getSuffixStems(second)) {
    return DISTANCE.synonym;
  }
  if (hasMisspelledSuffix(first, second)) return DISTANCE.misspelling;
  if (!isSimilarWord(first.epithet, second.epithet)) return DISTANCE.none;
  const areBinomials = first.parts.length === 2 && second.parts.length === 2;
  return areBinomials ? DISTANCE.misspelling : DISTANCE.relative;
}
