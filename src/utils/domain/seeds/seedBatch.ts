import type { CalendarDate, Timestamp } from '../calendar/calendarDate';
import type { Plant } from '../plants/plant';

/** The fields that a user enters or imports. */
export interface SeedBatchFields {
  name: string;
  seedParentId: string | null;
  pollenParentId: string | null;
  seller: string | null;
  fieldNumber: string | null;
  location: string | null;
  notes: string | null;
  harvestDate: CalendarDate | null;
  sowingDate: CalendarDate | null;
  seedCount: number | null;
  firstGerminationDate: CalendarDate | null;
  germinatedCount: number | null;
  finishedDate: CalendarDate | null;
}

export interface SeedBatch extends SeedBatchFields {
  id: string;
  /** The first id that the batch had. Unlike `id`, it survives export and import. */
  originalSeedBatchId: string;
  createdAt: Timestamp;
}

/** Returns the fields of a batch about which nothing but `name` is known. */
export function createSeedBatchFields(name: string): SeedBatchFields {
  return {
    name,
    seedParentId: null,
    pollenParentId: null,
    seller: null,
    fieldNumber: null,
    location: null,
    notes: null,
    harvestDate: null,
    sowingDate: null,
    seedCount: null,
    firstGerminationDate: null,
    germinatedCount: null,
    finishedDate: null,
  };
}

/** A batch as queries return it. */
export interface SeedBatchSummary extends SeedBatch {
  /** The plants potted up from the batch, whatever their status. */
  plantCount: number;
}

export type SeedBatchParentIds = Pick<SeedBatchFields, 'seedParentId' | 'pollenParentId'>;

export interface SeedBatchParents {
  seedParent: Plant | null;
  pollenParent: Plant | null;
}

/** New values for some columns of one batch. */
export type SeedBatchPatch = Pick<SeedBatch, 'id'> & Partial<SeedBatchFields>;

export function createSeedBatchRecord(
  id: string,
  fields: SeedBatchFields,
  now: Timestamp,
): SeedBatch {
  return { ...fields, id, originalSeedBatchId: id, createdAt: now };
}

export function hasParent(batch: SeedBatchFields, plantId: string): boolean {
  return batch.seedParentId === plantId || batch.pollenParentId === plantId;
}
