import type { TFunction } from 'i18next';
import type { Figure } from '../domain/insights/figures';
import type { ActivityByPlantId } from '../domain/insights/history';
import { getInactivityStartDate } from '../domain/insights/inactivity';
import { getAddedDate } from '../domain/insights/ownedPlants';
import type { Period } from '../domain/insights/period';
import type { Plant } from '../domain/plants/plant';
import type { Formatters } from './formatters';
import { joinDetails } from './joinDetails';
import { formatDuration } from './timeSpan';

export function describeYear(year: number | null, t: TFunction): string {
  return year === null ? t('insights.allTime') : String(year);
}

/** Returns `undefined` for a figure of today, which needs no date. */
export function describeReferenceDate({ isPast, year }: Period, t: TFunction): string | undefined {
  return isPast ? t('insights.endOfYear', { year }) : undefined;
}

export function getFigureTitle(figure: Figure, t: TFunction, formatters: Formatters): string {
  switch (figure.kind) {
    case 'genus':
      return figure.genus ?? t('insights.unknownGenus');
    case 'cause':
      return figure.cause ?? t('insights.noCause');
    case 'care':
      return joinDetails([
        figure.type === null ? t('careLog.title') : t(`careType.${figure.type}`),
        figure.month === null ? null : formatters.formatMonthName(figure.month, 'month'),
      ]);
    case 'inactivity':
      return t(`insights.${figure.activity}.title`);
    default:
      return t(`insights.figures.${figure.kind}`);
  }
}

const DEFINITION_KEYS = {
  added: 'added',
  lost: 'statusDate',
  passedOn: 'statusDate',
  cause: 'statusDate',
  spending: 'spending',
  undatedSpending: 'spending',
  income: 'income',
  unpriced: 'unpriced',
  unpricedSales: 'unpriced',
  care: 'care',
} as const;

/** Says which plants `figure` counts. */
export function getFigureDefinition(figure: Figure, { isPast }: Period, t: TFunction): string {
  switch (figure.kind) {
    case 'owned':
    case 'genus':
      return t(`insights.definitions.${isPast ? 'ownedInPastYear' : 'owned'}`);
    case 'inactivity':
      return t(`insights.definitions.${figure.activity}`);
    default:
      return t(`insights.definitions.${DEFINITION_KEYS[figure.kind]}`);
  }
}

interface FigureTextContext {
  period: Period;
  activities: ActivityByPlantId;
  t: TFunction;
  formatters: Formatters;
}

/** Returns the value for which `figure` counts `plant`, or `null` if every row shows it anyway. */
export function describeFigurePlant(
  plant: Plant,
  figure: Figure,
  { period, activities, t, formatters: { formatDate, formatPrice } }: FigureTextContext,
): string | null {
  const activity = activities.get(plant.id);
  switch (figure.kind) {
    case 'added': {
      const addedDate = getAddedDate(plant);
      return addedDate && formatDate(addedDate);
    }
    case 'spending':
    case 'undatedSpending':
      return formatPrice(plant.priceAmount ?? 0, plant.currency);
    case 'care':
      return activity
        ? joinDetails([
            t('insights.logCount', { count: activity.count }),
            formatDate(activity.lastDate),
          ])
        : null;
    case 'inactivity':
      return joinDetails([
        formatDuration(getInactivityStartDate(plant, activities, period), period.referenceDate, t),
        activity ? formatDate(activity.lastDate) : t(`insights.${figure.activity}.never`),
      ]);
    default:
      return null;
  }
}
