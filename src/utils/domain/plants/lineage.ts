import { appendValue, type Multimap } from '../../common/multimap';
import type { SeedBatch, SeedBatchParents } from '../seeds/seedBatch';
import type { Plant } from './plant';

export interface Lineage extends SeedBatchParents {
  /** The plant from which this one was propagated. */
  parent: Plant | null;
  /** The batch from which the plant was potted up. `seedParent` and `pollenParent` are its parents. */
  sourceBatch: SeedBatch | null;
  /** The batches of which the plant is a parent. */
  seedBatches: SeedBatch[];
  /** The plants propagated from this one, and those potted up from `seedBatches`. */
  offspring: Plant[];
}

export function hasRelatives({ parent, sourceBatch, seedBatches, offspring }: Lineage): boolean {
  return parent !== null || sourceBatch !== null || seedBatches.length > 0 || offspring.length > 0;
}

/** Returns `recordId` and the ids of all plants and seed batches that descent connects to it. */
export function collectLineageIds(
  plants: Plant[],
  seedBatches: SeedBatch[],
  recordId: string,
): Set<string> {
  const relativeIdsById: Multimap<string> = new Map();

  function linkRecords(id: string, sourceId: string | null): void {
    if (sourceId === null) return;
    appendValue(relativeIdsById, id, sourceId);
    appendValue(relativeIdsById, sourceId, id);
  }

  for (const { id, parentPlantId, seedBatchId } of plants) {
    linkRecords(id, parentPlantId);
    linkRecords(id, seedBatchId);
  }
  for (const { id, seedParentId, pollenParentId } of seedBatches) {
    linkRecords(id, seedParentId);
    linkRecords(id, pollenParentId);
  }
  const lineageIds = new Set([recordId]);
  // The iteration also visits the ids that are added during it.
  for (const id of lineageIds) {
    relativeIdsById.get(id)?.forEach((relativeId) => lineageIds.add(relativeId));
  }
  return lineageIds;
}
