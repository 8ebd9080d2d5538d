import { appendValue, type Multimap } from '../../common/multimap';
import type { Plant } from './plant';

/** Returns `plantId` and the ids of all plants that parent links connect to it. */
export function collectLineageIds(plants: Plant[], plantId: string): Set<string> {
  const relativeIdsById: Multimap<string> = new Map();
  for (const { id, parentPlantId } of plants) {
    if (parentPlantId !== null) {
      appendValue(relativeIdsById, id, parentPlantId);
      appendValue(relativeIdsById, parentPlantId, id);
    }
  }
  const lineageIds = new Set([plantId]);
  // The iteration also visits the ids that are added during it.
  for (const id of lineageIds) {
    relativeIdsById.get(id)?.forEach((relativeId) => lineageIds.add(relativeId));
  }
  return lineageIds;
}
