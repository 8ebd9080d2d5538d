import { and, between, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { CalendarDate } from '../domain/calendar/calendarDate';
import type { CalendarMonth } from '../domain/calendar/calendarMonth';
import type { CareLog, CareType } from '../domain/care/careLog';
import { mapValuesToRows } from './bulkSql';
import type { Session } from './Database';
import { careLogs } from './schema';

export type CareTypesByDate = Partial<Record<CalendarDate, CareType[]>>;

function matchPlant(plantId: string | null): SQL | undefined {
  return plantId === null ? undefined : eq(careLogs.plantId, plantId);
}

/** A `null` `plantId` includes every plant. */
export async function selectCareTypesByDate(
  session: Session,
  month: CalendarMonth,
  plantId: string | null,
): Promise<CareTypesByDate> {
  const rows = await session
    .select({ date: careLogs.date, types: sql<string>`group_concat(distinct ${careLogs.type})` })
    .from(careLogs)
    .where(and(between(careLogs.date, `${month}-01`, `${month}-31`), matchPlant(plantId)))
    .groupBy(careLogs.date);
  return Object.fromEntries(rows.map(({ date, types }) => [date, types.split(',') as CareType[]]));
}

/** A `null` `plantId` includes every plant. */
export async function selectCareLogsOnDate(
  session: Session,
  date: CalendarDate,
  plantId: string | null,
): Promise<CareLog[]> {
  const query = session
    .select()
    .from(careLogs)
    .where(and(eq(careLogs.date, date), matchPlant(plantId)))
    .orderBy(sql`rowid`);
  return mapValuesToRows<CareLog>(getTableColumns(careLogs), await query.values());
}
