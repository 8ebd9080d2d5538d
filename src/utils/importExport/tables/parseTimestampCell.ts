import { foldText } from '../../common/text';
import { isCalendarDate, type Timestamp } from '../../domain/calendar/calendarDate';
import { type DateOrder, parseDateCell, TIME_SUFFIX_PATTERN } from './parseDateCell';

const ISO_TIMESTAMP_PATTERN = /^.{10}T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const TIME_PATTERN = /(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,](\d+))?)?[a-z. ]*(?:([+-]\d\d):?(\d\d)?)?$/;
const MORNING_PATTERN = /a\.? ?m|午前|上午|오전/;
const AFTERNOON_PATTERN = /p\.? ?m|午後|下午|오후/;

function convertTo24Hour(hour: number, timeText: string): number {
  if (AFTERNOON_PATTERN.test(timeText)) return (hour % 12) + 12;
  return MORNING_PATTERN.test(timeText) ? hour % 12 : hour;
}

/**
 * Reads a date with an optional time. A time without an offset is UTC, because a spreadsheet app
 * that reformats a timestamp drops the `Z` and keeps the digits.
 */
export function parseTimestampCell(text: string, dateOrder: DateOrder): Timestamp | null {
  if (ISO_TIMESTAMP_PATTERN.test(text) && isCalendarDate(text.slice(0, 10))) return text;

  const date = parseDateCell(text, dateOrder);
  if (date === null) return null;
  const [timeText = '0:00'] = TIME_SUFFIX_PATTERN.exec(foldText(text.trim())) ?? [];
  const timeMatch = TIME_PATTERN.exec(timeText);
  if (!timeMatch) return null;

  const [
    ,
    hourText,
    minute,
    second = '00',
    fraction = '',
    offsetHours = '+00',
    offsetMinutes = '00',
  ] = timeMatch;
  const hour = String(convertTo24Hour(Number(hourText), timeText)).padStart(2, '0');
  const millisecond = fraction.padEnd(3, '0').slice(0, 3);
  const instant = new Date(
    `${date}T${hour}:${minute}:${second}.${millisecond}${offsetHours}:${offsetMinutes}`,
  );
  return Number.isNaN(instant.getTime()) ? null : instant.toISOString();
}
