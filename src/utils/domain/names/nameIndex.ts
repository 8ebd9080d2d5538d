import { appendValue, collectValues, type Multimap } from '../../common/multimap';
import { type CandidateIndex, createCandidateIndex, iterateCandidates } from './candidateIndex';
import { isIncompleteGenus, isKnownGenus } from './genus';
import { DISTANCE, type MatchType, measureNameDistance, type PlantNameFields } from './matchNames';
import {
  listEntryVariants,
  listFragments,
  listQueryVariants,
  type NameVariant,
} from './nameVariants';
import type { ParsedName } from './parseName';
import { createSpelling } from './spelling';
import { findSimilarWords } from './spellingIndex';
import { splitName } from './splitName';

export interface NameMatch {
  entryIndex: number;
  matchType: Exclude<MatchType, 'none'>;
}

interface EntryVariant extends NameVariant {
  entryIndex: number;
}

interface EntryDistance {
  entryIndex: number;
  distance: number;
}

export interface NameIndex {
  variantsByKey: Multimap<EntryVariant>;
  variantsByFragment: Multimap<EntryVariant>;
  candidateIndex: CandidateIndex<EntryVariant>;
}

export function createNameIndex(entries: PlantNameFields[]): NameIndex {
  return indexNameVariants(entries.map(listEntryVariants));
}

/** `variantLists` holds the `listEntryVariants` of each entry. */
export function indexNameVariants(variantLists: NameVariant[][]): NameIndex {
  const variants = variantLists.flatMap((entryVariants, entryIndex) =>
    entryVariants.map(({ name, minDistance, isShortened }) => ({
      name,
      minDistance,
      isShortened,
      entryIndex,
    })),
  );
  const variantsByKey: Multimap<EntryVariant> = new Map();
  const variantsByFragment: Multimap<EntryVariant> = new Map();
  for (const variant of variants) {
    appendValue(variantsByKey, variant.name.key, variant);
    if (variant.minDistance === DISTANCE.exact) {
      listFragments(variant.name).forEach((key) => appendValue(variantsByFragment, key, variant));
    }
  }
  return { variantsByKey, variantsByFragment, candidateIndex: createCandidateIndex(variants) };
}

/** Finds the entries that are a fragment of `name`, or of which `name` is a fragment. */
function findFragmentMatches(index: NameIndex, name: ParsedName): EntryVariant[] {
  const shorterVariants = [...collectValues(index.variantsByKey, listFragments(name))].filter(
    (variant) => !isKnownGenus(variant.name.genus),
  );
  if (isKnownGenus(name.genus)) return shorterVariants;
  return shorterVariants.concat(index.variantsByFragment.get(name.key) ?? []);
}

function* compareVariants(
  queryVariant: NameVariant,
  entryVariants: Iterable<EntryVariant>,
): Generator<EntryDistance> {
  for (const { name, minDistance, isShortened, entryIndex } of entryVariants) {
    if (isShortened && queryVariant.isShortened) continue;
    const nameDistance = measureNameDistance(queryVariant.name, name);
    const distance = Math.max(nameDistance, minDistance, queryVariant.minDistance);
    if (distance !== DISTANCE.none) yield { entryIndex, distance };
  }
}

/** An entry can occur more than once. */
function* iterateMatches(index: NameIndex, query: PlantNameFields): Generator<EntryDistance> {
  for (const variant of listQueryVariants(query)) {
    yield* compareVariants(variant, index.variantsByKey.get(variant.name.key) ?? []);
    yield* compareVariants(variant, iterateCandidates(index.candidateIndex, variant.name));
    if (variant.minDistance !== DISTANCE.exact) continue;
    for (const { entryIndex } of findFragmentMatches(index, variant.name)) {
      yield { entryIndex, distance: DISTANCE.relative };
    }
  }
}

function getMatchType(distance: number): NameMatch['matchType'] {
  if (distance === DISTANCE.exact) return 'exact';
  return distance === DISTANCE.synonym ? 'synonym' : 'fuzzy';
}

/** Returns the entries that match `query`: the closest first, then in the order of the entries. */
export function findNameDistances(index: NameIndex, query: PlantNameFields): EntryDistance[] {
  const closestMatches = new Map<number, EntryDistance>();
  for (const match of iterateMatches(index, query)) {
    const previousDistance = closestMatches.get(match.entryIndex)?.distance ?? DISTANCE.none;
    if (match.distance < previousDistance) closestMatches.set(match.entryIndex, match);
  }
  return [...closestMatches.values()].sort(
    (first, second) => first.distance - second.distance || first.entryIndex - second.entryIndex,
  );
}

/** Like `findNameDistances`, with each distance as a match type. */
export function findNameMatches(index: NameIndex, query: PlantNameFields): NameMatch[] {
  return findNameDistances(index, query).map(({ entryIndex, distance }) => ({
    entryIndex,
    matchType: getMatchType(distance),
  }));
}

/** If `query` is a genus alone, possibly misspelled, returns the indexes of that genus's entries. */
export function findGenusEntries({ candidateIndex }: NameIndex, query: string): number[] {
  const [word, ...otherParts] = splitName(query);
  if (word === undefined || otherParts.length > 0 || isIncompleteGenus(word)) return [];
  // Two known genera are distinct however alike they are, and two unknown words need not be genera.
  const isSameGenus = (genus: string): boolean =>
    genus === word ? isKnownGenus(word) : isKnownGenus(genus) !== isKnownGenus(word);
  return findSimilarWords(candidateIndex.genusSpellings, createSpelling(word))
    .filter(isSameGenus)
    .flatMap((genus) => candidateIndex.itemsByGenus.get(genus) ?? [])
    .map(({ entryIndex }) => entryIndex);
}

/** If `query` is a collector's code and number, returns the indexes of the entries that have it. */
export function findFieldNumberEntries({ variantsByFragment }: NameIndex, query: string): number[] {
  if (!/\d/.test(query)) return [];
  const numberPart = splitName(query).join('');
  return (variantsByFragment.get(numberPart) ?? [])
    .filter(({ name }) => name.parts.includes(numberPart))
    .map(({ entryIndex }) => entryIndex);
}
