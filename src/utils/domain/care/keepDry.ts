import { addCalendarDays, type CalendarDate } from '../calendar/calendarDate';
import type { CareLogFields } from './careLog';

export const KEEP_DRY_DAY_COUNT = 10;

/** Returns the first day of watering after a repotting, or `null` if no dry day is left. */
export function getDryPeriodEndDate(
  { type, date }: Pick<CareLogFields, 'type' | 'date'>,
  today: CalendarDate,
): CalendarDate | null {
  const endDate = addCalendarDays(date, KEEP_DRY_DAY_COUNT);
  return type === 'repotting' && endDate > today ? endDate : null;
}
