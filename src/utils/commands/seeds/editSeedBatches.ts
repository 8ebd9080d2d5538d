import type { Session } from '../../database/Database';
import { selectLocationSpelling, selectPlant } from '../../database/queries/plantQueries';
import {
  deleteSeedBatchRow,
  insertSeedBatches,
  requireSeedBatch,
  updateSeedBatches,
} from '../../database/queries/seedBatchQueries';
import { createSeedBatchRecord, type SeedBatchFields } from '../../domain/seeds/seedBatch';
import type { UndoRecord } from '../../domain/undo';
import { seedBatchFieldsSchema } from '../../domain/validation';
import { changeCollection } from '../changeCollection';
import type { CommandContext } from '../CommandContext';

export interface EditSeedBatchInput {
  seedBatchId: string;
  edit: Partial<SeedBatchFields>;
}

/** Validates `input`, spells its location as the plants there do, and drops a deleted parent. */
async function resolveFields(session: Session, input: SeedBatchFields): Promise<SeedBatchFields> {
  const fields = seedBatchFieldsSchema.parse(input);
  fields.location &&= await selectLocationSpelling(session, fields.location);
  fields.seedParentId &&= (await selectPlant(session, fields.seedParentId))?.id ?? null;
  fields.pollenParentId &&= (await selectPlant(session, fields.pollenParentId))?.id ?? null;
  return fields;
}

/** Returns the id of the new batch. */
export function addSeedBatch(context: CommandContext, input: SeedBatchFields): Promise<string> {
  return changeCollection(context, async ({ session, now }) => {
    const record = createSeedBatchRecord(
      context.generateId(),
      await resolveFields(session, input),
      now,
    );
    await insertSeedBatches(session, [record]);
    return record.id;
  });
}

export function editSeedBatch(
  context: CommandContext,
  { seedBatchId, edit }: EditSeedBatchInput,
): Promise<UndoRecord> {
  return changeCollection(context, async ({ session }) => {
    const batch = await requireSeedBatch(session, seedBatchId);
    const fields = await resolveFields(session, { ...batch, ...edit });
    await updateSeedBatches(session, [{ ...fields, id: seedBatchId }]);
    return { createdLogIds: [], previousPlants: [], previousSeedBatches: [batch] };
  });
}

/** The plants of the batch remain. */
export function deleteSeedBatch(context: CommandContext, seedBatchId: string): Promise<void> {
  return changeCollection(context, ({ session }) => deleteSeedBatchRow(session, seedBatchId));
}
