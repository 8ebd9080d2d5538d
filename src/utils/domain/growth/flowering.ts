import { addCalendarDays, type CalendarDate, getDateParts } from '../calendar/calendarDate';
import { MONTHS } from '../calendar/calendarMonth';
import type { CareLogFields } from '../care/careLog';

/** A plant counts as in flower for this many days after a flowering log. */
const FLOWERING_DAY_COUNT = 30;

/** Includes both months. `endMonth` is below `startMonth` in a range across the new year. */
export interface MonthRange {
  startMonth: number;
  endMonth: number;
}

/** Returns the earliest date of a flowering log whose plant is still in flower on `date`. */
export function getEarliestFloweringDate(date: CalendarDate): CalendarDate {
  return addCalendarDays(date, -FLOWERING_DAY_COUNT);
}

/** Returns the months that have a flowering log in any year. */
export function getFloweringMonths(careLogs: CareLogFields[]): Set<number> {
  const floweringLogs = careLogs.filter(({ type }) => type === 'flowering');
  return new Set(floweringLogs.map(({ date }) => getDateParts(date).month));
}

function getPreviousMonth(month: number): number {
  return month === 1 ? 12 : month - 1;
}

function getNextMonth(month: number): number {
  return month === 12 ? 1 : month + 1;
}

/** Returns the runs of consecutive months. All twelve months have no start, and give no range. */
export function listMonthRanges(months: ReadonlySet<number>): MonthRange[] {
  const startMonths = MONTHS.filter(
    (month) => months.has(month) && !months.has(getPreviousMonth(month)),
  );
  return startMonths.map((startMonth) => {
    let endMonth = startMonth;
    while (months.has(getNextMonth(endMonth))) endMonth = getNextMonth(endMonth);
    return { startMonth, endMonth };
  });
}
