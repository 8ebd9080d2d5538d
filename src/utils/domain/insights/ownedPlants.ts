import { memoizeByText } from '../../common/memoizeByText';
import { sumByKey } from '../../common/sumByKey';
import { type CalendarDate, fromLocalDate } from '../calendar/calendarDate';
import {
  addCalendarMonths,
  type CalendarMonth,
  getMonthOfDate,
  getYearOfMonth,
} from '../calendar/calendarMonth';
import { isActiveStatus, type Plant } from '../plants/plant';
import type { Period } from './period';

const MAX_CACHE_SIZE = 50_000;

const getTimestampDate = memoizeByText(
  (timestamp) => fromLocalDate(new Date(timestamp)),
  MAX_CACHE_SIZE,
);

/**
 * Returns the purchase date, or else the date on which the plant was entered or imported. That
 * date says nothing about a plant which may have left before it, so the result is then `null`.
 */
export function getAddedDate(plant: Plant): CalendarDate | null {
  const { purchaseDate, createdAt, status, statusChangedDate } = plant;
  if (purchaseDate !== null) return purchaseDate;
  const creationDate = getTimestampDate(createdAt);
  const wasOwned =
    isActiveStatus(status) || (statusChangedDate !== null && statusChangedDate >= creationDate);
  return wasOwned ? creationDate : null;
}

/** True if `plant` is known to have been in the collection at the end of `referenceDate`. */
export function isOwned(plant: Plant, { isPast, referenceDate }: Period): boolean {
  const { status, statusChangedDate } = plant;
  if (!isPast) return isActiveStatus(status);
  const addedDate = getAddedDate(plant);
  if (addedDate === null || addedDate > referenceDate) return false;
  return (
    isActiveStatus(status) || (statusChangedDate !== null && statusChangedDate > referenceDate)
  );
}

/** Returns the number of plants owned at the end of each month, up to the month of `today`. */
export function calculateSizeHistory(
  plants: Plant[],
  today: CalendarDate,
): [CalendarMonth, number][] {
  const getElapsedMonth = (date: CalendarDate): CalendarMonth =>
    getMonthOfDate(date < today ? date : today);
  const changes: [CalendarMonth, number][] = [];
  for (const plant of plants) {
    const { status, statusChangedDate } = plant;
    const addedDate = getAddedDate(plant);
    if (addedDate === null) continue;
    if (isActiveStatus(status)) {
      changes.push([getElapsedMonth(addedDate), 1]);
    } else if (statusChangedDate !== null && statusChangedDate > addedDate) {
      changes.push([getElapsedMonth(addedDate), 1], [getElapsedMonth(statusChangedDate), -1]);
    }
  }
  const changesByMonth = sumByKey(changes);

  const history: [CalendarMonth, number][] = [];
  const currentMonth = getMonthOfDate(today);
  const [firstMonth = currentMonth] = [...changesByMonth.keys()].sort();
  let plantCount = 0;
  for (let month = firstMonth; month <= currentMonth; month = addCalendarMonths(month, 1)) {
    plantCount += changesByMonth.get(month) ?? 0;
    history.push([month, plantCount]);
  }
  return history;
}

/** Returns the plant count of the last month that `sizeHistory` has of each year. */
export function listYearEndSizes(
  sizeHistory: [CalendarMonth, number][],
): [year: number, plantCount: number][] {
  return [
    ...new Map(sizeHistory.map(([month, plantCount]) => [getYearOfMonth(month), plantCount])),
  ];
}
