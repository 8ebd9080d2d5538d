import { addCalendarDays, type CalendarDate } from '../calendar/calendarDate';
import type { Plant, WateringIntervals } from '../plants/plant';
import { listNextSeasonStarts, type SeasonConfig } from './seasons';
import {
  calculateNextWateringDate,
  findRestEndAfter,
  getIntervalOnDate,
  hasIntervals,
} from './watering';

interface ScheduleChange {
  previousSeasonConfig: SeasonConfig;
  seasonConfig: SeasonConfig;
  intervals: WateringIntervals;
}

/**
 * "Skip the resting season" stores the end of the rest as an `auto` date, which therefore differs
 * from the last watering plus its interval.
 */
export function hasSkippedRest(plant: Plant, seasonConfig: SeasonConfig): boolean {
  const { nextWateringDate: date, nextWateringSource, lastWateringDate } = plant;
  // A season starts on the first day of a month.
  if (nextWateringSource !== 'auto' || !date?.endsWith('-01')) return false;
  return (
    date === findRestEndAfter(addCalendarDays(date, -1), plant, seasonConfig) &&
    date !== calculateNextWateringDate(lastWateringDate, plant, seasonConfig)
  );
}

/** True for an `auto` date that does not follow from `lastWateringDate`, as after a wrong clock. */
export function isAutoDateStale(plant: Plant, seasonConfig: SeasonConfig): boolean {
  const { nextWateringDate, nextWateringSource, lastWateringDate } = plant;
  return (
    nextWateringSource === 'auto' &&
    nextWateringDate !== calculateNextWateringDate(lastWateringDate, plant, seasonConfig) &&
    !hasSkippedRest(plant, seasonConfig)
  );
}

/** Returns the first day from `today` on that has no interval. */
function findFirstRestDate(
  plant: Plant,
  today: CalendarDate,
  seasonConfig: SeasonConfig,
): CalendarDate {
  const dates = [today, ...listNextSeasonStarts(today, seasonConfig).map(({ date }) => date)];
  return dates.find((date) => getIntervalOnDate(date, plant, seasonConfig) === null) ?? today;
}

/** Returns the `auto` date that `plant` has after a change to its intervals or to the seasons. */
export function recalculateAutoDate(
  plant: Plant,
  { previousSeasonConfig, seasonConfig, intervals }: ScheduleChange,
  today: CalendarDate,
): CalendarDate | null {
  const { nextWateringDate: storedDate, lastWateringDate } = plant;
  const date = calculateNextWateringDate(lastWateringDate ?? today, intervals, seasonConfig);
  if (storedDate === null) return date;

  if (hasSkippedRest(plant, previousSeasonConfig)) {
    const isRestOver = storedDate <= today;
    if (isRestOver && getIntervalOnDate(today, intervals, seasonConfig) !== null) return storedDate;
    const restDate = isRestOver ? today : findFirstRestDate(plant, today, previousSeasonConfig);
    return (
      findRestEndAfter(restDate, intervals, seasonConfig) ??
      (date && findRestEndAfter(date, intervals, seasonConfig)) ??
      date
    );
  }

  // Counting from `today` again would postpone the first watering with every unrelated change.
  const isFirstDateValid =
    lastWateringDate === null &&
    hasIntervals(intervals) &&
    getIntervalOnDate(today, plant, previousSeasonConfig) ===
      getIntervalOnDate(today, intervals, seasonConfig);
  return isFirstDateValid ? storedDate : date;
}
