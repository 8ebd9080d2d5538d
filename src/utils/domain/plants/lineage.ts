import { appendValue, type Multimap } from '../../common/multimap';
import type { SeedBatch } from '../seeds/seedBatch';
import type { Plant } from './plant';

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
