import type { ScheduledPlant } from './care/watering';
import type { UndoRecord } from './undo';

/** Each reason has a text under `skippedPlants` in the locale files. */
export type SkipReason =
  | 'alreadyWatered'
  | 'inactive'
  | 'laterDate'
  | 'noDate'
  | 'noPreviousLocation'
  | 'noRest'
  | 'resting'
  | 'unchanged';

interface PlantPartition<Item> {
  /** As they were before the command. */
  changedPlants: Item[];
  skippedCounts: Map<SkipReason, number>;
}

/** The outcome of an undoable command on one plant or many. */
export type ChangeResult = UndoRecord & PlantPartition<ScheduledPlant>;

export interface AddPlantsResult extends UndoRecord {
  createdPlantIds: [string, ...string[]];
}

/** `getSkipReason` returns `null` for a plant that the command changes. */
export function partitionPlants<Item>(
  plants: Item[],
  getSkipReason: (plant: Item) => SkipReason | null,
): PlantPartition<Item> {
  const changedPlants: Item[] = [];
  const skippedCounts = new Map<SkipReason, number>();
  for (const plant of plants) {
    const reason = getSkipReason(plant);
    if (reason === null) changedPlants.push(plant);
    else skippedCounts.set(reason, (skippedCounts.get(reason) ?? 0) + 1);
  }
  return { changedPlants, skippedCounts };
}
