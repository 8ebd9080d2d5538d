import { insertCareLogs } from '../../database/careLogQueries';
import { selectPlantsByIds } from '../../database/plantQueries';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { CareLogFields } from '../../domain/care/careLog';
import { calculateAutoSchedule, isPlantDue } from '../../domain/care/watering';
import { isActiveStatus, type Plant } from '../../domain/plants/plant';
import type { PlantPatch, UndoRecord } from '../../domain/undo';
import { createCareLogFieldsSchema } from '../../domain/validation';
import { changeCollection, type CollectionTransaction } from '../changeCollection';
import type { CommandContext } from '../CommandContext';
import { savePlantEdits } from '../plants/savePlantEdits';

export interface LogCareInput {
  plantIds: string[];
  fields: CareLogFields;
}

async function createCareLogs(
  { generateId }: CommandContext,
  { session, now }: CollectionTransaction,
  plants: Plant[],
  { type, date, note }: CareLogFields,
): Promise<string[]> {
  const careLogs = plants.map(({ id: plantId }) => {
    return { id: generateId(), plantId, type, date, note, createdAt: now };
  });
  await insertCareLogs(session, careLogs);
  return careLogs.map(({ id }) => id);
}

function isWateredSince({ lastWateringDate }: Plant, date: CalendarDate): boolean {
  return lastWateringDate !== null && lastWateringDate >= date;
}

/** A watering older than a plant's latest one does not move its next watering date. */
function rescheduleWateredPlants(
  transaction: CollectionTransaction,
  plants: Plant[],
  wateringDate: CalendarDate,
): Promise<PlantPatch[]> {
  const affectedPlants = plants.filter(
    ({ lastWateringDate }) => lastWateringDate === null || lastWateringDate <= wateringDate,
  );
  return savePlantEdits(transaction, affectedPlants, (plant) =>
    calculateAutoSchedule(wateringDate, plant, transaction.settings),
  );
}

/** Adds the same log to each plant. With several plants, ignores dead and given-away ones. */
export function logCare(context: CommandContext, input: LogCareInput): Promise<UndoRecord> {
  return changeCollection(context, async (transaction) => {
    const fields = createCareLogFieldsSchema(transaction.today).parse(input.fields);
    const selectedPlants = await selectPlantsByIds(
      transaction.session,
      input.plantIds,
      transaction.today,
    );
    const plants = selectedPlants.filter(
      ({ status }) => input.plantIds.length === 1 || isActiveStatus(status),
    );
    const wateredPlants = fields.type === 'watering' ? plants : [];
    return {
      createdLogIds: await createCareLogs(context, transaction, plants, fields),
      previousPlants: await rescheduleWateredPlants(transaction, wateredPlants, fields.date),
    };
  });
}

/**
 * Waters the plants today. Idempotent: a plant that has today's watering log gets no second one.
 * Ignores dead and given-away plants.
 */
export function logWatering(context: CommandContext, plantIds: string[]): Promise<UndoRecord> {
  return changeCollection(context, async (transaction) => {
    const { session, today } = transaction;
    const selectedPlants = await selectPlantsByIds(session, plantIds, today);
    const plants = selectedPlants.filter(
      (plant) =>
        isActiveStatus(plant.status) && (!isWateredSince(plant, today) || isPlantDue(plant, today)),
    );
    const unwateredPlants = plants.filter((plant) => !isWateredSince(plant, today));
    const fields: CareLogFields = { type: 'watering', date: today, note: null };
    return {
      createdLogIds: await createCareLogs(context, transaction, unwateredPlants, fields),
      previousPlants: await rescheduleWateredPlants(transaction, plants, today),
    };
  });
}
