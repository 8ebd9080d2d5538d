import { collapseWhitespace, foldText } from '../../common/text';
import { getGenusName } from '../names/getGenusName';
import type { Plant } from '../plants/plant';
import { compareSortValues, sortPlantsByName } from '../plants/plantSort';
import type { Activity, ActivityByPlantId, CareCriteria } from './history';
import { rankByInactivity } from './inactivity';
import { getAddedDate, isOwned } from './ownedPlants';
import { isInPeriod, type Period } from './period';

export const MONEY_KINDS = ['spending', 'income', 'undatedSpending'] as const;

export type MoneyKind = (typeof MONEY_KINDS)[number];

export function getAmount(plant: Plant, kind: MoneyKind): number {
  return (kind === 'income' ? plant.salePriceAmount : plant.priceAmount) ?? 0;
}

export function getCurrency(plant: Plant, kind: MoneyKind): string {
  return kind === 'income' ? (plant.saleCurrency ?? plant.currency) : plant.currency;
}

/** Causes that differ only in case, accents or spacing have the same key. */
export function getCauseKey(cause: string | null): string {
  return foldText(collapseWhitespace(cause ?? ''));
}

function isAdded(plant: Plant, period: Period): boolean {
  return isInPeriod(getAddedDate(plant), period);
}

function isSold({ status, statusChangedDate }: Plant, period: Period): boolean {
  return status === 'sold' && isInPeriod(statusChangedDate, period);
}

/** A figure and its list apply the same condition, so they cannot disagree. */
const CONDITIONS = {
  owned: isOwned,
  added: isAdded,
  lost: ({ status, statusChangedDate }, period) =>
    status === 'dead' && isInPeriod(statusChangedDate, period),
  passedOn: ({ status, statusChangedDate }, period) =>
    (status === 'sold' || status === 'given_away') && isInPeriod(statusChangedDate, period),
  spending: (plant, period) =>
    getAmount(plant, 'spending') > 0 && isInPeriod(plant.purchaseDate, period),
  income: (plant, period) => getAmount(plant, 'income') > 0 && isSold(plant, period),
  // The day of an import is no date of payment, so these prices are in no year's spending.
  undatedSpending: (plant, period) =>
    getAmount(plant, 'spending') > 0 &&
    !isInPeriod(plant.purchaseDate, period) &&
    isAdded(plant, period),
  unpriced: (plant, period) => plant.priceAmount === null && isAdded(plant, period),
  unpricedSales: (plant, period) => plant.salePriceAmount === null && isSold(plant, period),
} satisfies Record<string, (plant: Plant, period: Period) => boolean>;

export type Condition = keyof typeof CONDITIONS;

/** A number on the Insights screen, described by the plants that it opens. */
export type Figure =
  | { kind: Exclude<Condition, MoneyKind> }
  | { kind: MoneyKind; currency: string }
  | { kind: 'genus'; genus: string | null }
  | { kind: 'cause'; cause: string | null }
  | ({ kind: 'care' } & CareCriteria)
  | { kind: 'inactivity'; activity: Activity };

export function filterByCondition(plants: Plant[], condition: Condition, period: Period): Plant[] {
  const meetsCondition = CONDITIONS[condition];
  return plants.filter((plant) => meetsCondition(plant, period));
}

function sortDescending(
  plants: Plant[],
  getValue: (plant: Plant) => string | number | null,
): Plant[] {
  return plants
    .map((plant) => ({ plant, value: getValue(plant) }))
    .sort((first, second) => compareSortValues(first.value, second.value, false))
    .map(({ plant }) => plant);
}

interface FigureContext {
  period: Period;
  /** The logs or photos that the figure counts. */
  activities: ActivityByPlantId;
  collator: Intl.Collator;
}

/** Orders the plants by the value that `figure` counts, the latest or largest first, or by name. */
export function listFigurePlants(
  plants: Plant[],
  figure: Figure,
  { period, activities, collator }: FigureContext,
): Plant[] {
  const filterPlants = (condition: Condition): Plant[] =>
    filterByCondition(plants, condition, period);

  switch (figure.kind) {
    case 'owned':
    case 'unpriced':
    case 'unpricedSales':
      return sortPlantsByName(filterPlants(figure.kind), collator);
    case 'genus':
      return sortPlantsByName(
        filterPlants('owned').filter(({ name }) => getGenusName(name) === figure.genus),
        collator,
      );
    case 'added':
      return sortDescending(filterPlants('added'), getAddedDate);
    case 'lost':
    case 'passedOn':
      return sortDescending(filterPlants(figure.kind), (plant) => plant.statusChangedDate);
    case 'cause': {
      const causeKey = getCauseKey(figure.cause);
      return sortDescending(
        filterPlants('lost').filter(({ statusReason }) => getCauseKey(statusReason) === causeKey),
        (plant) => plant.statusChangedDate,
      );
    }
    case 'spending':
    case 'undatedSpending':
    case 'income': {
      const { kind, currency } = figure;
      return sortDescending(
        filterPlants(kind).filter((plant) => getCurrency(plant, kind) === currency),
        (plant) => getAmount(plant, kind),
      );
    }
    case 'care':
      return sortDescending(
        plants.filter(({ id }) => activities.has(id)),
        ({ id }) => activities.get(id)?.lastDate ?? null,
      );
    case 'inactivity':
      return rankByInactivity(plants, activities, period);
  }
}
