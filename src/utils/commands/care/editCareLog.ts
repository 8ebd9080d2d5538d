import { deleteCareLogRows, requireCareLog, updateCareLog } from '../../database/careLogQueries';
import { requirePlant } from '../../database/plantQueries';
import type { CareLogFields } from '../../domain/care/careLog';
import { calculateAutoSchedule } from '../../domain/care/watering';
import { createCareLogFieldsSchema } from '../../domain/validation';
import { changeCollection, type CollectionTransaction } from '../changeCollection';
import type { CommandContext } from '../CommandContext';
import { savePlantEdits } from '../plants/savePlantEdits';

export interface EditCareLogInput {
  careLogId: string;
  fields: CareLogFields;
}

/** Runs `writeLog`, and recalculates the next watering date if the last watering date changed. */
function changeCareLog(
  context: CommandContext,
  careLogId: string,
  writeLog: (transaction: CollectionTransaction) => Promise<void>,
): Promise<void> {
  return changeCollection(context, async (transaction) => {
    const { session, settings } = transaction;
    const { plantId } = await requireCareLog(session, careLogId);
    const previousPlant = await requirePlant(session, plantId);
    await writeLog(transaction);
    const plant = await requirePlant(session, plantId);
    if (plant.lastWateringDate !== previousPlant.lastWateringDate) {
      const schedule = calculateAutoSchedule(plant.lastWateringDate, plant, settings);
      await savePlantEdits(transaction, [plant], () => schedule);
    }
  });
}

export function editCareLog(context: CommandContext, input: EditCareLogInput): Promise<void> {
  return changeCareLog(context, input.careLogId, ({ session, today }) =>
    updateCareLog(session, input.careLogId, createCareLogFieldsSchema(today).parse(input.fields)),
  );
}

export function deleteCareLog(context: CommandContext, careLogId: string): Promise<void> {
  return changeCareLog(context, careLogId, ({ session }) =>
    deleteCareLogRows(session, [careLogId]),
  );
}
