import { insertCareLogs } from '../../database/queries/careLogQueries';
import { selectScheduledPlants, updatePlants } from '../../database/queries/plantQueries';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { type CareLogFields, EMPTY_CARE_LOG_DETAILS } from '../../domain/care/careLog';
import { type CareLogInput, parseCareLogInput } from '../../domain/care/careLogInput';
import { getDryPeriodEndDate } from '../../domain/care/keepDry';
import { isAutoDateStale } from '../../domain/care/recalculateAutoDate';
import type { SeasonConfig } from '../../domain/care/seasons';
import { createAutoScheduler, isPlantDue, type ScheduledPlant } from '../../domain/care/watering';
import { type ChangeResult, partitionPlants, type SkipReason } from '../../domain/changeResult';
import type { FollowUpRequest } from '../../domain/followUps/followUp';
import { filterActivePlants, isActiveStatus } from '../../domain/plants/plant';
import { mergeUndoRecords, type PlantPatch, type UndoRecord } from '../../domain/undo';
import { changeCollection, type CollectionTransaction } from '../changeCollection';
import type { CommandContext } from '../CommandContext';
import { createFollowUps } from '../followUps/createFollowUps';
import { completeDueFollowUps } from '../followUps/saveFollowUpChange';
import { keepPlantsDry } from './keepPlantsDry';

interface CareLogsInput {
  plantIds: string[];
  fields: CareLogInput;
  /** The follow-ups to complete besides the due ones. */
  followUpIds?: string[];
}

export interface LogCareInput extends CareLogsInput {
  followUp?: FollowUpRequest | null;
  /** Applies only to a repotting. */
  keepsDry?: boolean;
}

async function createCareLogs(
  { generateId }: CommandContext,
  { session, now }: CollectionTransaction,
  plants: ScheduledPlant[],
  fields: CareLogInput,
): Promise<string[]> {
  const template = { ...EMPTY_CARE_LOG_DETAILS, ...fields, id: '', plantId: '', createdAt: now };
  const careLogs = plants.map((plant) => ({ ...template, id: generateId(), plantId: plant.id }));
  await insertCareLogs(session, careLogs);
  return careLogs.map(({ id }) => id);
}

/**
 * Returns the previous values of the plants whose latest watering this is. An older watering moves
 * no date, and a former plant gets none.
 */
async function rescheduleWateredPlants(
  { session, settings, now }: CollectionTransaction,
  plants: ScheduledPlant[],
  wateringDate: CalendarDate,
): Promise<PlantPatch[]> {
  const affectedPlants = plants.filter(
    ({ lastWateringDate }) => lastWateringDate === null || lastWateringDate <= wateringDate,
  );
  const calculateSchedule = createAutoScheduler(wateringDate, settings);
  await updatePlants(
    session,
    filterActivePlants(affectedPlants).map((plant) => ({
      id: plant.id,
      updatedAt: now,
      ...calculateSchedule(plant),
    })),
  );
  return affectedPlants.map(({ id, updatedAt, nextWateringDate, nextWateringSource }) => ({
    id,
    updatedAt,
    nextWateringDate,
    nextWateringSource,
  }));
}

/** Adds a log to each plant and moves its next watering date. Completes no follow-up. */
export async function saveLogsAndSchedules(
  context: CommandContext,
  transaction: CollectionTransaction,
  plants: ScheduledPlant[],
  fields: CareLogInput,
): Promise<UndoRecord> {
  const wateredPlants = fields.type === 'watering' ? plants : [];
  return {
    previousPlants: await rescheduleWateredPlants(transaction, wateredPlants, fields.date),
    createdLogIds: await createCareLogs(context, transaction, plants, fields),
  };
}

/** Adds the same log to each plant. With several plants, skips former ones. */
export async function saveCareLogs(
  context: CommandContext,
  transaction: CollectionTransaction,
  input: CareLogsInput,
): Promise<ChangeResult> {
  const { plantIds } = input;
  const { session, today } = transaction;
  const fields = parseCareLogInput(input.fields, today);
  const partition = partitionPlants(
    await selectScheduledPlants(session, plantIds, today),
    (plant) => (plantIds.length === 1 || isActiveStatus(plant.status) ? null : 'inactive'),
  );
  const plants = partition.changedPlants;
  const undoRecord = mergeUndoRecords([
    await completeDueFollowUps(session, plants, fields, input.followUpIds),
    await saveLogsAndSchedules(context, transaction, plants, fields),
  ]);
  return { ...partition, ...undoRecord };
}

/** Saves the log form: the logs, their follow-ups and the dry period after a repotting. */
export function logCare(context: CommandContext, input: LogCareInput): Promise<ChangeResult> {
  return changeCollection(context, async (transaction) => {
    const { session, today } = transaction;
    const fields = parseCareLogInput(input.fields, today);
    const result = await saveCareLogs(context, transaction, input);
    const plants = filterActivePlants(result.changedPlants);
    const undoRecords: UndoRecord[] = [result];

    if (input.followUp) {
      const plantIds = plants.map(({ id }) => id);
      undoRecords.push(
        await createFollowUps(context, session, { plantIds, fields, request: input.followUp }),
      );
    }
    const dryPeriodEndDate = getDryPeriodEndDate(fields, today);
    if (input.keepsDry && dryPeriodEndDate !== null) {
      undoRecords.push(await keepPlantsDry(transaction, plants, dryPeriodEndDate));
    }
    return { ...result, ...mergeUndoRecords(undoRecords) };
  });
}

function getWateringSkipReason(
  plant: ScheduledPlant,
  today: CalendarDate,
  seasonConfig: SeasonConfig,
): SkipReason | null {
  if (!isActiveStatus(plant.status)) return 'inactive';
  if (plant.lastWateringDate !== today) return null;
  const needsNewDate = isPlantDue(plant, today) || isAutoDateStale(plant, seasonConfig);
  return needsNewDate ? null : 'alreadyWatered';
}

/** The body of `logWatering`, for a command that has further steps in its transaction. */
export async function saveWaterings(
  context: CommandContext,
  transaction: CollectionTransaction,
  plantIds: string[],
): Promise<ChangeResult> {
  const { session, settings, today } = transaction;
  const partition = partitionPlants(
    await selectScheduledPlants(session, plantIds, today),
    (plant) => getWateringSkipReason(plant, today, settings),
  );
  const plants = partition.changedPlants;
  const unwateredPlants = plants.filter(({ lastWateringDate }) => lastWateringDate !== today);
  const fields: CareLogFields = { type: 'watering', date: today, note: null };
  const { followUpChanges } = await completeDueFollowUps(session, plants, fields);
  return {
    ...partition,
    followUpChanges,
    previousPlants: await rescheduleWateredPlants(transaction, plants, today),
    createdLogIds: await createCareLogs(context, transaction, unwateredPlants, fields),
  };
}

/** Waters the plants today. Idempotent: a plant with today's watering log gets no second one. */
export function logWatering(context: CommandContext, plantIds: string[]): Promise<ChangeResult> {
  return changeCollection(context, (transaction) => saveWaterings(context, transaction, plantIds));
}
