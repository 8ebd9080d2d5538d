import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { forEachInBatches } from '../../../common/forEachInBatches';
import type { TaskControl } from '../../../common/taskControl';
import { getPhotoFileName } from '../../../domain/photos/photo';
import type { PlannedRecord } from '../../importPlan';
import { type ArchiveRecord, type ArchiveTable, listColumns } from '../format/archiveTable';
import { PHOTOS_TABLE } from '../format/photosTable';
import { PLANTS_TABLE } from '../format/plantsTable';
import { SEED_BATCHES_TABLE } from '../format/seedBatchesTable';
import { WISHLIST_TABLE } from '../format/wishlistTable';
import type { ArchivePlan } from './planArchive';

/** For each referenced table, the id in the collection of each id in the archive. */
export type IdsByTable = ReadonlyMap<SQLiteTable, ReadonlyMap<string, string>>;

export interface IdMapping {
  newIdsByTable: IdsByTable;
  generateId: () => string;
}

/**
 * Extends `existingIdsByTable` with new ids for the records that `filteredPlan` adds. Each attempt
 * has its own mapping, so it never meets the files of a failed one.
 */
export async function createIdMapping(
  filteredPlan: ArchivePlan,
  existingIdsByTable: IdsByTable,
  generateId: () => string,
  { signal }: TaskControl,
): Promise<IdMapping> {
  const addedRecordsByTable: [ArchiveTable, PlannedRecord<ArchiveRecord>[]][] = [
    [PLANTS_TABLE, filteredPlan.plants],
    [PHOTOS_TABLE, filteredPlan.photos],
    [SEED_BATCHES_TABLE, filteredPlan.seedBatches],
  ];
  const newIdsByTable = new Map<SQLiteTable, Map<string, string>>();
  for (const [{ databaseTable }, addedRecords] of addedRecordsByTable) {
    const newIds = new Map(existingIdsByTable.get(databaseTable));
    await forEachInBatches(addedRecords, { signal }, ({ record }) =>
      newIds.set(record.id, generateId()),
    );
    newIdsByTable.set(databaseTable, newIds);
  }
  return { newIdsByTable, generateId };
}

/** Returns `null` when the record will not be in the collection. */
export function getNewId(
  { newIdsByTable }: IdMapping,
  table: SQLiteTable,
  archiveId: string | null,
): string | null {
  return archiveId === null ? null : (newIdsByTable.get(table)?.get(archiveId) ?? null);
}

/** The function copies a record with a new id, and remaps or clears each of its references. */
export function createRecordRemapper(
  table: ArchiveTable,
  mapping: IdMapping,
): <Row extends ArchiveRecord>(record: Row) => Row {
  const references = listColumns(table).flatMap(({ name, referencedTable }) =>
    referencedTable ? [{ name, referencedTable }] : [],
  );
  return (record) => {
    const newIds: Record<string, string | null> = {
      id: getNewId(mapping, table.databaseTable, record.id) ?? mapping.generateId(),
    };
    for (const { name, referencedTable } of references) {
      newIds[name] = getNewId(
        mapping,
        referencedTable,
        record[name as keyof typeof record] as string | null,
      );
    }
    return { ...record, ...newIds };
  };
}

/** Returns `plan` with the ids, and the photo file names, that it will have in the collection. */
export async function remapPlan(
  plan: ArchivePlan,
  mapping: IdMapping,
  { signal }: TaskControl,
): Promise<ArchivePlan> {
  async function remapRecords<Row extends ArchiveRecord>(
    table: ArchiveTable,
    plannedRecords: PlannedRecord<Row>[],
  ): Promise<PlannedRecord<Row>[]> {
    const remapRecord = createRecordRemapper(table, mapping);
    const remappedRecords: PlannedRecord<Row>[] = [];
    await forEachInBatches(plannedRecords, { signal }, ({ fileName, rowNumber, record }) => {
      remappedRecords.push({ fileName, rowNumber, record: remapRecord(record) });
    });
    return remappedRecords;
  }

  const plants = await remapRecords(PLANTS_TABLE, plan.plants);
  const photos = await remapRecords(PHOTOS_TABLE, plan.photos);
  for (const { record } of photos) record.fileName = getPhotoFileName(record.id);
  const seedBatches = await remapRecords(SEED_BATCHES_TABLE, plan.seedBatches);
  const wishlistItems = await remapRecords(WISHLIST_TABLE, plan.wishlistItems);
  return { ...plan, plants, photos, seedBatches, wishlistItems };
}
