import type { PlannedRecord } from '../../importPlan';
import type { ArchiveRecord } from '../format/archiveTable';
import type { ImportTarget } from './filterImportPlan';
import type { RestoredLink } from './parentLinks';
import type { ArchivePlan } from './planArchive';

// A breeding link joins a seedling to its seed batch, a seed batch to a parent, or a pollination
// to its pollen parent. Logs are streamed, so `commitArchive` restores the last kind.

export type BreedingLinks = Record<
  'seedBatchId' | 'seedParentId' | 'pollenParentId',
  RestoredLink[]
>;

/** A row of the archive, and the record in the collection that has its identity. */
type RecordPair<Key extends string> = [
  archived: Record<Key, string | null>,
  existing: (ArchiveRecord & Record<Key, string | null>) | undefined,
];

export function collectIds(plannedRecords: PlannedRecord<ArchiveRecord>[]): Set<string> {
  return new Set(plannedRecords.map(({ record }) => record.id));
}

function listLinks<Key extends string>(
  pairs: RecordPair<NoInfer<Key>>[],
  key: Key,
  addedIds: ReadonlySet<string>,
): RestoredLink[] {
  return pairs.flatMap(([archived, existing]) => {
    const archiveId = archived[key];
    const isRestored = existing?.[key] === null && archiveId !== null && addedIds.has(archiveId);
    return isRestored ? { existingId: existing.id, archiveId } : [];
  });
}

/** Finds the empty links of present records that lead, in `plan`, to a record of `newPlan`. */
export function listBreedingLinks(
  plan: ArchivePlan,
  newPlan: ArchivePlan,
  { plantsByOriginalId, seedBatchesByOriginalId }: ImportTarget,
): BreedingLinks {
  const plantPairs = plan.plants.map(({ record }): RecordPair<'seedBatchId'> => [
    record,
    plantsByOriginalId.get(record.originalPlantId),
  ]);
  const batchPairs = plan.seedBatches.map(
    ({ record }): RecordPair<'seedParentId' | 'pollenParentId'> => [
      record,
      seedBatchesByOriginalId.get(record.originalSeedBatchId),
    ],
  );
  const newPlantIds = collectIds(newPlan.plants);
  return {
    seedBatchId: listLinks(plantPairs, 'seedBatchId', collectIds(newPlan.seedBatches)),
    seedParentId: listLinks(batchPairs, 'seedParentId', newPlantIds),
    pollenParentId: listLinks(batchPairs, 'pollenParentId', newPlantIds),
  };
}
