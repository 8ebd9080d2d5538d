import type { TaskControl } from '../../../common/taskControl';
import type { PlantRecord } from '../../../domain/plants/plant';
import { type ImportMode, indexPlantNames } from '../../importPlan';
import { PLANTS_TABLE } from '../format/plantsTable';
import type { RecordSource } from '../reading/readRecords';
import { filterImportPlan, type ImportTarget } from './filterImportPlan';
import { listParentLinks } from './parentLinks';
import type { ArchivePlan, ArchivePreview } from './planArchive';
import { createIdMapping, getNewId, type IdMapping, remapPlan } from './remapIds';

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
  /** The valid plants that are left out, keyed by their ids in the archive. */
  excludedPlantNamesById: ReadonlyMap<string, string>;
  /** For plants in the collection whose parent is added. */
  parentPatches: Pick<PlantRecord, 'id' | 'parentPlantId'>[];
  /** The added plants whose parent has a row that is skipped. */
  unlinkedPlantCount: number;
}

/** Returns the id in the collection of each present plant, keyed by its id in the archive. */
function indexExistingPlantIds(
  plan: ArchivePlan,
  { plantsByOriginalId }: ImportTarget,
): Map<string, string> {
  const existingIdsByArchiveId = new Map<string, string>();
  for (const { record } of plan.plants) {
    const existingPlant = plantsByOriginalId.get(record.originalPlantId);
    if (existingPlant) existingIdsByArchiveId.set(record.id, existingPlant.id);
  }
  return existingIdsByArchiveId;
}

/** In mode `onlyNew`, a plant that is already present takes the place of its row in references. */
export async function resolveImport(
  { preview, target, mode, generateId }: ImportRequest,
  control: TaskControl,
): Promise<ResolvedImport> {
  const { plan: fullPlan, source } = preview;
  const isOnlyNew = mode === 'onlyNew';
  const filteredPlan = filterImportPlan(fullPlan, target, mode);
  const existingPlantIds = isOnlyNew ? indexExistingPlantIds(fullPlan, target) : new Map();
  const idMapping = await createIdMapping(
    preview,
    filteredPlan,
    existingPlantIds,
    generateId,
    control,
  );
  const getNewPlantId = (archiveId: string): string | null =>
    getNewId(idMapping, PLANTS_TABLE.databaseTable, archiveId);

  const plan = await remapPlan(filteredPlan, idMapping, control);
  for (const { record } of plan.plants) {
    // A second copy of a plant has an identity of its own.
    if (target.plantsByOriginalId.has(record.originalPlantId)) record.originalPlantId = record.id;
  }

  const addedPlants = new Set(filteredPlan.plants);
  const parentLinks = isOnlyNew ? listParentLinks(fullPlan, filteredPlan.plants, target) : [];
  const unlinkedPlants = filteredPlan.plants.filter(
    ({ record: { parentPlantId } }) =>
      parentPlantId !== null &&
      source.plantValidityById.has(parentPlantId) &&
      getNewPlantId(parentPlantId) === null,
  );
  return {
    plan,
    source,
    idMapping,
    excludedPlantNamesById: indexPlantNames(
      fullPlan.plants.filter((plant) => !addedPlants.has(plant)),
    ),
    parentPatches: parentLinks.map(({ existingPlantId, parentArchiveId }) => ({
      id: existingPlantId,
      parentPlantId: getNewPlantId(parentArchiveId),
    })),
    unlinkedPlantCount: unlinkedPlants.length,
  };
}
