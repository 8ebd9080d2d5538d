import type { PlantRecord } from './plants/plant';

/** New values for some columns of one plant. */
export type PlantPatch = Pick<PlantRecord, 'id'> & Partial<PlantRecord>;

/** The data needed to revert one write. */
export interface UndoRecord {
  createdLogIds: string[];
  /** The previous values of the columns that the write changed. */
  previousPlants: PlantPatch[];
}

export function getChangedPlantIds(record: UndoRecord): string[] {
  return record.previousPlants.map(({ id }) => id);
}
