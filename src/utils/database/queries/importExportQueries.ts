import { getTableColumns, max, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { PlantRecord } from '../../domain/plants/plant';
import { mapValuesToRows } from '../bulkSql';
import type { Session } from '../Database';
import { careLogs, photos, plants } from '../schema';

/** What an import needs to know of a plant in the collection. */
export type ExistingPlant = Pick<
  PlantRecord,
  'id' | 'originalPlantId' | 'parentPlantId' | 'name' | 'variety'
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
  const { id, originalPlantId, parentPlantId, name, variety } = plants;
  const fields = { id, originalPlantId, parentPlantId, name, variety };
  const rows = mapValuesToRows<ExistingPlant>(
    fields,
    await session.select(fields).from(plants).values(),
  );
  return new Map(rows.map((plant) => [plant.originalPlantId, plant]));
}
