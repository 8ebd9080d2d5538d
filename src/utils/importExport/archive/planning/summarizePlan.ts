import { excludePresentWishes } from '../../excludeRecords';
import type { SkippedRecord } from '../../importPlan';
import { listBreedingLinks } from './breedingLinks';
import {
  filterImportPlan,
  type ImportTarget,
  listPresentPlants,
  listPresentSeedBatches,
} from './filterImportPlan';
import { listParentLinks } from './parentLinks';
import type { ArchivePreview } from './planArchive';

interface PlanSummary {
  presentPlantCount: number;
  presentSeedBatchCount: number;
  /** The present plants that mode `onlyNew` links to a new parent. */
  relinkedPlantCount: number;
  /** Mode `onlyNew` adds a record to which a present one can have a breeding link. */
  canRestoreBreedingLinks: boolean;
  /** The plants that the free limit skips in mode `all`. */
  overLimitPlantCount: number;
  /** The plants that the free limit skips in mode `onlyNew`. */
  overLimitNewPlantCount: number;
  photoByteSize: number;
  /** The records that both modes skip, whatever the free limit. */
  skippedRecords: SkippedRecord[];
}

export function summarizePlan(
  { plan, pollenPlantIds }: ArchivePreview,
  target: ImportTarget,
): PlanSummary {
  const presentPlantCount = listPresentPlants(plan, target).length;
  const newPlan = filterImportPlan(plan, target, 'onlyNew');
  const breedingLinks = Object.values(listBreedingLinks(plan, newPlan, target)).flat();
  const addsPollenPlant = newPlan.plants.some(({ record }) => pollenPlantIds.has(record.id));
  const overLimitPlantCount = Math.max(0, plan.plants.length - target.remainingCapacity);
  return {
    presentPlantCount,
    presentSeedBatchCount: listPresentSeedBatches(plan, target).length,
    relinkedPlantCount: listParentLinks(plan, newPlan.plants, target).length,
    canRestoreBreedingLinks: breedingLinks.length > 0 || (addsPollenPlant && presentPlantCount > 0),
    overLimitPlantCount,
    overLimitNewPlantCount: Math.max(0, overLimitPlantCount - presentPlantCount),
    photoByteSize: plan.photos.reduce((sum, { record }) => sum + record.entry.byteSize, 0),
    skippedRecords: excludePresentWishes(plan, target.wishlistItems).skippedRecords,
  };
}
