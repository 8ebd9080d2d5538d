import { memoizeByText } from '../../common/memoizeByText';
import { type CalendarDate, createCalendarDate, getDateParts } from './calendarDate';

// Hermes caches the time zone of `Date` for the life of the process, so conversions between
// instants and wall-clock time go through `Intl` with an explicit IANA `timeZone`.

export interface TimeOfDay {
  /** 0 to 23. */
  hour: number;
  minute: number;
}

interface WallClockTime extends TimeOfDay {
  date: CalendarDate;
}

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

function createWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  });
}

const getWallClockFormat = memoizeByText(createWallClockFormat);

function getWallClockTime(epochMilliseconds: number, timeZone: string): WallClockTime {
  // The output is "MM/DD/YYYY, HH:mm". Some engines print the hour after midnight as 24.
  const text = getWallClockFormat(timeZone).format(epochMilliseconds);
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = text.split(/\D+/).map(Number);
  return { date: createCalendarDate({ year, month, day }), hour: hour % 24, minute };
}

function interpretAsUtc({ date, hour, minute }: WallClockTime): number {
  const { year, month, day } = getDateParts(date);
  return Date.UTC(year, month - 1, day, hour, minute);
}

function getUtcOffset(epochMilliseconds: number, timeZone: string): number {
  return interpretAsUtc(getWallClockTime(epochMilliseconds, timeZone)) - epochMilliseconds;
}

export function getDateInTimeZone(instant: Date, timeZone: string): CalendarDate {
  return getWallClockTime(instant.getTime(), timeZone).date;
}

/**
 * Returns the instant at which clocks in `timeZone` show `time` on `date`. A repeated time
 * resolves to its first occurrence; a skipped time moves forward by the length of the gap.
 */
export function getInstantInTimeZone(date: CalendarDate, time: TimeOfDay, timeZone: string): Date {
  const utcTime = interpretAsUtc({ date, ...time });
  const previousOffset = getUtcOffset(utcTime - MILLISECONDS_PER_DAY, timeZone);
  const nextOffset = getUtcOffset(utcTime + MILLISECONDS_PER_DAY, timeZone);
  const validOffset = [previousOffset, nextOffset].find(
    (offset) => getUtcOffset(utcTime - offset, timeZone) === offset,
  );
  return new Date(utcTime - (validOffset ?? previousOffset));
}
