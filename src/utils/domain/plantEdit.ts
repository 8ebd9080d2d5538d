import { SEASONS } from '../../constants/watering';
import type { CalendarDate } from './calendarDate';
import { applyStatusRules, isActiveStatus, type Plant, type PlantFields } from './plant';
import type { SeasonConfig } from './seasons';
import { calculateAutoSchedule, getSeasonInterval } from './watering';

export type PlantEdit = Partial<PlantFields>;

/** Applies `edit` and its consequences for the next watering date and the status date. */
export function applyPlantEdit(
  plant: Plant,
  edit: PlantEdit,
  today: CalendarDate,
  seasonConfig: SeasonConfig,
): Plant {
  const editedPlant = applyStatusRules({ ...plant, ...edit });
  const wasActive = isActiveStatus(plant.status);

  if (!isActiveStatus(editedPlant.status)) {
    const defaultDate = wasActive ? today : null;
    return { ...editedPlant, statusChangedDate: editedPlant.statusChangedDate ?? defaultDate };
  }

  const hasNewIntervals = SEASONS.some(
    (season) => getSeasonInterval(plant, season) !== getSeasonInterval(editedPlant, season),
  );
  const hasManualDate =
    plant.nextWateringSource === 'manual' && edit.nextWateringDate === undefined;
  const isAutoDateStale = hasNewIntervals || !wasActive || hasManualDate;
  if (editedPlant.nextWateringSource === 'auto' && isAutoDateStale) {
    const schedule = calculateAutoSchedule(plant.lastWateringDate, editedPlant, seasonConfig);
    return { ...editedPlant, ...schedule };
  }
  return editedPlant;
}
