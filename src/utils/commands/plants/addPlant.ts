import { insertCareLogs } from '../../database/queries/careLogQueries';
import {
  insertPlants,
  requirePlant,
  selectLocationSpelling,
} from '../../database/queries/plantQueries';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { type CareLog, type CareType, EMPTY_CARE_LOG_DETAILS } from '../../domain/care/careLog';
import { calculateInitialSchedule } from '../../domain/care/watering';
import { createPlantRecord, type PlantFields } from '../../domain/plants/plant';
import { createLogDateSchema, plantFieldsSchema } from '../../domain/validation';
import { changeCollection } from '../changeCollection';
import type { CommandContext } from '../CommandContext';

export interface AddPlantInput {
  fields: PlantFields;
  /** Creates the plant's first watering log. */
  lastWateringDate: CalendarDate | null;
  parent?: { plantId: string; shouldLogPropagation: boolean };
}

/** Returns the id of the new plant. */
export function addPlant(context: CommandContext, input: AddPlantInput): Promise<string> {
  const { lastWateringDate, parent } = input;
  return changeCollection(context, async ({ session, settings, now, today }) => {
    const fields = plantFieldsSchema.parse(input.fields);
    fields.location &&= await selectLocationSpelling(session, fields.location);
    const plantId = context.generateId();
    const careLogs: CareLog[] = [];

    function appendCareLog(ownerId: string, type: CareType, date: CalendarDate): void {
      const id = context.generateId();
      careLogs.push({
        ...EMPTY_CARE_LOG_DETAILS,
        id,
        plantId: ownerId,
        type,
        date,
        note: null,
        createdAt: now,
      });
    }

    if (lastWateringDate !== null) {
      appendCareLog(plantId, 'watering', createLogDateSchema(today).parse(lastWateringDate));
    }
    if (parent) {
      await requirePlant(session, parent.plantId);
    }
    if (parent?.shouldLogPropagation) {
      appendCareLog(parent.plantId, 'leaf_propagation', today);
    }

    const schedule =
      fields.nextWateringSource === 'auto'
        ? calculateInitialSchedule(lastWateringDate, fields, today, settings)
        : {};
    const record = createPlantRecord(plantId, { ...fields, ...schedule }, now);
    await insertPlants(session, [{ ...record, parentPlantId: parent?.plantId ?? null }]);
    await insertCareLogs(session, careLogs);
    return plantId;
  });
}
