import { MONTH_NAMES, WEEKDAY_NAMES } from '../../../constants/tables/dateWords';
import { collapseWhitespace, foldText } from '../../common/text';
import {
  addCalendarDays,
  areDatePartsValid,
  type CalendarDate,
  createCalendarDate,
  isCalendarDate,
} from '../../domain/calendar/calendarDate';

/** How to read `03/04/05`. It has no effect on a date that starts with a four-digit year. */
export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

// The parts of a time of day after a date. All patterns here match folded text.
const TIME_SEPARATOR = '(?:t|,? (?:at |um )?)';
const LEADING_DAY_PERIOD = '(?:(?:午前|午後|上午|下午|오전|오후) ?)?';
const CLOCK_TIME = String.raw`\d{1,2}:\d\d(?::\d\d(?:[.,]\d+)?)?`;
const TRAILING_DAY_PERIOD = String.raw`(?: ?[ap]\.? ?m\.?| uhr)?`;
const TIME_ZONE = String.raw`(?: ?(?:z|utc|gmt))?(?: ?[+-][\d:]{1,5})?`;
const TIME_SUFFIX_PATTERN = new RegExp(
  `${TIME_SEPARATOR}${LEADING_DAY_PERIOD}${CLOCK_TIME}${TRAILING_DAY_PERIOD}${TIME_ZONE}$`,
);
const MIDNIGHT_PATTERN = /^\D*(?:0[0:.,]+(?:$|[^\d:.,])|12[0:]+ ?a)/;
const BRACKETED_SUFFIX_PATTERN = / ?\((\p{L}+)\.?\)$/u;
const EAST_ASIAN_WEEKDAY_PATTERN = / ?\(?(?:\p{L}(?:曜日|요일)|[星周週]期?\p{L})\)?$/u;
const EAST_ASIAN_WEEKDAY_INITIALS = [...'月火水木金土日월화수목금토일一二三四五六'];

const MAX_DATE_TEXT_LENGTH = 80;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
// Five digits cover 1927 to 2091, and leave out a bare year.
const SERIAL_NUMBER_PATTERN = /^([1-6]\d{4})(?:[.,]\d+)?$/;
const SERIAL_NUMBER_EPOCH = '1899-12-30';
const FIRST_DATE_PART = String.raw`(\d{1,4}) ?([-–./ 年년]) ?`;
const SECOND_DATE_PART = String.raw`(\d{1,2}) ?([-–./ 月월]) ?`;
const THIRD_DATE_PART = String.raw`(\d{1,4}) ?[.日일号號]?`;
const NUMERIC_DATE_PATTERN = new RegExp(
  `^${FIRST_DATE_PART}${SECOND_DATE_PART}${THIRD_DATE_PART}$`,
);
const ORDINAL_SUFFIX_PATTERN = /(\d)(?:st|nd|rd|th|er|o)\b/g;
const FILLER_WORD_PATTERN = /^(?:de|del|of|the)$/;
const TWO_DIGIT_YEAR_PIVOT = 50;
// Japanese Excel writes 2024-05-03 as 令和6年5月3日 or R6.5.3. The first year of an era is 元.
const ERA_YEAR_PATTERN = /^(令和|平成|昭和|[rhs]) ?(\d{1,2}|元)(?=[年./])/;
const ERA_YEAR_OFFSETS = { 令和: 2018, r: 2018, 平成: 1988, h: 1988, 昭和: 1925, s: 1925 };

const foldedMonthNames = MONTH_NAMES.map((names) => names.map(foldText));
const foldedWeekdayNames = WEEKDAY_NAMES.split('|').map(foldText);

function isWeekdayWord(word: string): boolean {
  return foldedWeekdayNames.some((name) => name.startsWith(word));
}

/** Removes "(Sat)", "(土)", "土曜日", "토요일" or "星期六". */
function removeWeekdaySuffix(text: string): string {
  return text
    .replace(EAST_ASIAN_WEEKDAY_PATTERN, '')
    .replace(BRACKETED_SUFFIX_PATTERN, (suffix, word: string) =>
      isWeekdayWord(word) || EAST_ASIAN_WEEKDAY_INITIALS.includes(word) ? '' : suffix,
    );
}

function foldDateText(text: string): string {
  return collapseWhitespace(foldText(text));
}

/** Returns 1 to 12, or `null` when `word` abbreviates no month or several. */
function findMonth(word: string): number | null {
  if (word.length < 3) return null;
  const months = foldedMonthNames.flatMap((names, index) =>
    names.some((name) => name.startsWith(word)) ? [index + 1] : [],
  );
  return months.length === 1 ? (months[0] ?? null) : null;
}

function convertEraYear(text: string): string {
  return text.replace(
    ERA_YEAR_PATTERN,
    (_match, era: keyof typeof ERA_YEAR_OFFSETS, year: string) =>
      String(ERA_YEAR_OFFSETS[era] + (year === '元' ? 1 : Number(year))),
  );
}

function buildDate(yearText: string, month: number, dayText: string): CalendarDate | null {
  let year = Number(yearText);
  if (yearText.length === 2) year += year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900;
  const parts = { year, month, day: Number(dayText) };
  return areDatePartsValid(parts) ? createCalendarDate(parts) : null;
}

function parseNumericDate(text: string, dateOrder: DateOrder): CalendarDate | null {
  const [, first, separator, second = '', secondSeparator, third = ''] =
    NUMERIC_DATE_PATTERN.exec(text) ?? [];
  const hasYearSign = separator === '年' || separator === '년';
  // "4 3.50" and "4/3.50" are two numbers.
  if (first === undefined || (separator !== secondSeparator && !hasYearSign)) return null;
  if (first.length === 4 || hasYearSign || dateOrder === 'yearFirst') {
    return buildDate(first, Number(second), third);
  }
  return dateOrder === 'dayFirst'
    ? buildDate(third, Number(second), first)
    : buildDate(third, Number(first), second);
}

/** Reads `2 Nov 2024`, `November 2nd, 2024`, `2 de noviembre de 2024` and `2024-Nov-02`. */
function parseNamedMonthDate(text: string): CalendarDate | null {
  const tokens = (
    text.replace(ORDINAL_SUFFIX_PATTERN, '$1').match(/\d+|[^\d\s,./'-]+/g) ?? []
  ).filter((token) => !FILLER_WORD_PATTERN.test(token));
  const [first = '', second = '', third = ''] = tokens.slice(-3);
  // Long formats start with a weekday: "Saturday, 2 November 2024".
  if (!tokens.slice(0, -3).every(isWeekdayWord)) return null;

  const middleMonth = findMonth(second);
  if (middleMonth !== null) {
    return first.length === 4
      ? buildDate(first, middleMonth, third)
      : buildDate(third, middleMonth, first);
  }
  const leadingMonth = findMonth(first);
  return leadingMonth === null ? null : buildDate(third, leadingMonth, second);
}

/** Reads `20241102`, and the day count that a workbook stores for a date. */
function parseNumberAsDate(text: string): CalendarDate | null {
  const [, serialNumber] = SERIAL_NUMBER_PATTERN.exec(text) ?? [];
  if (serialNumber) return addCalendarDays(SERIAL_NUMBER_EPOCH, Number(serialNumber));
  const [, year, month, day = ''] = COMPACT_DATE_PATTERN.exec(text) ?? [];
  return year ? buildDate(year, Number(month), day) : null;
}

/**
 * Reads a date as people and spreadsheet apps write it, ignoring a time of day. Returns `null`
 * unless `text` gives a year, a month and a day that exist.
 */
export function parseDateCell(text: string, dateOrder: DateOrder): CalendarDate | null {
  if (isCalendarDate(text)) return text;
  if (text.length > MAX_DATE_TEXT_LENGTH) return null;
  // Most dates are plain numbers, and folding them is slow on an interpreter.
  const numericDate = parseNumericDate(text, dateOrder);
  if (numericDate || NUMERIC_DATE_PATTERN.test(text)) return numericDate;

  const dateText = removeWeekdaySuffix(foldDateText(text).replace(TIME_SUFFIX_PATTERN, ''));
  return (
    parseNumericDate(convertEraYear(dateText), dateOrder) ??
    parseNumberAsDate(dateText) ??
    parseNamedMonthDate(dateText)
  );
}

/** True when `parseDateCell` ignores a time in `text`. Exporters append midnight to a plain date. */
export function hasTimeOfDay(text: string): boolean {
  if (!/[:：]/.test(text)) return false;
  const [timeText] = TIME_SUFFIX_PATTERN.exec(foldDateText(text)) ?? [];
  return timeText !== undefined && !MIDNIGHT_PATTERN.test(timeText);
}
