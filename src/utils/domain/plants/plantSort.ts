import type { PLANT_SORT_KEYS } from '../../../constants/plants';
import { appendValue } from '../../common/multimap';
import type { CalendarDate } from '../calendar/calendarDate';
import type { SeasonConfig } from '../care/seasons';
import { getPlannedWateringDate } from '../care/watering';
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

/** For a part of the collection, since it collates on every call. */
export function sortPlantsByName<Named extends Pick<Plant, 'name' | 'variety'>>(
  plants: Named[],
  collator: Intl.Collator,
): Named[] {
  return [...plants].sort((first, second) =>
    collator.compare(getFullName(first), getFullName(second)),
  );
}

interface SortContext {
  nameRanks: NameRanks;
  today: CalendarDate;
  seasonConfig: SeasonConfig;
}

type SortValue = string | number | null;

/** `null` sorts last in both directions. Text is compared by code unit. */
export function compareSortValues(first: SortValue, second: SortValue, sortAsc: boolean): number {
  if (first === second) return 0;
  if (first === null) return 1;
  if (second === null) return -1;
  const direction = sortAsc ? 1 : -1;
  return first < second ? -direction : direction;
}

/**
 * Splits `plants` by the currency of their price, and keeps their order. The most used currency is
 * first, and the plants without a price are last, under `null`.
 */
export function groupByCurrency(plants: Plant[]): [currency: string | null, plants: Plant[]][] {
  const plantsByCurrency = new Map<string | null, Plant[]>();
  for (const plant of plants) {
    appendValue(plantsByCurrency, plant.priceAmount === null ? null : plant.currency, plant);
  }
  return [...plantsByCurrency].sort(
    ([firstCurrency, firstPlants], [secondCurrency, secondPlants]) => {
      if (firstCurrency === null) return 1;
      if (secondCurrency === null) return -1;
      return secondPlants.length - firstPlants.length || (firstCurrency < secondCurrency ? -1 : 1);
    },
  );
}

/**
 * Empty values sort last in both directions, and ties are ordered by name. Prices are compared only
 * within one currency.
 */
export function sortPlants(
  plants: Plant[],
  { sortKey, sortAsc }: PlantSort,
  { nameRanks, today, seasonConfig }: SortContext,
): Plant[] {
  function getSortValue(plant: Plant, nameRank: number): SortValue {
    if (sortKey === 'name') return nameRank;
    if (sortKey === 'nextWateringDate') return getPlannedWateringDate(plant, today, seasonConfig);
    return plant[sortKey];
  }

  const sortedPlants = plants
    .map((plant) => {
      const nameRank = nameRanks.get(getFullName(plant)) ?? 0;
      return { plant, nameRank, value: getSortValue(plant, nameRank) };
    })
    .sort(
      (first, second) =>
        compareSortValues(first.value, second.value, sortAsc) || first.nameRank - second.nameRank,
    )
    .map(({ plant }) => plant);
  return sortKey === 'priceAmount'
    ? groupByCurrency(sortedPlants).flatMap(([, currencyPlants]) => currencyPlants)
    : sortedPlants;
}
