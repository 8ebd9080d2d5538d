import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { TaskControl } from '../../../common/taskControl';
import { plants, seedBatches } from '../../../database/schema';
import { type ImportMode, indexPlantNames, type PlannedRecord } from '../../importPlan';
import type { ArchiveRecord } from '../format/archiveTable';
import type { RecordSource } from '../reading/readRecords';
import { type BreedingLinks, collectIds, listBreedingLinks } from './breedingLinks';
import { filterImportPlan, type ImportTarget } from './filterImportPlan';
import { listParentLinks, type RestoredLink } from './parentLinks';
import type { ArchivePlan, ArchivePreview } from './planArchive';
import { createIdMapping, getNewId, type IdMapping, type IdsByTable, remapPlan } from './remapIds';

interface ImportRequest {
  preview: ArchivePreview;
  target: ImportTarget;
  mode: ImportMode;
  generateId: () => string;
}

/** What one attempt writes. */
export interface ResolvedImport {
  /** Has the ids of the collection. */
  plan: ArchivePlan;
  source: RecordSource;
  idMapping: IdMapping;
  /** Ids in the archive. */
  addedPlantIds: ReadonlySet<string>;
  /** The valid plants that are left out, keyed by their ids in the archive. */
  excludedPlantNamesById: ReadonlyMap<string, string>;
  /** Keyed by the column of the existing record that each link fills. */
  restoredLinks: BreedingLinks & { parentPlantId: RestoredLink[] };
  /** The added plants whose parent has a row that is skipped. */
  unlinkedPlantCount: number;
  /** Without those of pollinations, which are streamed. */
  missingBreedingLinkCount: number;
}

const EMPTY_TARGET: ImportTarget = {
  plantsByOriginalId: new Map(),
  seedBatchesByOriginalId: new Map(),
  wishlistItems: [],
  remainingCapacity: Infinity,
};

function indexExistingIds<Row extends ArchiveRecord>(
  plannedRecords: PlannedRecord<Row>[],
  findExistingRecord: (record: Row) => ArchiveRecord | undefined,
): Map<string, string> {
  const existingIdsByArchiveId = new Map<string, string>();
  for (const { record } of plannedRecords) {
    const existingRecord = findExistingRecord(record);
    if (existingRecord) existingIdsByArchiveId.set(record.id, existingRecord.id);
  }
  return existingIdsByArchiveId;
}

function indexExistingIdsByTable(plan: ArchivePlan, target: ImportTarget): IdsByTable {
  const plantIds = indexExistingIds(plan.plants, (plant) =>
    target.plantsByOriginalId.get(plant.originalPlantId),
  );
  const seedBatchIds = indexExistingIds(plan.seedBatches, (batch) =>
    target.seedBatchesByOriginalId.get(batch.originalSeedBatchId),
  );
  return new Map<SQLiteTable, Map<string, string>>([
    [plants, plantIds],
    [seedBatches, seedBatchIds],
  ]);
}

/** True when `archiveId` has a row in `plants.csv` whose plant will not be in the collection. */
export function isPlantMissing(
  { source, idMapping }: Pick<ResolvedImport, 'source' | 'idMapping'>,
  archiveId: string | null,
): boolean {
  return (
    archiveId !== null &&
    source.plantValidityById.has(archiveId) &&
    getNewId(idMapping, plants, archiveId) === null
  );
}

function countMissingLinks(
  plan: ArchivePlan,
  source: RecordSource,
  idMapping: IdMapping,
): Pick<ResolvedImport, 'unlinkedPlantCount' | 'missingBreedingLinkCount'> {
  const isMissing = (archiveId: string | null): boolean =>
    isPlantMissing({ source, idMapping }, archiveId);
  const parentIds = plan.plants.map(({ record }) => record.parentPlantId);
  const batchParentIds = plan.seedBatches.flatMap(({ record }) => [
    record.seedParentId,
    record.pollenParentId,
  ]);
  const unlinkedSeedlings = plan.plants.filter(
    ({ record: { seedBatchId } }) => seedBatchId && !getNewId(idMapping, seedBatches, seedBatchId),
  );
  return {
    unlinkedPlantCount: parentIds.filter(isMissing).length,
    missingBreedingLinkCount: batchParentIds.filter(isMissing).length + unlinkedSeedlings.length,
  };
}

/** Gives each second copy of a record an identity of its own, in place. */
function assignCopyIdentities(plan: ArchivePlan, target: ImportTarget): void {
  for (const { record } of plan.plants) {
    if (target.plantsByOriginalId.has(record.originalPlantId)) record.originalPlantId = record.id;
  }
  for (const { record } of plan.seedBatches) {
    if (target.seedBatchesByOriginalId.has(record.originalSeedBatchId)) {
      record.originalSeedBatchId = record.id;
    }
  }
}

export async function resolveImport(
  { preview, target, mode, generateId }: ImportRequest,
  control: TaskControl,
): Promise<ResolvedImport> {
  const { plan: fullPlan, source } = preview;
  const filteredPlan = filterImportPlan(fullPlan, target, mode);
  // Only in mode `onlyNew` does a present record take the place of its row in references.
  const linkedTarget = mode === 'onlyNew' ? target : EMPTY_TARGET;
  const existingIdsByTable = indexExistingIdsByTable(fullPlan, linkedTarget);
  const idMapping = await createIdMapping(filteredPlan, existingIdsByTable, generateId, control);
  const plan = await remapPlan(filteredPlan, idMapping, control);
  assignCopyIdentities(plan, target);

  const addedPlantIds = collectIds(filteredPlan.plants);
  return {
    plan,
    source,
    idMapping,
    addedPlantIds,
    excludedPlantNamesById: indexPlantNames(
      fullPlan.plants.filter(({ record }) => !addedPlantIds.has(record.id)),
    ),
    restoredLinks: {
      parentPlantId: listParentLinks(fullPlan, filteredPlan.plants, linkedTarget),
      ...listBreedingLinks(fullPlan, filteredPlan, linkedTarget),
    },
    ...countMissingLinks(filteredPlan, source, idMapping),
  };
}
