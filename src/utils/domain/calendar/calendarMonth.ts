import type { Day } from 'date-fns';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import {
  addCalendarDays,
  type CalendarDate,
  createCalendarDate,
  fromLocalDate,
  getDateParts,
  toLocalDate,
} from './calendarDate';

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

/** Consecutive months have consecutive indexes. */
export function getMonthIndex(month: CalendarMonth): number {
  const dateParts = getDateParts(getFirstDate(month));
  return dateParts.year * 12 + dateParts.month;
}

export function listDatesOfMonth(month: CalendarMonth): CalendarDate[] {
  const firstDate = getFirstDate(month);
  return Array.from({ length: getDaysInMonth(toLocalDate(firstDate)) }, (_, dayIndex) =>
    createCalendarDate({ ...getDateParts(firstDate), day: dayIndex + 1 }),
  );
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
