import { INTERVAL_FIELDS, SEASON_INTERVAL_FIELDS, SEASONS } from '../../../constants/watering';
import type { CalendarDate } from '../calendar/calendarDate';
import { recalculateAutoDate } from '../care/recalculateAutoDate';
import type { Season, SeasonConfig } from '../care/seasons';
import { calculateInitialSchedule } from '../care/watering';
import { getPreviousLocation } from '../locations/locationChange';
import { applyStatusRules, isActiveStatus, type Plant, type PlantFields } from './plant';

export type PlantEdit = Partial<PlantFields>;

/** Compares by value, because `tags` is an array. */
export function hasFieldValue(plant: PlantFields, [field, value]: [string, unknown]): boolean {
  return JSON.stringify(plant[field as keyof PlantFields]) === JSON.stringify(value);
}

/**
 * Returns only the fields that differ from `plant`, so that saving a form does not overwrite a
 * change made while it was open. A calculated date is left to `applyPlantEdit`.
 */
export function createPlantEdit(plant: Plant, fields: PlantFields): PlantEdit {
  const { nextWateringDate, ...otherFields } = fields;
  const entries = Object.entries(fields.nextWateringSource === 'manual' ? fields : otherFields);
  const changedFields = Object.fromEntries(entries.filter((entry) => !hasFieldValue(plant, entry)));
  // `applyPlantEdit` clears a status date and reason that the edit omits.
  const { status, statusChangedDate, statusReason } = fields;
  return status === plant.status
    ? changedFields
    : { ...changedFields, statusChangedDate, statusReason };
}

/** Omits each season that has no interval in `intervals` and is not in `restingSeasons`. */
export function createIntervalEdit(intervals: PlantEdit, restingSeasons: Season[]): PlantEdit {
  const edit: PlantEdit = {};
  for (const season of SEASONS) {
    const field = SEASON_INTERVAL_FIELDS[season];
    if (intervals[field] || restingSeasons.includes(season)) edit[field] = intervals[field] ?? null;
  }
  return edit;
}

/** Applies `edit` and its consequences for the next watering, the status date and the last move. */
export function applyPlantEdit(
  plant: Plant,
  edit: PlantEdit,
  today: CalendarDate,
  seasonConfig: SeasonConfig,
): Plant {
  const hasNewStatus = edit.status !== undefined && edit.status !== plant.status;
  const editedPlant = applyStatusRules({
    ...plant,
    ...(hasNewStatus && { statusChangedDate: null, statusReason: null }),
    ...edit,
    ...(edit.location !== undefined && {
      previousLocation: getPreviousLocation(plant, edit.location),
    }),
  });

  if (!isActiveStatus(editedPlant.status)) {
    const defaultDate = hasNewStatus ? today : null;
    return { ...editedPlant, statusChangedDate: editedPlant.statusChangedDate ?? defaultDate };
  }

  if (editedPlant.nextWateringSource === 'manual') return editedPlant;

  const isManualDateReset =
    plant.nextWateringSource === 'manual' && edit.nextWateringDate === undefined;
  if (!isActiveStatus(plant.status) || isManualDateReset) {
    const { lastWateringDate } = plant;
    const schedule = calculateInitialSchedule(lastWateringDate, editedPlant, today, seasonConfig);
    return { ...editedPlant, ...schedule };
  }

  const hasNewIntervals = INTERVAL_FIELDS.some((field) => plant[field] !== editedPlant[field]);
  if (!hasNewIntervals) return editedPlant;
  const change = { previousSeasonConfig: seasonConfig, seasonConfig, intervals: editedPlant };
  return { ...editedPlant, nextWateringDate: recalculateAutoDate(plant, change, today) };
}
