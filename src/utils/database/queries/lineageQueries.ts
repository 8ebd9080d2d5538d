import type { Lineage } from '../../domain/plants/lineage';
import type { Plant } from '../../domain/plants/plant';
import type { Session } from '../Database';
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
