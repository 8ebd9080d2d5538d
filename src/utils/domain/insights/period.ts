import { MAX_CALENDAR_DATE, MIN_CALENDAR_DATE } from '../../../constants/limits';
import type { CalendarDate } from '../calendar/calendarDate';

export interface Period {
  /** `null` for all time. */
  year: number | null;
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  isPast: boolean;
  /** The date on which the collection is counted: `lastDate` of a past year, otherwise today. */
  referenceDate: CalendarDate;
}

export function createPeriod(year: number | null, today: CalendarDate): Period {
  const firstDate = year === null ? MIN_CALENDAR_DATE : `${year}-01-01`;
  const lastDate = year === null ? MAX_CALENDAR_DATE : `${year}-12-31`;
  const isPast = lastDate < today;
  return { year, firstDate, lastDate, isPast, referenceDate: isPast ? lastDate : today };
}

/** An unknown date is in no year, but it is in all time. */
export function isInPeriod(date: CalendarDate | null, period: Period): boolean {
  return date === null ? period.year === null : period.firstDate <= date && date <= period.lastDate;
}
