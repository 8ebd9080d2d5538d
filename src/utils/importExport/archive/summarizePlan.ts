import { type ImportTarget, listPresentPlants } from './narrowPlan';
import type { ArchivePlan } from './planArchive';

export interface PlanSummary {
  presentPlantCount: number;
  /** The plants that the free limit skips in mode `all`. */
  overLimitPlantCount: number;
  /** The plants that the free limit skips in mode `onlyNew`. */
  overLimitNewPlantCount: number;
  photoByteSize: number;
}

export function summarizePlan(plan: ArchivePlan, target: ImportTarget): PlanSummary {
  const presentPlantCount = listPresentPlants(plan, target).length;
  const overLimitPlantCount = Math.max(0, plan.plants.length - target.remainingCapacity);
  return {
    presentPlantCount,
    overLimitPlantCount,
    overLimitNewPlantCount: Math.max(0, overLimitPlantCount - presentPlantCount),
    photoByteSize: plan.photos.reduce((sum, { record }) => sum + record.byteSize, 0),
  };
}
