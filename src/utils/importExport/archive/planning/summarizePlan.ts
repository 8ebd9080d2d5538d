import { filterImportPlan, type ImportTarget, listPresentPlants } from './filterImportPlan';
import { listParentLinks } from './parentLinks';
import type { ArchivePlan } from './planArchive';

interface PlanSummary {
  presentPlantCount: number;
  /** The present plants that mode `onlyNew` links to a new parent. */
  relinkedPlantCount: number;
  /** The plants that the free limit skips in mode `all`. */
  overLimitPlantCount: number;
  /** The plants that the free limit skips in mode `onlyNew`. */
  overLimitNewPlantCount: number;
  photoByteSize: number;
}

export function summarizePlan(plan: ArchivePlan, target: ImportTarget): PlanSummary {
  const presentPlantCount = listPresentPlants(plan, target).length;
  const newPlants = filterImportPlan(plan, target, 'onlyNew').plants;
  const overLimitPlantCount = Math.max(0, plan.plants.length - target.remainingCapacity);
  return {
    presentPlantCount,
    relinkedPlantCount: listParentLinks(plan, newPlants, target).length,
    overLimitPlantCount,
    overLimitNewPlantCount: Math.max(0, overLimitPlantCount - presentPlantCount),
    photoByteSize: plan.photos.reduce((sum, { record }) => sum + record.entry.byteSize, 0),
  };
}
