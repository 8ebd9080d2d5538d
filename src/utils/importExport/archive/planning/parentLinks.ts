import type { ImportTarget } from './filterImportPlan';
import type { ArchivePlan } from './planArchive';

/** Joins a record in the collection to one that the import adds. */
export interface RestoredLink {
  existingId: string;
  archiveId: string;
}

function hasAncestor(
  parentIdsById: ReadonlyMap<string, string | null>,
  plantId: string,
  ancestorId: string,
): boolean {
  const ancestorIds = new Set<string>();
  let currentId = parentIdsById.get(plantId);
  while (currentId && !ancestorIds.has(currentId)) {
    ancestorIds.add(currentId);
    currentId = parentIdsById.get(currentId);
  }
  return ancestorIds.has(ancestorId);
}

/**
 * Finds the present plants without a parent whose parent in the archive is among `newPlants`.
 * Omits a link that would close a cycle with the lineage in the collection.
 */
export function listParentLinks(
  plan: ArchivePlan,
  newPlants: ArchivePlan['plants'],
  target: ImportTarget,
): RestoredLink[] {
  // Ids of the archive and of the collection can coincide, so the lineage is keyed by identity.
  const existingPlants = [...target.plantsByOriginalId.values()];
  const identitiesByExistingId = new Map(
    existingPlants.map((plant) => [plant.id, plant.originalPlantId]),
  );
  const identitiesByArchiveId = new Map(
    plan.plants.map(({ record }) => [record.id, record.originalPlantId]),
  );
  const parentIdentities = new Map<string, string | null>();
  for (const { originalPlantId, parentPlantId } of existingPlants) {
    parentIdentities.set(originalPlantId, identitiesByExistingId.get(parentPlantId ?? '') ?? null);
  }
  for (const { record } of newPlants) {
    parentIdentities.set(
      record.originalPlantId,
      identitiesByArchiveId.get(record.parentPlantId ?? '') ?? null,
    );
  }

  const newPlantsById = new Map(newPlants.map(({ record }) => [record.id, record]));
  const parentLinks: RestoredLink[] = [];
  for (const { record } of plan.plants) {
    const child = target.plantsByOriginalId.get(record.originalPlantId);
    const parent = newPlantsById.get(record.parentPlantId ?? '');
    if (!child || !parent || child.parentPlantId !== null) continue;
    if (hasAncestor(parentIdentities, parent.originalPlantId, child.originalPlantId)) continue;
    parentIdentities.set(child.originalPlantId, parent.originalPlantId);
    parentLinks.push({ existingId: child.id, archiveId: parent.id });
  }
  return parentLinks;
}
