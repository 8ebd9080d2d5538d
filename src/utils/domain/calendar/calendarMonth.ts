import type { Day } from 'date-fns';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { addCalendarDays, type CalendarDate, fromLocalDate, toLocalDate } from './calendarDate';

/** `YYYY-MM`. */
export type CalendarMonth = string;

export function getMonthOfDate(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function getFirstDate(month: CalendarMonth): CalendarDate {
  return `${month}-01`;
}

export function addCalendarMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  return getMonthOfDate(fromLocalDate(addMonths(toLocalDate(getFirstDate(month)), monthCount)));
}

/** Returns whole weeks, which include days of adjacent months. `firstWeekday` 0 is Sunday. */
export function listWeeksOfMonth(month: CalendarMonth, firstWeekday: number): CalendarDate[][] {
  const start = toLocalDate(getFirstDate(month));
  const weekStarts = eachWeekOfInterval(
    { start, end: endOfMonth(start) },
    { weekStartsOn: firstWeekday as Day },
  );
  return weekStarts.map((weekStart) =>
    Array.from({ length: 7 }, (_, dayIndex) => addCalendarDays(fromLocalDate(weekStart), dayIndex)),
  );
}
