import { getFullName } from '../plant';
import {
  DISTANCE,
  hasEpithet,
  measureNameDistance,
  type MatchType,
  type PlantNameFields,
} from './matchNames';
import { appendValue, collectValues, type Multimap } from './multimap';
import {
  isDistinctivePart,
  listEntryVariants,
  listQueryVariants,
  type NameVariant,
} from './nameVariants';
import type { ParsedName } from './parseName';
import { getBlockingKeys } from './spelling';

export interface NameMatch {
  entryIndex: number;
  matchType: Exclude<MatchType, 'none'>;
}

/** A variant, and the entries that share it. */
interface Posting {
  variant: NameVariant;
  entryIndexes: number[];
}

export interface NameIndex {
  postingsByKey: Multimap<Posting>;
  postingsByFragment: Multimap<Posting>;
  postingsByBlockingKey: Multimap<Posting>;
}

/** Returns the keys that a label without a Latin genus may have, such as "Lola" or "白鯨". */
function listFragments({ parts, suffix, genus, epithet }: ParsedName): string[] {
  const fragments = parts.slice(1).filter(isDistinctivePart);
  return parts.length > 2 ? [...fragments, suffix, genus.spelling.text + epithet.text] : fragments;
}

function listBlockingKeys(name: ParsedName, genusInitials: string[]): string[] {
  const keys: string[] = [];
  for (const wordKey of getBlockingKeys(hasEpithet(name) ? name.epithet : name.genus.spelling)) {
    genusInitials.forEach((initial) => keys.push(initial + wordKey));
  }
  return keys;
}

function addPosting(index: NameIndex, posting: Posting): void {
  const { name, minDistance } = posting.variant;
  appendValue(index.postingsByKey, name.key, posting);
  for (const key of listBlockingKeys(name, name.genus.initials)) {
    appendValue(index.postingsByBlockingKey, key, posting);
  }
  if (minDistance === DISTANCE.exact) {
    listFragments(name).forEach((key) => appendValue(index.postingsByFragment, key, posting));
  }
}

export function createNameIndex(entries: PlantNameFields[]): NameIndex {
  const index: NameIndex = {
    postingsByKey: new Map(),
    postingsByFragment: new Map(),
    postingsByBlockingKey: new Map(),
  };
  const entryIndexesByText: Multimap<number> = new Map();
  entries.forEach((entry, entryIndex) => {
    const text = `${getFullName(entry)}\0${entry.fieldNumber ?? ''}`;
    const entryIndexes = entryIndexesByText.get(text) ?? [];
    if (entryIndexes.length === 0) {
      entryIndexesByText.set(text, entryIndexes);
      listEntryVariants(entry).forEach((variant) => addPosting(index, { variant, entryIndexes }));
    }
    entryIndexes.push(entryIndex);
  });
  return index;
}

function findCandidates(index: NameIndex, name: ParsedName): Set<Posting> {
  const blockingKeys = listBlockingKeys(name, name.genus.relatedInitials);
  const candidates = collectValues(index.postingsByBlockingKey, blockingKeys);
  index.postingsByKey.get(name.key)?.forEach((posting) => candidates.add(posting));
  return candidates;
}

/** Finds the entries that are a fragment of `name`, or of which `name` is a fragment. */
function findFragmentMatches(index: NameIndex, name: ParsedName): Posting[] {
  const shorterNames = [...collectValues(index.postingsByKey, listFragments(name))].filter(
    ({ variant }) => !variant.name.genus.isKnown,
  );
  const longerNames = name.genus.isKnown ? [] : (index.postingsByFragment.get(name.key) ?? []);
  return shorterNames.concat(longerNames);
}

function measureVariantDistance(first: NameVariant, second: NameVariant): number {
  if (first.isShortened && second.isShortened) return DISTANCE.none;
  const nameDistance = measureNameDistance(first.name, second.name);
  return Math.max(nameDistance, first.minDistance, second.minDistance);
}

function getMatchType(distance: number): NameMatch['matchType'] {
  if (distance === DISTANCE.exact) return 'exact';
  return distance === DISTANCE.synonym ? 'synonym' : 'fuzzy';
}

/** Returns the entries that match `query`: the closest first, then in the order of the entries. */
export function findNameMatches(index: NameIndex, query: PlantNameFields): NameMatch[] {
  const distancesByEntryIndex = new Map<number, number>();
  const recordMatch = ({ entryIndexes }: Posting, distance: number): void => {
    if (distance === DISTANCE.none) return;
    for (const entryIndex of entryIndexes) {
      const previousDistance = distancesByEntryIndex.get(entryIndex) ?? DISTANCE.none;
      distancesByEntryIndex.set(entryIndex, Math.min(distance, previousDistance));
    }
  };

  for (const variant of listQueryVariants(query)) {
    for (const posting of findCandidates(index, variant.name)) {
      recordMatch(posting, measureVariantDistance(variant, posting.variant));
    }
    if (variant.minDistance === DISTANCE.exact) {
      for (const posting of findFragmentMatches(index, variant.name)) {
        recordMatch(posting, DISTANCE.relative);
      }
    }
  }
  return Array.from(distancesByEntryIndex, ([entryIndex, distance]) => ({ entryIndex, distance }))
    .sort(
      (first, second) => first.distance - second.distance || first.entryIndex - second.entryIndex,
    )
    .map(({ entryIndex, distance }) => ({ entryIndex, matchType: getMatchType(distance) }));
}
