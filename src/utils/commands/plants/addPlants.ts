import type { Session } from '../../database/Database';
import { insertCareLogs } from '../../database/queries/careLogQueries';
import {
  insertPlants,
  requirePlant,
  selectAccessionNumbers,
  selectLocationSpelling,
} from '../../database/queries/plantQueries';
import { requireSeedBatch, updateSeedBatches } from '../../database/queries/seedBatchQueries';
import { selectTagSpellings } from '../../database/queries/tagQueries';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { EMPTY_CARE_LOG_DETAILS } from '../../domain/care/careLog';
import { calculateInitialSchedule } from '../../domain/care/watering';
import type { AddPlantsResult } from '../../domain/changeResult';
import { listAccessionNumbers } from '../../domain/offspring/accessionSequence';
import { getPropagationLogType } from '../../domain/offspring/offspring';
import {
  calculateGerminatedCountAfterPotting,
  createQuantitySchema,
} from '../../domain/offspring/quantity';
import { createPlantRecord, type PlantFields, type PlantRecord } from '../../domain/plants/plant';
import type { SeedBatchSummary } from '../../domain/seeds/seedBatch';
import { mergeUndoRecords, type UndoRecord } from '../../domain/undo';
import { createLogDateSchema, plantFieldsSchema } from '../../domain/validation';
import { saveCareLogs } from '../care/logCare';
import { changeCollection, type CollectionTransaction } from '../changeCollection';
import type { CommandContext } from '../CommandContext';
import { removeFulfilledWishes } from '../wishlist/editWishlist';

interface Propagation {
  type: 'propagation';
  parentPlantId: string;
  isLeaf: boolean;
}

interface Potting {
  type: 'potting';
  seedBatchId: string;
}

export type PlantOrigin = Propagation | Potting;

export interface AddPlantsInput {
  /** `accessionNumber` is that of the first plant. The others get the unused numbers after it. */
  fields: PlantFields;
  /** Creates each plant's first watering log. */
  lastWateringDate: CalendarDate | null;
  /** Defaults to 1. */
  quantity?: number;
  origin?: PlantOrigin;
  boughtWishId?: string;
}

/** Returns one record for each id in `plantIds`. */
async function createPlantRecords(
  { session, settings, now, today }: CollectionTransaction,
  plantIds: string[],
  { lastWateringDate, origin, ...input }: AddPlantsInput,
): Promise<PlantRecord[]> {
  const fields = plantFieldsSchema.parse(input.fields);
  fields.location &&= await selectLocationSpelling(session, fields.location);
  fields.tags = await selectTagSpellings(session, fields.tags);
  const schedule =
    fields.nextWateringSource === 'auto'
      ? calculateInitialSchedule(lastWateringDate, fields, today, settings)
      : {};
  const usedNumbers = [
    ...(await selectAccessionNumbers(session)),
    ...settings.deletedAccessionNumbers,
  ];
  const numbers = listAccessionNumbers(fields.accessionNumber, plantIds.length, usedNumbers);
  return plantIds.map((id, index) => ({
    ...createPlantRecord(id, { ...fields, ...schedule }, now),
    accessionNumber: numbers[index] ?? null,
    parentPlantId: origin?.type === 'propagation' ? origin.parentPlantId : null,
    seedBatchId: origin?.type === 'potting' ? origin.seedBatchId : null,
  }));
}

function logFirstWaterings(
  { generateId }: CommandContext,
  { session, now, today }: CollectionTransaction,
  plantIds: string[],
  wateringDate: CalendarDate,
): Promise<void> {
  const date = createLogDateSchema(today).parse(wateringDate);
  return insertCareLogs(
    session,
    plantIds.map((plantId) => ({
      ...EMPTY_CARE_LOG_DETAILS,
      id: generateId(),
      plantId,
      type: 'watering',
      date,
      note: null,
      createdAt: now,
    })),
  );
}

async function logPropagation(
  context: CommandContext,
  transaction: CollectionTransaction,
  { parentPlantId, isLeaf }: Propagation,
): Promise<UndoRecord> {
  await requirePlant(transaction.session, parentPlantId);
  return saveCareLogs(context, transaction, {
    plantIds: [parentPlantId],
    fields: { type: getPropagationLogType(isLeaf), date: transaction.today, note: null },
  });
}

async function recordPotting(
  session: Session,
  seedBatch: SeedBatchSummary,
  quantity: number,
): Promise<UndoRecord> {
  const { id, germinatedCount } = seedBatch;
  await updateSeedBatches(session, [
    { id, germinatedCount: calculateGerminatedCountAfterPotting(seedBatch, quantity) },
  ]);
  return { createdLogIds: [], previousPlants: [], previousSeedBatches: [{ id, germinatedCount }] };
}

/** Adds a new plant, or the plants of Propagate or Pot up: all of them or none. */
export function addPlants(
  context: CommandContext,
  input: AddPlantsInput,
): Promise<AddPlantsResult> {
  const { lastWateringDate, origin } = input;
  return changeCollection(context, async (transaction) => {
    const { session } = transaction;
    const seedBatch =
      origin?.type === 'potting' ? await requireSeedBatch(session, origin.seedBatchId) : undefined;
    const quantity = createQuantitySchema(seedBatch).parse(input.quantity ?? 1);

    const undoRecords: UndoRecord[] = [];
    if (seedBatch) undoRecords.push(await recordPotting(session, seedBatch, quantity));
    if (origin?.type === 'propagation') {
      undoRecords.push(await logPropagation(context, transaction, origin));
    }

    const plantIds: AddPlantsResult['createdPlantIds'] = [context.generateId()];
    while (plantIds.length < quantity) plantIds.push(context.generateId());
    await insertPlants(session, await createPlantRecords(transaction, plantIds, input));
    if (lastWateringDate !== null) {
      await logFirstWaterings(context, transaction, plantIds, lastWateringDate);
    }
    // A wish for a plant that is already owned is for another clone, which an offset is not.
    const removedWishes =
      origin?.type === 'propagation'
        ? []
        : await removeFulfilledWishes(session, input.fields, input.boughtWishId);
    return { ...mergeUndoRecords(undoRecords), createdPlantIds: plantIds, removedWishes };
  });
}
