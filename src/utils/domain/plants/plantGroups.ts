import { memoizeByText } from '../../common/memoizeByText';
import { getGenusName, NAME_CACHE_SIZE } from '../names/getGenusName';
import { normalizeSearchText } from '../search/searchText';
import type { Plant } from './plant';
import { compareSortValues, groupByCurrency, type PlantSort } from './plantSort';

/** The plants of one genus, or the plants without a genus whose names share an initial. */
interface NameGroup {
  type: 'name';
  genus: string | null;
  /** `null` for names that start with a digit, a symbol or an ideograph. */
  initial: string | null;
  plants: Plant[];
}

interface CurrencyGroup {
  type: 'currency';
  /** `null` for the plants without a price. */
  currency: string | null;
  plants: Plant[];
}

export type PlantGroup = NameGroup | CurrencyGroup;

const MIN_PLANT_COUNT_FOR_GENUS_GROUPS = 50;
/** A Latin letter, a katakana, or the first consonant of a Hangul syllable. */
const INITIAL_PATTERN = /^[a-zァ-ン\u1100-\u1112]/;

function parseInitial(name: string): string | null {
  const decomposedName = normalizeSearchText(name).normalize('NFD');
  return INITIAL_PATTERN.exec(decomposedName)?.[0].toUpperCase() ?? null;
}

// The list is regrouped after every write, and `normalize` is slow on Hermes.
const getInitial = memoizeByText(parseInitial, NAME_CACHE_SIZE);

function groupByName(plants: Plant[], sortAsc: boolean): NameGroup[] {
  const groupsByKey = new Map<string | null, NameGroup>();
  for (const plant of plants) {
    const genus = getGenusName(plant.name);
    const initial = genus?.charAt(0) ?? getInitial(plant.name);
    const key = genus ?? initial;
    const group = groupsByKey.get(key) ?? { type: 'name', genus, initial, plants: [] };
    group.plants.push(plant);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()].sort(
    (first, second) =>
      compareSortValues(first.initial, second.initial, sortAsc) ||
      compareSortValues(first.genus, second.genus, sortAsc),
  );
}

/** Splits `sortedPlants` into the groups that get a heading. Returns `null` for a plain list. */
export function groupPlants(
  sortedPlants: Plant[],
  { sortKey, sortAsc }: PlantSort,
): PlantGroup[] | null {
  if (sortKey === 'name' && sortedPlants.length >= MIN_PLANT_COUNT_FOR_GENUS_GROUPS) {
    const groups = groupByName(sortedPlants, sortAsc);
    return groups.length > 1 ? groups : null;
  }
  if (sortKey === 'priceAmount') {
    const groups = groupByCurrency(sortedPlants).map(([currency, plants]): CurrencyGroup => ({
      type: 'currency',
      currency,
      plants,
    }));
    return groups.filter(({ currency }) => currency !== null).length > 1 ? groups : null;
  }
  return null;
}
