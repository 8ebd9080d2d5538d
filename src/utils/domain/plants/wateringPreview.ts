import type { CalendarDate } from '../calendar/calendarDate';
import type { SeasonConfig } from '../care/seasons';
import { calculateInitialSchedule, findRestEndAfter } from '../care/watering';
import { isActiveStatus, type Plant } from './plant';
import { applyPlantEdit, type PlantEdit } from './plantEdit';
import type { PlantFormValues } from './plantForm';
import { parseIntervalTexts } from './plantFormSchema';

/** Returns the next watering date that saving `values` would store. */
export function previewNextWateringDate(
  values: PlantFormValues,
  plant: Plant | undefined,
  today: CalendarDate,
  seasonConfig: SeasonConfig,
): CalendarDate | null {
  if (!isActiveStatus(values.status)) return null;
  if (values.nextWateringSource === 'manual') return values.nextWateringDate;
  const intervals = parseIntervalTexts(values);
  if (!intervals) return null;
  if (!plant) {
    const { lastWateringDate } = values;
    return calculateInitialSchedule(lastWateringDate, intervals, today, seasonConfig)
      .nextWateringDate;
  }
  const edit: PlantEdit = {
    ...intervals,
    status: values.status,
    nextWateringSource: values.nextWateringSource,
  };
  return applyPlantEdit(plant, edit, today, seasonConfig).nextWateringDate;
}

/** Returns the end of the rest that `values` set for `today`; `null` if they set none. */
export function previewRestEndDate(
  values: PlantFormValues,
  today: CalendarDate,
  seasonConfig: SeasonConfig,
): CalendarDate | null {
  const intervals = parseIntervalTexts(values);
  if (!intervals || !isActiveStatus(values.status)) return null;
  return findRestEndAfter(today, intervals, seasonConfig);
}
