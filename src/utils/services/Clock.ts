import type { CalendarDate, Timestamp } from '../domain/calendar/calendarDate';
import { getDateInTimeZone } from '../domain/calendar/timeZone';

export interface Clock {
  getNow(): Date;
  /** Returns the device's current IANA time zone. */
  getTimeZone(): string;
}

export interface ClockReading {
  now: Timestamp;
  today: CalendarDate;
}

export function readClock(clock: Clock): ClockReading {
  const instant = clock.getNow();
  return { now: instant.toISOString(), today: getDateInTimeZone(instant, clock.getTimeZone()) };
}
