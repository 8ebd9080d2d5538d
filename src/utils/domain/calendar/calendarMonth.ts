import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import {
  type CalendarDate,
  createCalendarDate,
  fromLocalDate,
  getDateParts,
  listWeeks,
  toLocalDate,
} from './calendarDate';

/** `YYYY-MM`. */
export type CalendarMonth = string;

/** 1 (January) to 12. */
export const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

export function getMonthOfDate(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function getFirstDate(month: CalendarMonth): CalendarDate {
  return `${month}-01`;
}

export function getYearOfMonth(month: CalendarMonth): number {
  return getDateParts(getFirstDate(month)).year;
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
  return listWeeks(getFirstDate(month), getFirstDate(addCalendarMonths(month, 1)), firstWeekday);
}
