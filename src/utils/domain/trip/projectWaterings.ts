import { MAX_EARLY_DAY_COUNT, MAX_EARLY_INTERVAL_FRACTION } from '../../../constants/trip';
import { type CalendarDate, countDaysBetween } from '../calendar/calendarDate';
import type { SeasonConfig } from '../care/seasons';
import { calculateSnoozedSchedule, isPlantResting } from '../care/snooze';
import {
  calculateAutoSchedule,
  findRestEndDate,
  getIntervalOnDate,
  getPlannedWateringDate,
} from '../care/watering';
import type { Plant } from '../plants/plant';
import type { Trip } from './trip';

export interface ProjectionContext {
  trip: Trip;
  today: CalendarDate;
  seasonConfig: SeasonConfig;
}

export interface WateringProjection {
  /** From `today` to the day before the return date. */
  dates: CalendarDate[];
  /** The due date of the watering that moved back to the departure date. */
  earlyDueDate: CalendarDate | null;
  /** True when the plant is due on a sitter's day in a season with no interval. */
  isDueWhileResting: boolean;
  isRestingOnReturn: boolean;
  /** The first watering from the return date on. */
  followingDate: CalendarDate | null;
}

/** Returns `plant` as it is after a watering log on `date`. */
export function applyWatering(plant: Plant, date: CalendarDate, seasonConfig: SeasonConfig): Plant {
  if (plant.lastWateringDate !== null && plant.lastWateringDate > date) return plant;
  return { ...plant, ...calculateAutoSchedule(date, plant, seasonConfig), lastWateringDate: date };
}

/** A date that the user chose never moves, nor does one that a rest precedes or contains. */
function canWaterEarly(plant: Plant, { trip, seasonConfig }: ProjectionContext): boolean {
  if (plant.nextWateringDate === null || plant.nextWateringSource !== 'auto') return false;
  const interval = getIntervalOnDate(trip.departureDate, plant, seasonConfig) ?? 0;
  const earlyDayCount = countDaysBetween(trip.departureDate, plant.nextWateringDate);
  return (
    earlyDayCount <= Math.min(MAX_EARLY_DAY_COUNT, interval * MAX_EARLY_INTERVAL_FRACTION) &&
    getIntervalOnDate(plant.nextWateringDate, plant, seasonConfig) !== null
  );
}

/** Simulates a user who waters `initialPlant` on each day on which the app lists it. */
export function projectWaterings(
  initialPlant: Plant,
  context: ProjectionContext,
): WateringProjection {
  const { trip, today, seasonConfig } = context;
  const { departureDate, returnDate } = trip;
  const dates: CalendarDate[] = [];
  let earlyDueDate: CalendarDate | null = null;
  let isDueWhileResting = false;
  let plant = initialPlant;
  let currentDate = today;

  function waterPlant(date: CalendarDate): void {
    dates.push(date);
    plant = applyWatering(plant, date, seasonConfig);
    currentDate = date;
  }

  function handleDuePlant(): void {
    const isResting =
      currentDate > departureDate && findRestEndDate(plant, currentDate, seasonConfig) !== null;
    isDueWhileResting ||= isResting;
    if (isResting && trip.skipsRestingSeason) {
      plant = {
        ...plant,
        ...calculateSnoozedSchedule(plant, 'restEnd', currentDate, seasonConfig),
      };
    } else {
      waterPlant(currentDate);
    }
  }

  let plannedDate = getPlannedWateringDate(plant, currentDate, seasonConfig);
  while (plannedDate !== null && plannedDate < returnDate) {
    const crossesDepartureDate = currentDate <= departureDate && plannedDate > departureDate;
    if (plannedDate <= currentDate) {
      handleDuePlant();
    } else if (crossesDepartureDate && canWaterEarly(plant, context)) {
      earlyDueDate = plannedDate;
      waterPlant(departureDate);
    } else {
      // A resume date depends on the current date, so it is calculated again on arrival.
      currentDate = plannedDate;
    }
    plannedDate = getPlannedWateringDate(plant, currentDate, seasonConfig);
  }

  const isRestingOnReturn = isPlantResting(plant, returnDate, seasonConfig);
  return { dates, earlyDueDate, isDueWhileResting, isRestingOnReturn, followingDate: plannedDate };
}
