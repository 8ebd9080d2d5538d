import { eq, getTableColumns, or, type SQL, sql } from 'drizzle-orm';
import { AppError } from '../../domain/errors';
import type { SeedBatch, SeedBatchPatch, SeedBatchSummary } from '../../domain/seeds/seedBatch';
import { insertRows, mapValuesToRows, updateRows } from '../bulkSql';
import type { Session } from '../Database';
import { seedBatches } from '../schema';

async function selectSeedBatchesWhere(
  session: Session,
  condition: SQL | undefined,
): Promise<SeedBatchSummary[]> {
  const fields = {
    ...getTableColumns(seedBatches),
    plantCount: sql`(select count(*) from plants where seed_batch_id = seed_batches.id)`,
  };
  const query = session
    .select(fields)
    .from(seedBatches)
    .where(condition)
    .orderBy(sql`rowid desc`);
  return mapValuesToRows<SeedBatchSummary>(fields, await query.values());
}

/** Returns every batch, the last inserted first. */
export function selectSeedBatches(session: Session): Promise<SeedBatchSummary[]> {
  return selectSeedBatchesWhere(session, undefined);
}

/** Returns the batches of which the plant is the seed parent or the pollen parent. */
export function selectSeedBatchesOfParent(
  session: Session,
  plantId: string,
): Promise<SeedBatchSummary[]> {
  return selectSeedBatchesWhere(
    session,
    or(eq(seedBatches.seedParentId, plantId), eq(seedBatches.pollenParentId, plantId)),
  );
}

export async function selectSeedBatch(
  session: Session,
  seedBatchId: string,
): Promise<SeedBatchSummary | null> {
  const [seedBatch] = await selectSeedBatchesWhere(session, eq(seedBatches.id, seedBatchId));
  return seedBatch ?? null;
}

export async function requireSeedBatch(
  session: Session,
  seedBatchId: string,
): Promise<SeedBatchSummary> {
  const seedBatch = await selectSeedBatch(session, seedBatchId);
  if (!seedBatch) {
    throw new AppError('recordNotFound', `No seed batch has id "${seedBatchId}"`);
  }
  return seedBatch;
}

export function insertSeedBatches(session: Session, records: SeedBatch[]): Promise<void> {
  return insertRows(session, seedBatches, records);
}

/** Every patch must name the same columns. */
export function updateSeedBatches(session: Session, patches: SeedBatchPatch[]): Promise<void> {
  return updateRows(session, seedBatches, patches);
}

/** Detaches the plants of the batch. */
export async function deleteSeedBatchRow(session: Session, seedBatchId: string): Promise<void> {
  await session.delete(seedBatches).where(eq(seedBatches.id, seedBatchId));
}
