import { between, count, sql } from 'drizzle-orm';
import { MIN_CALENDAR_DATE } from '../../../constants/limits';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { Figure } from '../../domain/insights/figures';
import type {
  Activity,
  ActivityByPlantId,
  CareCriteria,
  Flowering,
  History,
  MonthlyCareCount,
} from '../../domain/insights/history';
import { isInPeriod, type Period } from '../../domain/insights/period';
import type { Session } from '../Database';
import { careLogs } from '../schema';
import { selectPhotos } from './photoQueries';

// `plants cross join care_logs` fixes the join order. SQLite then seeks each plant's logs of one
// type in the covering index `care_logs_by_plant`, instead of scanning every log.

type DateRange = Pick<Period, 'firstDate' | 'lastDate'>;
type ActivityRow = [plantId: string, count: number, lastDate: CalendarDate];

function indexActivityRows(rows: ActivityRow[]): ActivityByPlantId {
  return new Map(rows.map((row) => [row[0], { count: row[1], lastDate: row[2] }]));
}

async function selectLogActivity(
  session: Session,
  { month, type }: CareCriteria,
  { firstDate, lastDate }: DateRange,
): Promise<ActivityByPlantId> {
  const rows = await session.values<ActivityRow>(sql`
    select plants.id, count(*), max(date)
    from plants cross join care_logs on plant_id = plants.id
    where date between ${firstDate} and ${lastDate}
      ${sql`and type = ${type}`.if(type !== null)}
      ${sql`and cast(substr(date, 6, 2) as integer) = ${month}`.if(month !== null)}
    group by plants.id`);
  return indexActivityRows(rows);
}

async function selectActivity(
  session: Session,
  activity: Activity,
  { referenceDate }: Period,
): Promise<ActivityByPlantId> {
  if (activity === 'repotting') {
    const dateRange = { firstDate: MIN_CALENDAR_DATE, lastDate: referenceDate };
    return selectLogActivity(session, { month: null, type: 'repotting' }, dateRange);
  }
  const rows = await session.values<ActivityRow>(sql`
    select plant_id, count(*), max(taken_at) from photos
    where taken_at <= ${referenceDate} group by plant_id`);
  return indexActivityRows(rows);
}

async function selectYears(session: Session): Promise<number[]> {
  // The recursion seeks the first log of each year in `care_logs_by_date`.
  const rows = await session.values<[year: string]>(sql`
    with recursive log_years(year) as (
      select substr(min(date), 1, 4) from care_logs
      union all
      select (select substr(min(date), 1, 4) from care_logs where date > year || '-12-31')
      from log_years where year is not null)
    select year from log_years where year is not null
    union select substr(taken_at, 1, 4) from photos`);
  return rows.map(([year]) => Number(year));
}

function selectMonthlyCareCounts(
  session: Session,
  { firstDate, lastDate }: DateRange,
): Promise<MonthlyCareCount[]> {
  // Grouping by the columns of the index first avoids sorting the logs.
  const dailyCounts = session
    .select({ date: careLogs.date, type: careLogs.type, logCount: count().as('log_count') })
    .from(careLogs)
    .where(between(careLogs.date, firstDate, lastDate))
    .groupBy(careLogs.date, careLogs.type)
    .as('daily_counts');
  const month = sql<number>`cast(substr(${dailyCounts.date}, 6, 2) as integer)`;
  return session
    .select({ month, type: dailyCounts.type, logCount: sql<number>`sum(${dailyCounts.logCount})` })
    .from(dailyCounts)
    .groupBy(month, dailyCounts.type);
}

async function selectFlowerings(
  session: Session,
  { firstDate, lastDate }: DateRange,
): Promise<Flowering[]> {
  const rows = await session.values<[string, CalendarDate, string | null]>(sql`
    select id, date, file_name from (
      select plants.id, date, file_name, row_number() over (
        partition by plants.id order by file_name is null, date desc, added_at desc) as position
      from plants cross join care_logs on care_logs.plant_id = plants.id
      left join photos on photos.plant_id = plants.id and taken_at = date
      where type = 'flowering' and date between ${firstDate} and ${lastDate})
    where position = 1 order by file_name is null, date desc`);
  return rows.map(([plantId, date, fileName]) => ({ plantId, date, fileName }));
}

async function selectPhotoPair(session: Session, period: Period): Promise<History['photoPair']> {
  const [row] = await session.values<[plantId: string]>(sql`
    select plant_id from photos where taken_at between ${period.firstDate} and ${period.lastDate}
    group by plant_id having max(taken_at) > min(taken_at)
    order by julianday(max(taken_at)) - julianday(min(taken_at)) desc, count(*) desc limit 1`);
  if (!row) return null;
  const plantPhotos = await selectPhotos(session, row[0]);
  const photos = plantPhotos.filter(({ takenAt }) => isInPeriod(takenAt, period));
  const [newerPhoto] = photos;
  const olderPhoto = photos.at(-1);
  return olderPhoto && newerPhoto ? [olderPhoto, newerPhoto] : null;
}

export async function selectHistory(session: Session, period: Period): Promise<History> {
  return {
    years: await selectYears(session),
    careCounts: await selectMonthlyCareCounts(session, period),
    flowerings: await selectFlowerings(session, period),
    photoPair: await selectPhotoPair(session, period),
    activities: {
      repotting: await selectActivity(session, 'repotting', period),
      photo: await selectActivity(session, 'photo', period),
    },
  };
}

/** The result is empty for a figure that counts neither logs nor photos. */
export async function selectFigureActivity(
  session: Session,
  figure: Figure,
  period: Period,
): Promise<ActivityByPlantId> {
  if (figure.kind === 'care') return selectLogActivity(session, figure, period);
  if (figure.kind === 'inactivity') return selectActivity(session, figure.activity, period);
  return new Map();
}
