import type { TFunction } from 'i18next';
import type { CalendarDate } from '../domain/calendar/calendarDate';
import type { Plant } from '../domain/plants/plant';
import type { UnloggedWaterings } from '../domain/trip/trip';
import { isLastWateringBeforeRest, type TripPlan } from '../domain/trip/tripPlan';
import type { Formatters } from './formatters';

interface Localization {
  t: TFunction;
  formatters: Formatters;
}

/** Returns `null` for an ordinary watering. */
export function describeWatering(
  plant: Plant,
  date: CalendarDate,
  plan: TripPlan,
  { t, formatters }: Localization,
): string | null {
  const earlyDueDate = plan.projectionsByPlantId.get(plant.id)?.earlyDueDate;
  if (earlyDueDate && date === plan.trip.departureDate) {
    return t('trip.early', { date: formatters.formatDate(earlyDueDate, 'dayMonth') });
  }
  return isLastWateringBeforeRest(plant, date, plan) ? t('sitterSheet.lastWatering') : null;
}

/** Returns the reason for which the sitter does not water `plant`. */
export function describeDryPlant(
  plant: Plant,
  plan: TripPlan,
  { t, formatters }: Localization,
): string {
  const projection = plan.projectionsByPlantId.get(plant.id);
  if (!projection?.followingDate) return t('watering.noIntervals');
  const date = formatters.formatDate(projection.followingDate, 'dayMonth');
  return t(projection.isRestingOnReturn ? 'watering.restingUntil' : 'watering.nextOn', { date });
}

/** Returns one line per reason for which a part of the sheet is not logged. */
export function describeSkippedWaterings(waterings: UnloggedWaterings, t: TFunction): string[] {
  const countsByKey = [
    ['skippedPlants.inactive', waterings.inactivePlantCount],
    ['trip.skippedDeleted', waterings.deletedPlantCount],
    ['trip.skippedLogged', waterings.loggedWateringCount],
  ] as const;
  return countsByKey.filter(([, count]) => count > 0).map(([key, count]) => t(key, { count }));
}
