import { and, between, desc, eq, sql } from 'drizzle-orm';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { CareLog } from '../../domain/care/careLog';
import { getEarliestFloweringDate } from '../../domain/growth/flowering';
import type { Session } from '../Database';
import { careLogs } from '../schema';

export type Flowering = Pick<CareLog, 'plantId' | 'date'>;

/** Returns the last flowering of each plant that is in flower on `date`, the latest first. */
export function selectCurrentFlowerings(
  session: Session,
  date: CalendarDate,
): Promise<Flowering[]> {
  const lastDate = sql<CalendarDate>`max(${careLogs.date})`;
  const isRecent = between(careLogs.date, getEarliestFloweringDate(date), date);
  return session
    .select({ plantId: careLogs.plantId, date: lastDate })
    .from(careLogs)
    .where(and(eq(careLogs.type, 'flowering'), isRecent))
    .groupBy(careLogs.plantId)
    .orderBy(desc(lastDate));
}
