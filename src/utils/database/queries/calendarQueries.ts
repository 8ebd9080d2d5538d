import { and, between, eq, inArray, isNull, or, type SQL, sql } from 'drizzle-orm';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { CalendarMonth } from '../../domain/calendar/calendarMonth';
import type { DayCareLog } from '../../domain/calendar/dayEntries';
import type { CareTypesByDate } from '../../domain/calendar/daySummary';
import type { CareType } from '../../domain/care/careLog';
import { isInList, mapValuesToRows } from '../bulkSql';
import type { Session } from '../Database';
import { careLogs, plants } from '../schema';

/** An omitted field matches every log. */
export interface CareLogCriteria {
  type?: CareType;
  plantId?: string;
  /** Every spelling of one location, because SQLite ignores the case of ASCII letters only. */
  locations?: (string | null)[];
}

const DAY_LOG_COLUMNS = {
  id: careLogs.id,
  plantId: careLogs.plantId,
  type: careLogs.type,
  note: careLogs.note,
  pollenPlantId: careLogs.pollenPlantId,
  widthMillimeters: careLogs.widthMillimeters,
  heightMillimeters: careLogs.heightMillimeters,
};

function matchLocations(session: Session, locations: (string | null)[]): SQL {
  const names = locations.filter((location) => location !== null);
  const hasLocation = or(
    isInList(plants.location, names),
    locations.includes(null) ? isNull(plants.location) : undefined,
  );
  return inArray(
    careLogs.plantId,
    session.select({ id: plants.id }).from(plants).where(hasLocation),
  );
}

function matchCriteria(session: Session, criteria: CareLogCriteria): SQL | undefined {
  const { type, plantId, locations } = criteria;
  return and(
    type ? eq(careLogs.type, type) : undefined,
    plantId ? eq(careLogs.plantId, plantId) : undefined,
    locations ? matchLocations(session, locations) : undefined,
  );
}

export async function selectCareTypesByDate(
  session: Session,
  month: CalendarMonth,
  criteria: CareLogCriteria,
): Promise<CareTypesByDate> {
  const isInMonth = between(careLogs.date, `${month}-01`, `${month}-31`);
  const rows = await session
    .select({ date: careLogs.date, types: sql<string>`group_concat(distinct ${careLogs.type})` })
    .from(careLogs)
    .where(and(isInMonth, matchCriteria(session, criteria)))
    .groupBy(careLogs.date);
  return Object.fromEntries(rows.map(({ date, types }) => [date, types.split(',') as CareType[]]));
}

export async function selectCareLogsOnDate(
  session: Session,
  date: CalendarDate,
  criteria: CareLogCriteria,
): Promise<DayCareLog[]> {
  const query = session
    .select(DAY_LOG_COLUMNS)
    .from(careLogs)
    .where(and(eq(careLogs.date, date), matchCriteria(session, criteria)))
    .orderBy(sql`rowid`);
  return mapValuesToRows<DayCareLog>(DAY_LOG_COLUMNS, await query.values());
}
