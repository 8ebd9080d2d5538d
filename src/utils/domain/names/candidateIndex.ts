import { appendValue, collectValues, type Multimap } from '../../common/multimap';
import { resolveGenus } from './genus';
import type { ParsedName } from './parseName';
import { createSpelling } from './spelling';
import { createSpellingIndex, findSimilarWords, type SpellingIndex } from './spellingIndex';

interface Named {
  name: ParsedName;
}

/** The items of one genus, by epithet and by suffix. */
interface GenusPartition<Item> {
  itemsByTerm: Multimap<Item>;
  terms: SpellingIndex;
}

/** Narrows a collection to the few items worth comparing with a name: by genus, then by epithet. */
export interface CandidateIndex<Item> {
  itemsByGenus: Multimap<Item>;
  /** The keys of `itemsByGenus`, by initial and by the known genera that they may stand for. */
  generaByAlias: Multimap<string>;
  genusSpellings: SpellingIndex;
  /** Each is created when a query first reaches its genus, which keeps indexing fast. */
  partitions: Map<string, GenusPartition<Item>>;
}

export function createCandidateIndex<Item extends Named>(items: Item[]): CandidateIndex<Item> {
  const itemsByGenus: Multimap<Item> = new Map();
  items.forEach((item) => appendValue(itemsByGenus, item.name.genus, item));
  const generaByAlias: Multimap<string> = new Map();
  for (const genus of itemsByGenus.keys()) {
    const aliases = [genus.charAt(0), ...resolveGenus(genus).candidates];
    aliases.forEach((alias) => appendValue(generaByAlias, alias, genus));
  }
  const genusSpellings = createSpellingIndex(itemsByGenus.keys());
  return { itemsByGenus, generaByAlias, genusSpellings, partitions: new Map() };
}

function listTerms({ epithet, suffix }: ParsedName): string[] {
  return epithet === suffix ? [epithet] : [epithet, suffix];
}

function getPartition<Item extends Named>(
  index: CandidateIndex<Item>,
  genus: string,
): GenusPartition<Item> {
  let partition = index.partitions.get(genus);
  if (!partition) {
    const itemsByTerm: Multimap<Item> = new Map();
    for (const item of index.itemsByGenus.get(genus) ?? []) {
      listTerms(item.name).forEach((term) => appendValue(itemsByTerm, term, item));
    }
    partition = { itemsByTerm, terms: createSpellingIndex(itemsByTerm.keys()) };
    index.partitions.set(genus, partition);
  }
  return partition;
}

function findRelatedGenera(index: CandidateIndex<Named>, genus: string): Set<string> {
  const { spelling, relatedGenera } = resolveGenus(genus);
  const genera = collectValues(index.generaByAlias, [genus, ...relatedGenera]);
  findSimilarWords(index.genusSpellings, spelling).forEach((word) => genera.add(word));
  const initial = genus.charAt(0);
  return index.itemsByGenus.has(initial) ? genera.add(initial) : genera;
}

/** Yields the items that may match `name`. An item can occur more than once. */
export function* iterateCandidates<Item extends Named>(
  index: CandidateIndex<Item>,
  name: ParsedName,
): Generator<Item> {
  const spellings = listTerms(name).map(createSpelling);
  for (const genus of findRelatedGenera(index, name.genus)) {
    const { itemsByTerm, terms } = getPartition(index, genus);
    for (const term of spellings.flatMap((spelling) => findSimilarWords(terms, spelling))) {
      yield* itemsByTerm.get(term) ?? [];
    }
  }
}
