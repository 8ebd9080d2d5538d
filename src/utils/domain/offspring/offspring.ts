import type { CareType } from '../care/careLog';
import { createPlantFields, getIntervals, type PlantFields } from '../plants/plant';
import type { SeedBatchFields } from '../seeds/seedBatch';

/** A child inherits its parent's identity and care, but not its purchase. */
export function createChildFields(parent: PlantFields, currency: string): PlantFields {
  return {
    ...createPlantFields(parent.name, currency),
    variety: parent.variety,
    fieldNumber: parent.fieldNumber,
    locality: parent.locality,
    location: parent.location,
    ...getIntervals(parent),
    status: 'propagating',
  };
}

/** A seedling gets no intervals, because it is not watered as its adult parents are. */
export function createSeedlingFields(
  { name, fieldNumber, location }: SeedBatchFields,
  currency: string,
): PlantFields {
  return { ...createPlantFields(name, currency), fieldNumber, location };
}

/** Returns the type of the log that a propagation adds to the parent. */
export function getPropagationLogType(isLeaf: boolean): CareType {
  return isLeaf ? 'leaf_propagation' : 'propagation';
}
