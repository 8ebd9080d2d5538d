import { isCalendarDate, type Timestamp } from '../../domain/calendar/calendarDate';
import { type DateOrder, parseDateCell } from './parseDateCell';

const DATE_LENGTH = 'YYYY-MM-DD'.length;
// The form that the app writes, which needs no conversion.
const CANONICAL_TIME_PATTERN = /^T(?:[01]\d|2[0-3])(?::[0-5]\d){2}\.\d{3}Z$/;
const ISO_TIME_PATTERN = /^[T ](\d\d:[\d:.]+)(Z|[+-]\d\d:\d\d)?$/;

/** Reads an ISO 8601 timestamp, in UTC unless it has an offset, or else a date as midnight UTC. */
export function parseTimestampCell(text: string, dateOrder: DateOrder): Timestamp | null {
  const isoDate = text.slice(0, DATE_LENGTH);
  const isoTime = isCalendarDate(isoDate) ? text.slice(DATE_LENGTH) : '';
  if (CANONICAL_TIME_PATTERN.test(isoTime)) return text;

  const [, time, offset = 'Z'] = ISO_TIME_PATTERN.exec(isoTime) ?? [];
  if (time) {
    const instant = new Date(`${isoDate}T${time}${offset}`);
    return Number.isNaN(instant.getTime()) ? null : instant.toISOString();
  }
  const date = parseDateCell(text, dateOrder);
  return date && `${date}T00:00:00.000Z`;
}
