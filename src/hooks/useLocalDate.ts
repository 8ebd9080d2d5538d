import type { CalendarDate, Timestamp } from '../utils/domain/calendar/calendarDate';
import { getDateInTimeZone } from '../utils/domain/calendar/timeZone';
import { useServices } from './useServices';

/** Returns the date of `timestamp` in the device's time zone. */
export function useLocalDate(timestamp: Timestamp | null): CalendarDate | null {
  const { clock } = useServices();
  return timestamp === null ? null : getDateInTimeZone(new Date(timestamp), clock.getTimeZone());
}
