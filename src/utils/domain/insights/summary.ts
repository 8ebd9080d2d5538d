import { appendValue } from '../../common/multimap';
import { type CalendarDate, getDateParts } from '../calendar/calendarDate';
import { getGenusName } from '../names/getGenusName';
import type { Plant } from '../plants/plant';
import { filterByCondition, getAmount, getCauseKey, getCurrency, type MoneyKind } from './figures';
import { getAddedDate } from './ownedPlants';
import type { Period } from './period';

export interface GroupCount {
  /** `null` for the plants without a genus or a cause. */
  name: string | null;
  plantCount: number;
}

export interface MoneyTotal {
  kind: MoneyKind;
  currency: string;
  /** In hundredths of `currency`. */
  amount: number;
  plantCount: number;
}

/** The largest group is first, and the group of the empty key is last. */
function groupPlants(plants: Plant[], getKey: (plant: Plant) => string): [string, Plant[]][] {
  const plantsByKey = new Map<string, Plant[]>();
  for (const plant of plants) appendValue(plantsByKey, getKey(plant), plant);
  return [...plantsByKey].sort(
    ([firstKey, firstPlants], [secondKey, secondPlants]) =>
      Number(firstKey === '') - Number(secondKey === '') ||
      secondPlants.length - firstPlants.length,
  );
}

export function countOwnedByGenus(plants: Plant[], period: Period): GroupCount[] {
  const ownedPlants = filterByCondition(plants, 'owned', period);
  return groupPlants(ownedPlants, ({ name }) => getGenusName(name) ?? '').map(([genus, group]) => ({
    name: genus || null,
    plantCount: group.length,
  }));
}

/** Each cause is spelled as on its first plant. */
export function countLossesByCause(plants: Plant[], period: Period): GroupCount[] {
  const lostPlants = filterByCondition(plants, 'lost', period);
  return groupPlants(lostPlants, ({ statusReason }) => getCauseKey(statusReason)).map(
    ([, group]) => ({
      name: group[0]?.statusReason ?? null,
      plantCount: group.length,
    }),
  );
}

/** Returns one total per currency, because different currencies are never added together. */
export function calculateTotals(plants: Plant[], kind: MoneyKind, period: Period): MoneyTotal[] {
  const paidPlants = filterByCondition(plants, kind, period);
  return groupPlants(paidPlants, (plant) => getCurrency(plant, kind)).map(([currency, group]) => ({
    kind,
    currency,
    amount: group.reduce((total, plant) => total + getAmount(plant, kind), 0),
    plantCount: group.length,
  }));
}

/** Returns this year and each earlier one in which anything was recorded, the latest first. */
export function listYears(plants: Plant[], historyYears: number[], today: CalendarDate): number[] {
  const dates = new Set([today]);
  for (const plant of plants) {
    dates.add(getAddedDate(plant) ?? today).add(plant.statusChangedDate ?? today);
  }
  const years = new Set([...historyYears, ...Array.from(dates, (date) => getDateParts(date).year)]);
  const currentYear = getDateParts(today).year;
  return [...years].filter((year) => year <= currentYear).sort((first, second) => second - first);
}
