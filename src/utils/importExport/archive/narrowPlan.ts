import type { PlantRecord } from '../../domain/plants/plant';
import { applyPlantLimit, excludePlants } from '../excludePlants';
import type { ImportMode, PlannedRecord } from '../importPlan';
import type { ArchivePlan } from './planArchive';

/** The part of the existing collection that decides what an import adds. */
export interface ImportTarget {
  plantIdsByOriginalId: ReadonlyMap<string, string>;
  /** `Infinity` when unlocked. */
  remainingCapacity: number;
}

export function listPresentPlants(
  plan: ArchivePlan,
  { plantIdsByOriginalId }: ImportTarget,
): PlannedRecord<PlantRecord>[] {
  return plan.plants.filter(({ record }) => plantIdsByOriginalId.has(record.originalPlantId));
}

/** The children of an excluded plant become children of the plant that is already present. */
function excludePresentPlants(plan: ArchivePlan, target: ImportTarget): ArchivePlan {
  const presentPlants = listPresentPlants(plan, target);
  const existingIdsByPlannedId = new Map(
    presentPlants.map(({ record }) => [
      record.id,
      target.plantIdsByOriginalId.get(record.originalPlantId),
    ]),
  );
  const plants = plan.plants.map((plant) => {
    const parentPlantId = existingIdsByPlannedId.get(plant.record.parentPlantId ?? '');
    return parentPlantId ? { ...plant, record: { ...plant.record, parentPlantId } } : plant;
  });
  return excludePlants({ ...plan, plants }, presentPlants, 'plantAlreadyPresent');
}

/** Returns the part of `plan` that an import in `mode` adds to `target`. */
export function narrowPlan(plan: ArchivePlan, target: ImportTarget, mode: ImportMode): ArchivePlan {
  const candidatePlan = mode === 'onlyNew' ? excludePresentPlants(plan, target) : plan;
  return applyPlantLimit(candidatePlan, target.remainingCapacity);
}
