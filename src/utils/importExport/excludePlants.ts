import type { PlantRecord } from '../domain/plants/plant';
import {
  type ImportPlan,
  indexPlantNames,
  type PlannedRecord,
  type ImportSkipReason,
} from './importPlan';

interface PlantChild {
  plantId: string;
}

/** Moves `excludedPlants`, with their logs and photos, to the plan's skipped records. */
export function excludePlants<PhotoRecord extends PlantChild>(
  plan: ImportPlan<PhotoRecord>,
  excludedPlants: PlannedRecord<PlantRecord>[],
  plantReason: ImportSkipReason,
): ImportPlan<PhotoRecord> {
  if (excludedPlants.length === 0) return plan;
  const namesById = indexPlantNames(excludedPlants);
  const skippedRecords = [...plan.skippedRecords];

  function filterRecords<Value>(
    plannedRecords: PlannedRecord<Value>[],
    getPlantId: (record: Value) => string,
    reason: ImportSkipReason,
  ): PlannedRecord<Value>[] {
    return plannedRecords.filter(({ record, fileName, rowNumber }) => {
      const plantName = namesById.get(getPlantId(record));
      if (plantName === undefined) return true;
      skippedRecords.push({ reason, fileName, rowNumber, value: plantName });
      return false;
    });
  }

  return {
    ...plan,
    plants: filterRecords(plan.plants, ({ id }) => id, plantReason),
    careLogs: filterRecords(plan.careLogs, ({ plantId }) => plantId, 'logPlantSkipped'),
    photos: filterRecords(plan.photos, ({ plantId }) => plantId, 'photoPlantSkipped'),
    skippedRecords,
  };
}

/** Keeps the first `remainingCapacity` plants, which is `Infinity` when unlocked. */
export function applyPlantLimit<PhotoRecord extends PlantChild>(
  plan: ImportPlan<PhotoRecord>,
  remainingCapacity: number,
): ImportPlan<PhotoRecord> {
  return excludePlants(plan, plan.plants.slice(remainingCapacity), 'plantOverLimit');
}
