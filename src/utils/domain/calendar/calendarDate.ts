import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isExists } from 'date-fns/isExists';

import { MAX_CALENDAR_DATE, MIN_CALENDAR_DATE } from '../../../constants/limits';
import { splitIntoChunks } from '../../common/splitIntoChunks';

/** `YYYY-MM-DD`, with no time zone. String order equals chronological order. */
export type CalendarDate = string;

/** An instant in ISO 8601 UTC form, as returned by `Date.prototype.toISOString`. */
export type Timestamp = string;

interface DateParts {
  year: number;
  /** 1 (January) to 12. */
  month: number;
  day: number;
}

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const MIN_YEAR = getDateParts(MIN_CALENDAR_DATE).year;
const MAX_YEAR = getDateParts(MAX_CALENDAR_DATE).year;

export function getDateParts(date: CalendarDate): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** Does not validate; check untrusted parts with `areDatePartsValid`. */
export function createCalendarDate({ year, month, day }: DateParts): CalendarDate {
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

export function areDatePartsValid({ year, month, day }: DateParts): boolean {
  return year >= MIN_YEAR && year <= MAX_YEAR && isExists(year, month - 1, day);
}

export function isCalendarDate(text: string): boolean {
  return CALENDAR_DATE_PATTERN.test(text) && areDatePartsValid(getDateParts(text));
}

/** Returns local noon of `date` for date-fns. No daylight saving transition occurs at noon. */
export function toLocalDate(date: CalendarDate): Date {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, 12);
}

export function fromLocalDate(localDate: Date): CalendarDate {
  return createCalendarDate({
    year: localDate.getFullYear(),
    month: localDate.getMonth() + 1,
    day: localDate.getDate(),
  });
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromLocalDate(addDays(toLocalDate(date), dayCount));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}

export function compareDates(first: CalendarDate, second: CalendarDate): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Returns the whole weeks from `firstDate` to before `endDate`. `firstWeekday` 0 is Sunday. */
export function listWeeks(
  firstDate: CalendarDate,
  endDate: CalendarDate,
  firstWeekday: number,
): CalendarDate[][] {
  const weekdayIndex = (toLocalDate(firstDate).getDay() - firstWeekday + 7) % 7;
  const weekCount = Math.ceil((weekdayIndex + countDaysBetween(firstDate, endDate)) / 7);
  const dates = Array.from({ length: weekCount * 7 }, (_, dayIndex) =>
    addCalendarDays(firstDate, dayIndex - weekdayIndex),
  );
  return splitIntoChunks(dates, 7);
}
