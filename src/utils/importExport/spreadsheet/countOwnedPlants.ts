import { createNameIndex, findNameMatches } from '../../domain/names/nameIndex';
import { isActiveStatus, type PlantRecord } from '../../domain/plant';
import type { ImportPlan } from '../importPlan';
import type { TaskControl } from '../taskControl';
import { forEachInBatches } from './forEachInBatches';

/** Counts the planned plants whose name matches that of a plant which the user still has. */
export async function countOwnedPlants(
  plan: ImportPlan,
  existingPlants: PlantRecord[],
  control: TaskControl,
): Promise<number> {
  const activePlants = existingPlants.filter(({ status }) => isActiveStatus(status));
  if (activePlants.length === 0) return 0;
  const nameIndex = createNameIndex(activePlants);
  let ownedPlantCount = 0;
  await forEachInBatches(plan.plants, control, ({ record }) => {
    if (findNameMatches(nameIndex, record).length > 0) ownedPlantCount += 1;
  });
  return ownedPlantCount;
}
