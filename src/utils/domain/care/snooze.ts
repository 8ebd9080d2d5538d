import { addCalendarDays, type CalendarDate } from '../calendar/calendarDate';
import type { SkipReason } from '../changeResult';
import { isActiveStatus, type Plant } from '../plants/plant';
import type { SeasonConfig } from './seasons';
import {
  findRestEndDate,
  getIntervalOnDate,
  getPlannedWateringDate,
  hasIntervals,
  type WateringSchedule,
} from './watering';

/** `restEnd` affects only plants that are due in a season with no interval. */
export type SnoozeTarget = { dayCount: number } | { untilDate: CalendarDate } | 'restEnd';

/** True while the plant's next watering is the end of a season with no interval. */
export function isPlantResting(
  plant: Plant,
  today: CalendarDate,
  seasonConfig: SeasonConfig,
): boolean {
  const { nextWateringDate, nextWateringSource } = plant;
  if (nextWateringDate === null) {
    return hasIntervals(plant) && getIntervalOnDate(today, plant, seasonConfig) === null;
  }
  // A change to the seasons can have removed the rest that was skipped.
  return (
    nextWateringSource === 'restEnd' &&
    nextWateringDate > today &&
    getIntervalOnDate(addCalendarDays(nextWateringDate, -1), plant, seasonConfig) === null
  );
}

/** A snooze never moves a date earlier and never ends a rest. */
export function getSnoozeSkipReason(
  plant: Plant,
  target: SnoozeTarget,
  today: CalendarDate,
  seasonConfig: SeasonConfig,
): SkipReason | null {
  if (!isActiveStatus(plant.status)) return 'inactive';
  const plannedDate = getPlannedWateringDate(plant, today, seasonConfig);
  if (target !== 'restEnd' && 'untilDate' in target) {
    return plannedDate !== null && plannedDate >= target.untilDate ? 'laterDate' : null;
  }
  if (isPlantResting(plant, today, seasonConfig)) return 'resting';
  if (target !== 'restEnd') return plannedDate === null ? 'noDate' : null;
  return findRestEndDate(plant, today, seasonConfig) === null ? 'noRest' : null;
}

/** Returns the date that a snooze counts from: the planned date, or `today` if that is later. */
export function getSnoozeStartDate(
  plant: Plant,
  today: CalendarDate,
  seasonConfig: SeasonConfig,
): CalendarDate {
  const plannedDate = getPlannedWateringDate(plant, today, seasonConfig);
  return plannedDate !== null && plannedDate > today ? plannedDate : today;
}

/** For a plant that has no skip reason. */
export function calculateSnoozedSchedule(
  plant: Plant,
  target: SnoozeTarget,
  today: CalendarDate,
  seasonConfig: SeasonConfig,
): WateringSchedule {
  if (target === 'restEnd') {
    return {
      nextWateringDate: findRestEndDate(plant, today, seasonConfig),
      nextWateringSource: 'restEnd',
    };
  }
  const nextWateringDate =
    'untilDate' in target
      ? target.untilDate
      : addCalendarDays(getSnoozeStartDate(plant, today, seasonConfig), target.dayCount);
  return { nextWateringDate, nextWateringSource: 'manual' };
}
