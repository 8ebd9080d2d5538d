import { forEachInBatches } from '../../common/forEachInBatches';
import type { TaskControl } from '../../common/taskControl';
import { createNameIndex, findNameMatches } from '../../domain/names/nameIndex';
import { isActiveStatus, type PlantRecord } from '../../domain/plants/plant';
import type { ImportPlan } from '../importPlan';

/**
 * Returns the planned plants that have the name, or a synonym, of one in the collection. Each
 * existing plant accounts for one row, because a list often has several plants of one name.
 */
export async function listOwnedPlants(
  plan: ImportPlan,
  existingPlants: PlantRecord[],
  control: TaskControl,
): Promise<ImportPlan['plants']> {
  if (existingPlants.length === 0) return [];
  const nameIndex = createNameIndex(existingPlants);
  const unmatchedPlants = new Map(existingPlants.entries());
  const ownedPlants: ImportPlan['plants'] = [];

  await forEachInBatches(plan.plants, control, (plannedPlant) => {
    const isActive = isActiveStatus(plannedPlant.record.status);
    const match = findNameMatches(nameIndex, plannedPlant.record).find(
      ({ entryIndex, matchType }) => {
        const plant = unmatchedPlants.get(entryIndex);
        return plant && matchType !== 'fuzzy' && isActiveStatus(plant.status) === isActive;
      },
    );
    if (!match) return;
    unmatchedPlants.delete(match.entryIndex);
    ownedPlants.push(plannedPlant);
  });
  return ownedPlants;
}
