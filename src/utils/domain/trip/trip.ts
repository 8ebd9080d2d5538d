import { MAX_TRIP_DAY_COUNT } from '../../../constants/trip';
import { type CalendarDate, countDaysBetween } from '../calendar/calendarDate';
import type { Plant } from '../plants/plant';

/** The collector waters on both dates, and the sitter on the days between them. */
export interface TripDates {
  departureDate: CalendarDate;
  returnDate: CalendarDate;
}

export interface Trip extends TripDates {
  /** Applies "Skip the resting season" to each sitter's watering in a season with no interval. */
  skipsRestingSeason: boolean;
}

/** The sheet as it was last printed or shared. */
export interface SitterSheet extends TripDates {
  /** In chronological order. */
  days: { date: CalendarDate; plantIds: string[] }[];
}

export interface WateringDay {
  date: CalendarDate;
  plants: Plant[];
}

/** The waterings of a sheet before today that can be logged, and counts of the remainder. */
export interface UnloggedWaterings extends TripDates {
  days: WateringDay[];
  loggedWateringCount: number;
  inactivePlantCount: number;
  deletedPlantCount: number;
}

/** Each has a text under `trip.dateErrors` in the locale files. */
export type TripDateError = 'order' | 'past' | 'tooLong';

export function validateTripDates(
  { departureDate, returnDate }: TripDates,
  today: CalendarDate,
): TripDateError | null {
  if (returnDate <= departureDate) return 'order';
  if (returnDate <= today) return 'past';
  return countDaysBetween(departureDate, returnDate) > MAX_TRIP_DAY_COUNT ? 'tooLong' : null;
}

export function countWaterings(days: WateringDay[]): number {
  return days.reduce((wateringCount, { plants }) => wateringCount + plants.length, 0);
}

/** Returns each plant once. */
export function listWateredPlants(days: WateringDay[]): Plant[] {
  return [...new Set(days.flatMap(({ plants }) => plants))];
}

/** Returns the days of `sheet` after `departureDate` and before `today`. */
export function listElapsedSheetDays(
  sheet: SitterSheet | null,
  departureDate: CalendarDate,
  today: CalendarDate,
): SitterSheet['days'] {
  return sheet?.days.filter(({ date }) => date > departureDate && date < today) ?? [];
}
