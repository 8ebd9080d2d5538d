import {
  deleteCareLogRows,
  requireCareLog,
  updateCareLog,
} from '../../database/queries/careLogQueries';
import { requirePlant } from '../../database/queries/plantQueries';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { CareLog } from '../../domain/care/careLog';
import { type CareLogInput, parseCareLogInput } from '../../domain/care/careLogInput';
import { calculateAutoSchedule } from '../../domain/care/watering';
import type { Plant } from '../../domain/plants/plant';
import { changeCollection } from '../changeCollection';
import type { CommandContext } from '../CommandContext';
import { completeDueFollowUps } from '../followUps/saveFollowUpChange';
import { savePlantEdits } from '../plants/savePlantEdits';

export interface EditCareLogInput {
  careLogId: string;
  fields: CareLogInput;
}

/** True when the next watering date follows a watering that was logged under a wrong clock. */
function isScheduledFromFutureLog(plant: Plant, careLog: CareLog, today: CalendarDate): boolean {
  return (
    careLog.type === 'watering' &&
    careLog.date > today &&
    (plant.nextWateringDate === null || plant.nextWateringDate > careLog.date)
  );
}

/**
 * Updates the log, or deletes it when `newFields` is `null`. Recalculates the next watering date
 * if the watering that it counts from has changed. A new type or date completes follow-ups as a
 * new log does.
 */
function changeCareLog(
  context: CommandContext,
  careLogId: string,
  newFields: CareLogInput | null,
): Promise<void> {
  return changeCollection(context, async (transaction) => {
    const { session, settings, today } = transaction;
    const careLog = await requireCareLog(session, careLogId);
    const previousPlant = await requirePlant(session, careLog.plantId, today);
    if (newFields === null) {
      await deleteCareLogRows(session, [careLogId]);
    } else {
      await updateCareLog(session, careLogId, parseCareLogInput(newFields, today, careLog));
    }

    const plant = await requirePlant(session, careLog.plantId, today);
    const isNoteEdit = newFields?.type === careLog.type && newFields.date === careLog.date;
    if (newFields !== null && !isNoteEdit) {
      await completeDueFollowUps(session, [plant], newFields);
    }
    const isDateStale =
      plant.lastWateringDate !== previousPlant.lastWateringDate ||
      (!isNoteEdit && isScheduledFromFutureLog(plant, careLog, today));
    if (isDateStale) {
      const schedule = calculateAutoSchedule(plant.lastWateringDate, plant, settings);
      await savePlantEdits(transaction, [plant], () => schedule);
    }
  });
}

export function editCareLog(context: CommandContext, input: EditCareLogInput): Promise<void> {
  return changeCareLog(context, input.careLogId, input.fields);
}

export function deleteCareLog(context: CommandContext, careLogId: string): Promise<void> {
  return changeCareLog(context, careLogId, null);
}
