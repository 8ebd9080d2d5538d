import type { PLANT_SORT_KEYS } from '../../../constants/plants';
import { getFullName, type Plant } from './plant';

export type PlantSortKey = (typeof PLANT_SORT_KEYS)[number];

export interface PlantSort {
  sortKey: PlantSortKey;
  sortAsc: boolean;
}

/** The index of each distinct full name in alphabetical order. */
export type NameRanks = ReadonlyMap<string, number>;

/** Collation is slow on Hermes, so callers reuse the result until a name changes. */
export function rankNames(fullNames: string[], collator: Intl.Collator): NameRanks {
  const sortedNames = [...new Set(fullNames)].sort(collator.compare);
  return new Map(sortedNames.map((name, index) => [name, index]));
}

/** Empty values sort last in both directions. Ties are ordered by name. */
export function sortPlants(plants: Plant[], sort: PlantSort, nameRanks: NameRanks): Plant[] {
  const { sortKey, sortAsc } = sort;
  const direction = sortAsc ? 1 : -1;
  return plants
    .map((plant) => {
      const nameRank = nameRanks.get(getFullName(plant)) ?? 0;
      return { plant, nameRank, value: sortKey === 'name' ? nameRank : plant[sortKey] };
    })
    .sort((first, second) => {
      if (first.value === second.value) return first.nameRank - second.nameRank;
      if (first.value === null) return 1;
      if (second.value === null) return -1;
      return first.value < second.value ? -direction : direction;
    })
    .map(({ plant }) => plant);
}
