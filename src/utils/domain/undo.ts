import type { CalendarDate } from './calendar/calendarDate';
import type { FollowUp } from './followUps/followUp';
import type { PlantRecord } from './plants/plant';
import type { SeedBatchPatch } from './seeds/seedBatch';
import type { Settings, UnobservedSettings } from './settings/settings';
import type { WishlistItem } from './wishlist/wishlistItem';

/** New values for some columns of one plant. */
export type PlantPatch = Pick<PlantRecord, 'id'> & Partial<PlantRecord>;

/** A changed follow-up is in both lists. */
export interface FollowUpChange {
  removed: FollowUp[];
  added: FollowUp[];
}

/** The data needed to revert one write. */
export interface UndoRecord {
  createdLogIds: string[];
  createdPlantIds?: string[];
  /** The previous values of the columns that the write changed. */
  previousPlants: PlantPatch[];
  /** Like `previousPlants`, with the same columns in each patch. */
  previousSeedBatches?: SeedBatchPatch[];
  removedWishes?: WishlistItem[];
  /** In order of execution. */
  followUpChanges?: FollowUpChange[];
  previousSettings?: Partial<Settings & UnobservedSettings>;
}

export function getChangedPlantIds(record: UndoRecord): string[] {
  return record.previousPlants.map(({ id }) => id).concat(record.createdPlantIds ?? []);
}

/** Returns the earliest date for which the write created a follow-up or to which it moved one. */
export function findNextFollowUpDate({ followUpChanges = [] }: UndoRecord): CalendarDate | null {
  const dueDates = followUpChanges.flatMap(({ added }) => added.map(({ dueDate }) => dueDate));
  return dueDates.sort()[0] ?? null;
}

/** Combines the records of the steps of one transaction, given in order of execution. */
export function mergeUndoRecords(records: UndoRecord[]): UndoRecord {
  const patchesById = new Map<string, PlantPatch>();
  for (const patch of records.flatMap(({ previousPlants }) => previousPlants)) {
    // The earliest value of a column is the one from before the transaction.
    patchesById.set(patch.id, { ...patch, ...patchesById.get(patch.id) });
  }
  let previousSettings: UndoRecord['previousSettings'];
  for (const record of records) {
    if (record.previousSettings) {
      previousSettings = { ...record.previousSettings, ...previousSettings };
    }
  }
  return {
    createdLogIds: records.flatMap(({ createdLogIds }) => createdLogIds),
    createdPlantIds: records.flatMap(({ createdPlantIds = [] }) => createdPlantIds),
    previousPlants: [...patchesById.values()],
    previousSeedBatches: records.flatMap(({ previousSeedBatches = [] }) => previousSeedBatches),
    removedWishes: records.flatMap(({ removedWishes = [] }) => removedWishes),
    followUpChanges: records.flatMap(({ followUpChanges = [] }) => followUpChanges),
    previousSettings,
  };
}
