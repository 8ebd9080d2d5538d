import { MAX_SHEET_ENTRY_COUNT, MAX_SHEET_WATERED_PLANT_COUNT } from '../../../constants/trip';
import { appendValue } from '../../common/multimap';
import { type CalendarDate, compareDates } from '../calendar/calendarDate';
import { filterActivePlants, type Plant } from '../plants/plant';
import {
  applyWatering,
  type ProjectionContext,
  projectWaterings,
  type WateringProjection,
} from './projectWaterings';
import {
  countWaterings,
  listElapsedSheetDays,
  type SitterSheet,
  type Trip,
  type WateringDay,
} from './trip';

export interface TripPlan {
  trip: Trip;
  /** From today to the departure date. */
  collectorDays: WateringDay[];
  sitterDays: WateringDay[];
  /** The living plants that are in none of `sitterDays`. */
  dryPlants: Plant[];
  /** Has every living plant. */
  projectionsByPlantId: ReadonlyMap<string, WateringProjection>;
  /** The days of the stored sheet that have passed during this trip, and have no logs yet. */
  elapsedSheetDays: SitterSheet['days'];
}

/** Plants with equal keys have equal projections. */
function getScheduleKey(plant: Plant): string {
  return [
    plant.intervalSpring,
    plant.intervalSummer,
    plant.intervalAutumn,
    plant.intervalWinter,
    plant.nextWateringDate,
    plant.nextWateringSource,
    plant.lastWateringDate,
  ].join();
}

/** During the trip, the plan continues from the elapsed days of `storedSheet`. */
export function planTrip(
  plants: Plant[],
  storedSheet: SitterSheet | null,
  context: ProjectionContext,
): TripPlan {
  const { trip, today, seasonConfig } = context;
  const elapsedSheetDays = listElapsedSheetDays(storedSheet, trip.departureDate, today);
  const lastSheetDatesByPlantId = new Map(
    elapsedSheetDays.flatMap(({ date, plantIds }) => plantIds.map((id) => [id, date] as const)),
  );
  const projectionsBySchedule = new Map<string, WateringProjection>();

  function getProjection(storedPlant: Plant): WateringProjection {
    const sheetDate = lastSheetDatesByPlantId.get(storedPlant.id);
    const plant = sheetDate ? applyWatering(storedPlant, sheetDate, seasonConfig) : storedPlant;
    const key = getScheduleKey(plant);
    const projection = projectionsBySchedule.get(key) ?? projectWaterings(plant, context);
    projectionsBySchedule.set(key, projection);
    return projection;
  }

  const projectionsByPlantId = new Map<string, WateringProjection>();
  const plantsByDate = new Map<CalendarDate, Plant[]>();
  const dryPlants: Plant[] = [];
  for (const plant of filterActivePlants(plants)) {
    const projection = getProjection(plant);
    projectionsByPlantId.set(plant.id, projection);
    for (const date of projection.dates) appendValue(plantsByDate, date, plant);
    if (projection.dates.every((date) => date <= trip.departureDate)) dryPlants.push(plant);
  }

  const days = [...plantsByDate]
    .map(([date, dayPlants]) => ({ date, plants: dayPlants }))
    .sort((first, second) => compareDates(first.date, second.date));
  return {
    trip,
    collectorDays: days.filter(({ date }) => date <= trip.departureDate),
    sitterDays: days.filter(({ date }) => date > trip.departureDate),
    dryPlants,
    projectionsByPlantId,
    elapsedSheetDays,
  };
}

/** True when `plant` rests from its watering on `date` until after the trip. */
export function isLastWateringBeforeRest(
  plant: Plant,
  date: CalendarDate,
  plan: TripPlan,
): boolean {
  const projection = plan.projectionsByPlantId.get(plant.id);
  return projection?.isRestingOnReturn === true && projection.dates.at(-1) === date;
}

export function countSheetEntries({ sitterDays, dryPlants }: TripPlan): number {
  return countWaterings(sitterDays) + dryPlants.length;
}

export function countSitterPlants({ projectionsByPlantId, dryPlants }: TripPlan): number {
  return projectionsByPlantId.size - dryPlants.length;
}

export function countPlantsDueWhileResting({ projectionsByPlantId }: TripPlan): number {
  return [...projectionsByPlantId.values()].filter(({ isDueWhileResting }) => isDueWhileResting)
    .length;
}

export function isSheetTooLarge(plan: TripPlan): boolean {
  return (
    countSheetEntries(plan) > MAX_SHEET_ENTRY_COUNT ||
    countSitterPlants(plan) > MAX_SHEET_WATERED_PLANT_COUNT
  );
}

/** Returns the record to store when `plan` is printed. */
export function createSitterSheet({ trip, elapsedSheetDays, sitterDays }: TripPlan): SitterSheet {
  const plannedDays = sitterDays.map(({ date, plants }) => ({
    date,
    plantIds: plants.map(({ id }) => id),
  }));
  const { departureDate, returnDate } = trip;
  return { departureDate, returnDate, days: [...elapsedSheetDays, ...plannedDays] };
}

export function isSheetOutdated(sheet: SitterSheet, plan: TripPlan): boolean {
  return JSON.stringify(sheet) !== JSON.stringify(createSitterSheet(plan));
}
