import { getTableColumns, max, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { CareLog } from '../../domain/care/careLog';
import type { PlantRecord } from '../../domain/plants/plant';
import type { SeedBatch } from '../../domain/seeds/seedBatch';
import { mapValuesToRows } from '../bulkSql';
import type { Session } from '../Database';
import { careLogs, photos, plants, seedBatches, wishlistItems } from '../schema';

/** What an import needs to know of a plant in the collection. */
export type ExistingPlant = Pick<
  PlantRecord,
  'id' | 'originalPlantId' | 'parentPlantId' | 'seedBatchId' | 'name' | 'variety'
>;

export type ExistingSeedBatch = Pick<
  SeedBatch,
  'id' | 'originalSeedBatchId' | 'seedParentId' | 'pollenParentId' | 'name'
>;

const ROWS_PER_PAGE = 500;

/** Yields every row of `table`, in insertion order. */
export async function* selectRowPages<Row>(
  session: Session,
  table: SQLiteTable & { $inferSelect: Row },
): AsyncGenerator<Row[]> {
  const columns = getTableColumns<SQLiteTable>(table);
  let lastRowId = 0;
  while (true) {
    const valueLists: unknown[][] = await session
      .select({ ...columns, rowId: sql`rowid` })
      .from(table)
      .where(sql`rowid > ${lastRowId}`)
      .orderBy(sql`rowid`)
      .limit(ROWS_PER_PAGE)
      .values();
    if (valueLists.length === 0) return;
    lastRowId = Number(valueLists.at(-1)?.at(-1));
    yield mapValuesToRows<Row>(columns as Record<keyof Row, unknown>, valueLists);
  }
}

export async function selectPhotoByteSize(session: Session): Promise<number> {
  const [row] = await session
    .select({ byteSize: sql<number>`total(${photos.byteSize})` })
    .from(photos);
  return row?.byteSize ?? 0;
}

export async function selectLatestLogDate(session: Session): Promise<CalendarDate | null> {
  const [row] = await session.select({ date: max(careLogs.date) }).from(careLogs);
  return row?.date ?? null;
}

export async function selectPlantsByOriginalId(
  session: Session,
): Promise<Map<string, ExistingPlant>> {
  const { id, originalPlantId, parentPlantId, seedBatchId, name, variety } = plants;
  const fields = { id, originalPlantId, parentPlantId, seedBatchId, name, variety };
  const rows = mapValuesToRows<ExistingPlant>(
    fields,
    await session.select(fields).from(plants).values(),
  );
  return new Map(rows.map((plant) => [plant.originalPlantId, plant]));
}

export async function selectSeedBatchesByOriginalId(
  session: Session,
): Promise<Map<string, ExistingSeedBatch>> {
  const { id, originalSeedBatchId, seedParentId, pollenParentId, name } = seedBatches;
  const fields = { id, originalSeedBatchId, seedParentId, pollenParentId, name };
  const rows = await session.select(fields).from(seedBatches);
  return new Map(rows.map((batch) => [batch.originalSeedBatchId, batch]));
}

/** Every other record belongs to a plant. */
export async function isCollectionEmpty(session: Session): Promise<boolean> {
  for (const table of [plants, seedBatches, wishlistItems]) {
    if ((await session.$count(table)) > 0) return false;
  }
  return true;
}

/**
 * Sets `pollenPlantId` on one stored log that lacks it and otherwise equals `careLog`, since an
 * import replaces a log's id. Returns false when there is none.
 */
export async function restorePollenPlant(session: Session, careLog: CareLog): Promise<boolean> {
  const { plantId, type, date, note, createdAt, pollenPlantId } = careLog;
  const updatedRows = await session
    .update(careLogs)
    .set({ pollenPlantId })
    .where(
      sql`rowid = (
      select min(rowid) from care_logs
      where plant_id = ${plantId} and type = ${type} and date = ${date} and note is ${note}
        and created_at = ${createdAt} and pollen_plant_id is null)`,
    )
    .returning({ id: careLogs.id });
  return updatedRows.length > 0;
}
