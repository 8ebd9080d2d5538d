import { count, gte, sql } from 'drizzle-orm';
import { type CalendarMonth, getFirstDate } from '../../domain/calendar/calendarMonth';
import type { LastActivityDates, MonthlyCareCount } from '../../domain/insights/insights';
import { mapValuesToRows } from '../bulkSql';
import type { Session } from '../Database';
import { careLogs, plants } from '../schema';

export async function selectMonthlyCareCounts(
  session: Session,
  firstMonth: CalendarMonth,
): Promise<MonthlyCareCount[]> {
  // Grouping by the columns of the index avoids sorting a year of logs.
  const dailyCounts = session
    .select({ date: careLogs.date, type: careLogs.type, logCount: count().as('log_count') })
    .from(careLogs)
    .where(gte(careLogs.date, getFirstDate(firstMonth)))
    .groupBy(careLogs.date, careLogs.type)
    .as('daily_counts');
  const month = sql<string>`substr(${dailyCounts.date}, 1, 7)`;
  return session
    .select({ month, type: dailyCounts.type, logCount: sql<number>`sum(${dailyCounts.logCount})` })
    .from(dailyCounts)
    .groupBy(month, dailyCounts.type);
}

export async function selectLastActivityDates(session: Session): Promise<LastActivityDates[]> {
  const fields = {
    plantId: plants.id,
    repotting: sql`(select max(date) from care_logs where plant_id = plants.id and type = 'repotting')`,
    photo: sql`(select max(taken_at) from photos where plant_id = plants.id)`,
  };
  return mapValuesToRows<LastActivityDates>(
    fields,
    await session.select(fields).from(plants).values(),
  );
}
