import type { CareLog } from '../domain/care/careLog';
import type { Photo } from '../domain/photos/photo';
import { getFullName, type PlantRecord } from '../domain/plants/plant';
import type { SeedBatch } from '../domain/seeds/seedBatch';
import type { Settings } from '../domain/settings/settings';
import type { WishlistItem } from '../domain/wishlist/wishlistItem';
import type { RecordCounts } from './archive/format/archiveTables';

/** `all` adds a second copy of each present plant and seed batch; `onlyNew` skips it. */
export type ImportMode = 'all' | 'onlyNew';

interface RowLocation {
  fileName: string;
  /** One-based, as a spreadsheet app shows it. */
  rowNumber: number;
}

/** A valid record with its new id, and the row that it came from. */
export interface PlannedRecord<Value> extends RowLocation {
  record: Value;
}

/** Each reason has a message for users under `archive.skipReasons` in the locale files. */
export type ImportSkipReason =
  | 'plantNameMissing'
  | 'plantNameTooLong'
  | 'plantIdInvalid'
  | 'plantDateInvalid'
  | 'plantValueInvalid'
  | 'plantOverLimit'
  | 'plantAlreadyPresent'
  | 'totalsRow'
  | 'aboveHeader'
  | 'headingRow'
  | 'rowQuoteInvalid'
  | 'rowTooLong'
  | 'logIdInvalid'
  | 'logTypeInvalid'
  | 'logDateInvalid'
  | 'logDateInFuture'
  | 'logValueInvalid'
  | 'logPlantUnknown'
  | 'logPlantSkipped'
  | 'followUpValueInvalid'
  | 'followUpPlantUnknown'
  | 'followUpPlantSkipped'
  | 'seedBatchValueInvalid'
  | 'seedBatchAlreadyPresent'
  | 'wishValueInvalid'
  | 'wishAlreadyPresent'
  | 'photoIdInvalid'
  | 'photoDateInvalid'
  | 'photoMissing'
  | 'photoDamaged'
  | 'photoPlantUnknown'
  | 'photoPlantSkipped';

export interface SkippedRecord {
  reason: ImportSkipReason;
  fileName: string;
  /** `null` for an archive entry that no row lists. */
  rowNumber: number | null;
  /** The invalid cell, or else text that identifies the record, such as its plant's name. */
  value: string | null;
}

/** What an import will add, in file order. Every log and photo belongs to one of `plants`. */
export interface ImportPlan<PhotoRecord = Photo> {
  plants: PlannedRecord<PlantRecord>[];
  careLogs: PlannedRecord<CareLog>[];
  photos: PlannedRecord<PhotoRecord>[];
  seedBatches: PlannedRecord<SeedBatch>[];
  wishlistItems: PlannedRecord<WishlistItem>[];
  skippedRecords: SkippedRecord[];
  /** Applied only to an empty collection. */
  settings?: Partial<Settings>;
}

/** The records that an import added, and those that it did not. */
export interface ImportResult {
  plants: PlantRecord[];
  addedCounts: RecordCounts;
  skippedRecords: SkippedRecord[];
  areSettingsRestored: boolean;
  /** The added plants whose parent was skipped. */
  unlinkedPlantCount: number;
  /** The existing plants that were linked to an added parent. */
  relinkedPlantCount: number;
  /** The breeding links from an added record to a skipped one. */
  missingBreedingLinkCount: number;
  /** The breeding links from an existing record to an added one. */
  restoredBreedingLinkCount: number;
}

/** Returns the full name of each plant, keyed by its id. */
export function indexPlantNames(plants: PlannedRecord<PlantRecord>[]): Map<string, string> {
  return new Map(plants.map(({ record }) => [record.id, getFullName(record)]));
}
