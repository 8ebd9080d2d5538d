import { type ArchiveTable, listColumns } from './archiveTable';
import { CARE_LOGS_TABLE } from './careLogsTable';
import { FOLLOW_UPS_TABLE } from './followUpsTable';
import { PHOTOS_TABLE } from './photosTable';
import { PLANTS_TABLE } from './plantsTable';
import { SEED_BATCHES_TABLE } from './seedBatchesTable';
import { WISHLIST_TABLE } from './wishlistTable';

/** In export order. */
const TABLES_BY_NAME = {
  plants: PLANTS_TABLE,
  careLogs: CARE_LOGS_TABLE,
  followUps: FOLLOW_UPS_TABLE,
  seedBatches: SEED_BATCHES_TABLE,
  wishlistItems: WISHLIST_TABLE,
  photos: PHOTOS_TABLE,
};

export type RecordCounts = Record<keyof typeof TABLES_BY_NAME, number>;

export const ARCHIVE_TABLES: ArchiveTable[] = Object.values(TABLES_BY_NAME);

export function createRecordCounts(
  countsByTable: ReadonlyMap<ArchiveTable, number> = new Map(),
): RecordCounts {
  const entries = Object.entries(TABLES_BY_NAME).map(([tableName, table]) => [
    tableName,
    countsByTable.get(table) ?? 0,
  ]);
  return Object.fromEntries(entries);
}

export function hasRecords(counts: RecordCounts): boolean {
  return Object.values(counts).some((count) => count > 0);
}

/** True when a column holds ids of `table`, which must therefore be unique. */
export function isReferencedTable(table: ArchiveTable): boolean {
  return ARCHIVE_TABLES.flatMap(listColumns).some(
    ({ referencedTable }) => referencedTable === table.databaseTable,
  );
}
