import type { ExistingPlant } from '../../../database/queries/importExportQueries';
import { applyPlantLimit, excludePlants } from '../../excludePlants';
import type { ImportMode } from '../../importPlan';
import type { ArchivePlan } from './planArchive';

/** The part of the existing collection that decides what an import adds. */
export interface ImportTarget {
  plantsByOriginalId: ReadonlyMap<string, ExistingPlant>;
  /** `Infinity` when unlocked. */
  remainingCapacity: number;
}

export function listPresentPlants(
  plan: ArchivePlan,
  { plantsByOriginalId }: ImportTarget,
): ArchivePlan['plants'] {
  return plan.plants.filter(({ record }) => plantsByOriginalId.has(record.originalPlantId));
}

/** Returns the part of `plan` that an import in `mode` adds to `target`. */
export function filterImportPlan(
  plan: ArchivePlan,
  target: ImportTarget,
  mode: ImportMode,
): ArchivePlan {
  const presentPlants = mode === 'onlyNew' ? listPresentPlants(plan, target) : [];
  return applyPlantLimit(
    excludePlants(plan, presentPlants, 'plantAlreadyPresent'),
    target.remainingCapacity,
  );
}
