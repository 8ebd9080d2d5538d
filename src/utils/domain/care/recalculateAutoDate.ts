import type { CalendarDate } from '../calendar/calendarDate';
import type { Plant, WateringIntervals } from '../plants/plant';
import { listNextSeasonStarts, type SeasonConfig } from './seasons';
import {
  calculateNextWateringDate,
  findRestEndAfter,
  getIntervalOnDate,
  hasIntervals,
  type ScheduledPlant,
} from './watering';

interface ScheduleChange {
  previousSeasonConfig: SeasonConfig;
  seasonConfig: SeasonConfig;
  intervals: WateringIntervals;
}

/** True for an `auto` date that does not follow from `lastWateringDate`, as after a wrong clock. */
export function isAutoDateStale(plant: ScheduledPlant, seasonConfig: SeasonConfig): boolean {
  const { nextWateringDate, nextWateringSource, lastWateringDate } = plant;
  return (
    nextWateringSource === 'auto' &&
    nextWateringDate !== calculateNextWateringDate(lastWateringDate, plant, seasonConfig)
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

/** Returns the calculated date of `plant` after a change to its intervals or to the seasons. */
export function recalculateAutoDate(
  plant: Plant,
  { previousSeasonConfig, seasonConfig, intervals }: ScheduleChange,
  today: CalendarDate,
): CalendarDate | null {
  const { nextWateringDate: storedDate, lastWateringDate } = plant;
  const date = calculateNextWateringDate(lastWateringDate ?? today, intervals, seasonConfig);

  if (plant.nextWateringSource === 'restEnd') {
    const isRestOver = storedDate !== null && storedDate <= today;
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
    storedDate !== null &&
    lastWateringDate === null &&
    hasIntervals(intervals) &&
    getIntervalOnDate(today, plant, previousSeasonConfig) ===
      getIntervalOnDate(today, intervals, seasonConfig);
  return isFirstDateValid ? storedDate : date;
}
