import { appendValue, type Multimap } from '../../common/multimap';
import { DISTANCE, getSuffixStems, measureNameDistance } from '../../domain/names/matchNames';
import { listEntryVariants, listQueryVariants } from '../../domain/names/nameVariants';
import type { ParsedName } from '../../domain/names/parseName';
import type { PlantRecord } from '../../domain/plants/plant';

/** Returns groups of equivalent plants, the closest first. A group is the same array on each call. */
export type PlantLookup = (query: PlantRecord) => PlantRecord[][];

/** What a name keeps when its genus is abbreviated or revised. */
function getStemKey(name: ParsedName): string {
  return name.parts.length > 1 ? getSuffixStems(name) : name.key;
}

/**
 * Finds the plants with an equal name or a synonym. `findNameMatches` also visits every relative,
 * which is quadratic over a list of one species.
 */
export function createSynonymLookup(plants: PlantRecord[]): PlantLookup {
  const plantsByKey: Multimap<PlantRecord> = new Map();
  const namesByStemKey: Multimap<ParsedName> = new Map();
  for (const plant of plants) {
    for (const { name, minDistance } of listEntryVariants(plant)) {
      if (minDistance !== DISTANCE.exact) continue;
      if (!plantsByKey.has(name.key)) appendValue(namesByStemKey, getStemKey(name), name);
      appendValue(plantsByKey, name.key, plant);
    }
  }

  function listEquivalentNames(name: ParsedName): ParsedName[] {
    const candidates = namesByStemKey.get(getStemKey(name)) ?? [];
    const isEquivalent = (candidate: ParsedName): boolean =>
      measureNameDistance(name, candidate) <= DISTANCE.synonym;
    return [name, ...candidates.filter(isEquivalent)];
  }

  return (query) =>
    listQueryVariants(query)
      .filter(({ minDistance }) => minDistance <= DISTANCE.synonym)
      .flatMap(({ name }) => listEquivalentNames(name))
      .map(({ key }) => plantsByKey.get(key) ?? []);
}
