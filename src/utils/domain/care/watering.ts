import { SEASON_INTERVAL_FIELDS, SEASONS } from '../../../constants/watering';
import { appendValue } from '../../common/multimap';
import { addCalendarDays, type CalendarDate, compareDates } from '../calendar/calendarDate';
import {
  isActiveStatus,
  type Plant,
  type PlantFields,
  type WateringIntervals,
} from '../plants/plant';
import {
  getSeasonOfDate,
  listNextSeasonStarts,
  type Season,
  type SeasonConfig,
  type SeasonStart,
} from './seasons';

export type WateringSchedule = Pick<PlantFields, 'nextWateringDate' | 'nextWateringSource'>;

/** What the watering rules need of a plant, and what a change to its schedule reports. */
export type ScheduledPlant = WateringIntervals &
  WateringSchedule &
  Pick<Plant, 'id' | 'name' | 'variety' | 'status' | 'lastWateringDate' | 'updatedAt'>;

export function getSeasonInterval(intervals: WateringIntervals, season: Season): number | null {
  return intervals[SEASON_INTERVAL_FIELDS[season]];
}

export function hasIntervals(intervals: WateringIntervals): boolean {
  return SEASONS.some((season) => getSeasonInterval(intervals, season) !== null);
}

export function getIntervalOnDate(
  date: CalendarDate,
  intervals: WateringIntervals,
  seasonConfig: SeasonConfig,
): number | null {
  return getSeasonInterval(intervals, getSeasonOfDate(date, seasonConfig));
}

/** Returns `null` when there is no last watering or its season has no interval. */
export function calculateNextWateringDate(
  lastWateringDate: CalendarDate | null,
  intervals: WateringIntervals,
  seasonConfig: SeasonConfig,
): CalendarDate | null {
  if (lastWateringDate === null) return null;
  const interval = getIntervalOnDate(lastWateringDate, intervals, seasonConfig);
  return interval === null ? null : addCalendarDays(lastWateringDate, interval);
}

export function calculateAutoSchedule(
  lastWateringDate: CalendarDate | null,
  intervals: WateringIntervals,
  seasonConfig: SeasonConfig,
): WateringSchedule {
  return {
    nextWateringDate: calculateNextWateringDate(lastWateringDate, intervals, seasonConfig),
    nextWateringSource: 'auto',
  };
}

/** `calculateAutoSchedule` for many plants watered on one date. It calculates each interval once. */
export function createAutoScheduler(
  wateringDate: CalendarDate,
  seasonConfig: SeasonConfig,
): (intervals: WateringIntervals) => WateringSchedule {
  const season = getSeasonOfDate(wateringDate, seasonConfig);
  const schedulesByInterval = new Map<number | null, WateringSchedule>();
  return (intervals) => {
    const interval = getSeasonInterval(intervals, season);
    const schedule =
      schedulesByInterval.get(interval) ??
      calculateAutoSchedule(wateringDate, intervals, seasonConfig);
    schedulesByInterval.set(interval, schedule);
    return schedule;
  };
}

/** The schedule for newly entered intervals. A plant without a watering counts from `today`. */
export function calculateInitialSchedule(
  lastWateringDate: CalendarDate | null,
  intervals: WateringIntervals,
  today: CalendarDate,
  seasonConfig: SeasonConfig,
): WateringSchedule {
  return calculateAutoSchedule(lastWateringDate ?? today, intervals, seasonConfig);
}

/** Returns the start of the first season after `date` that has an interval. */
export function findNextWateringSeason(
  date: CalendarDate,
  intervals: WateringIntervals,
  seasonConfig: SeasonConfig,
): SeasonStart | null {
  const seasonStarts = listNextSeasonStarts(date, seasonConfig);
  return seasonStarts.find(({ season }) => getSeasonInterval(intervals, season) !== null) ?? null;
}

/**
 * Watering in a season with no interval leaves a plant without a next date. For such a plant,
 * returns the first day of the next season that has an interval. A result on or before `today`
 * means that the plant is ready to resume, as is one stored with neither a date nor a watering.
 */
function calculateResumeDate(
  plant: ScheduledPlant,
  today: CalendarDate,
  seasonConfig: SeasonConfig,
): CalendarDate | null {
  const { nextWateringDate, lastWateringDate, status } = plant;
  if (nextWateringDate !== null || !isActiveStatus(status) || !hasIntervals(plant)) return null;
  const isResting = getIntervalOnDate(today, plant, seasonConfig) === null;
  if (isResting) return findNextWateringSeason(today, plant, seasonConfig)?.date ?? null;
  if (lastWateringDate === null) return today;
  // An imported plant can lack its date although the season of its last watering has an interval.
  return (
    calculateNextWateringDate(lastWateringDate, plant, seasonConfig) ??
    findNextWateringSeason(lastWateringDate, plant, seasonConfig)?.date ??
    null
  );
}

/** Returns the next watering date or else the resume date. The result can precede `today`. */
export function getPlannedWateringDate(
  plant: ScheduledPlant,
  today: CalendarDate,
  seasonConfig: SeasonConfig,
): CalendarDate | null {
  return plant.nextWateringDate ?? calculateResumeDate(plant, today, seasonConfig);
}

/** Groups plants by their planned watering date. Overdue plants belong to `today`. */
export function groupPlantsByWateringDate(
  plants: Plant[],
  today: CalendarDate,
  seasonConfig: SeasonConfig,
): Map<CalendarDate, Plant[]> {
  const plantsByDate = new Map<CalendarDate, Plant[]>();
  for (const plant of plants) {
    const plannedDate = getPlannedWateringDate(plant, today, seasonConfig);
    if (plannedDate !== null)
      appendValue(plantsByDate, plannedDate < today ? today : plannedDate, plant);
  }
  return plantsByDate;
}

/** When `date` is in a season with no interval, returns the first later day that has one. */
export function findRestEndAfter(
  date: CalendarDate,
  intervals: WateringIntervals,
  seasonConfig: SeasonConfig,
): CalendarDate | null {
  if (getIntervalOnDate(date, intervals, seasonConfig) !== null) return null;
  return findNextWateringSeason(date, intervals, seasonConfig)?.date ?? null;
}

/** When the plant is or will be due in a season with no interval, returns the end of that rest. */
export function findRestEndDate(
  plant: Plant,
  today: CalendarDate,
  seasonConfig: SeasonConfig,
): CalendarDate | null {
  if (plant.nextWateringDate === null) return null;
  const dueDate = plant.nextWateringDate > today ? plant.nextWateringDate : today;
  return findRestEndAfter(dueDate, plant, seasonConfig);
}

export function isPlantDue({ nextWateringDate }: ScheduledPlant, today: CalendarDate): boolean {
  return nextWateringDate !== null && nextWateringDate <= today;
}

export function isPlantOverdue({ nextWateringDate }: Plant, today: CalendarDate): boolean {
  return nextWateringDate !== null && nextWateringDate < today;
}

/** Returns the due plants, the most overdue first. Plants with equal dates keep their order. */
export function filterDuePlants(plants: Plant[], today: CalendarDate): Plant[] {
  return plants
    .filter((plant) => isPlantDue(plant, today))
    .sort((first, second) =>
      compareDates(first.nextWateringDate ?? today, second.nextWateringDate ?? today),
    );
}

export function isReadyToResume(
  plant: Plant,
  today: CalendarDate,
  seasonConfig: SeasonConfig,
): boolean {
  const resumeDate = calculateResumeDate(plant, today, seasonConfig);
  return resumeDate !== null && resumeDate <= today;
}
