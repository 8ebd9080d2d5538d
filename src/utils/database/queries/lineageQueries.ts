import { and, eq, ne } from 'drizzle-orm';
import type { Lineage } from '../../domain/plants/lineage';
import type { Plant } from '../../domain/plants/plant';
import type { Session } from '../Database';
import { careLogs } from '../schema';
import { selectOffspring, selectPlant } from './plantQueries';
import { selectSeedBatch, selectSeedBatchesOfParent } from './seedBatchQueries';

export async function selectLineage(session: Session, plantId: string): Promise<Lineage> {
  const plant = await selectPlant(session, plantId);
  const sourceBatch = plant?.seedBatchId ? await selectSeedBatch(session, plant.seedBatchId) : null;
  const seedBatches = await selectSeedBatchesOfParent(session, plantId);
  const seedBatchIds = seedBatches.map(({ id }) => id);

  async function selectRelative(id: string | null | undefined): Promise<Plant | null> {
    return id ? selectPlant(session, id) : null;
  }

  return {
    parent: await selectRelative(plant?.parentPlantId),
    sourceBatch,
    seedParent: await selectRelative(sourceBatch?.seedParentId),
    pollenParent: await selectRelative(sourceBatch?.pollenParentId),
    seedBatches,
    offspring: await selectOffspring(session, plantId, seedBatchIds),
  };
}

/** True if a plant, a seed batch or another plant's pollination names `plantId` as a parent. */
export async function isParentPlant(session: Session, plantId: string): Promise<boolean> {
  const { seedBatches, offspring } = await selectLineage(session, plantId);
  const pollinations = await session
    .select({ id: careLogs.id })
    .from(careLogs)
    .where(and(eq(careLogs.pollenPlantId, plantId), ne(careLogs.plantId, plantId)))
    .limit(1);
  return seedBatches.length > 0 || offspring.length > 0 || pollinations.length > 0;
}
