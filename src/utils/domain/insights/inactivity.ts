import { type CalendarDate, compareDates } from '../calendar/calendarDate';
import type { Plant } from '../plants/plant';
import type { ActivityByPlantId } from './history';
import { getAddedDate, isOwned } from './ownedPlants';
import type { Period } from './period';

/** Returns the date of the plant's last activity, or else the date on which it was added. */
export function getInactivityStartDate(
  plant: Plant,
  activities: ActivityByPlantId,
  period: Period,
): CalendarDate {
  return activities.get(plant.id)?.lastDate ?? getAddedDate(plant) ?? period.referenceDate;
}

/** Returns the owned plants that have been inactive for a day or more, the longest first. */
export function rankByInactivity(
  plants: Plant[],
  activities: ActivityByPlantId,
  period: Period,
): Plant[] {
  return plants
    .filter((plant) => isOwned(plant, period))
    .map((plant) => ({ plant, startDate: getInactivityStartDate(plant, activities, period) }))
    .filter(({ startDate }) => startDate < period.referenceDate)
    .sort((first, second) => compareDates(first.startDate, second.startDate))
    .map(({ plant }) => plant);
}
