import type { PlantRecord } from '../../../domain/plants/plant';

type LineageNode = Pick<PlantRecord, 'id' | 'parentPlantId'>;

/** Clears one `parentPlantId` of each cycle, in place, and visits each plant once. */
export function breakParentCycles(plants: LineageNode[]): void {
  const plantsById = new Map(plants.map((plant) => [plant.id, plant]));
  const traversalIndexesById = new Map<string, number>();

  plants.forEach((startPlant, traversalIndex) => {
    let plant: LineageNode | undefined = startPlant;
    while (plant?.parentPlantId && !traversalIndexesById.has(plant.id)) {
      const parentPlantId: string = plant.parentPlantId;
      traversalIndexesById.set(plant.id, traversalIndex);
      if (traversalIndexesById.get(parentPlantId) === traversalIndex) {
        plant.parentPlantId = null;
      }
      plant = plantsById.get(parentPlantId);
    }
  });
}
