import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { type DateOrder, parseDateCell } from './parseDateCell';

/** A cell that reads as different dates, for the user to decide on. */
export interface DateAmbiguity {
  text: string;
  readings: { dateOrder: DateOrder; date: CalendarDate }[];
}

export interface DateOrderInference {
  /** The order that reads the most dates; on a tie, the locale's. */
  dateOrder: DateOrder;
  /** `null` when the file proves its order, or when no date depends on it. */
  ambiguity: DateAmbiguity | null;
}

const LEADING_YEAR_PATTERN = /^\d{4}/;

/** `locale` is a BCP 47 tag such as `en-GB`. */
export function getLocaleDateOrder(locale: string): DateOrder {
  const text = new Intl.DateTimeFormat(locale, {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    calendar: 'gregory',
    numberingSystem: 'latn',
    timeZone: 'UTC',
  }).format(Date.UTC(2033, 10, 22));
  if (text.indexOf('22') < text.indexOf('11')) return 'dayFirst';
  return text.indexOf('33') < text.indexOf('11') ? 'yearFirst' : 'monthFirst';
}

export function canDependOnDateOrder(text: string): boolean {
  return text !== '' && !LEADING_YEAR_PATTERN.test(text);
}

function listReadings(text: string, dateOrders: DateOrder[]): DateAmbiguity['readings'] {
  const readings: DateAmbiguity['readings'] = [];
  dateOrders.forEach((dateOrder) => {
    const date = parseDateCell(text, dateOrder);
    if (date !== null) readings.push({ dateOrder, date });
  });
  return readings;
}

/** Infers the order from every date cell of a file. */
export function inferDateOrder(
  dateTexts: Iterable<string>,
  localeDateOrder: DateOrder,
): DateOrderInference {
  // Most `14/03/24` dates are also valid year first, so only the locale can propose that order.
  const dateOrders = [...new Set<DateOrder>([localeDateOrder, 'monthFirst', 'dayFirst'])];
  const failureCounts = { dayFirst: 0, monthFirst: 0, yearFirst: 0 };
  const ambiguities: DateAmbiguity[] = [];

  for (const text of new Set(dateTexts)) {
    const readings = canDependOnDateOrder(text) ? listReadings(text, dateOrders) : [];
    if (readings.length === 0) continue;
    for (const dateOrder of dateOrders) {
      if (!readings.some((reading) => reading.dateOrder === dateOrder))
        failureCounts[dateOrder] += 1;
    }
    if (readings.length > 1) ambiguities.push({ text, readings });
  }

  const dateOrder = dateOrders.reduce((bestOrder, order) =>
    failureCounts[order] < failureCounts[bestOrder] ? order : bestOrder,
  );
  // When every order fails on some date, the file mixes orders and none is ruled out.
  const isMixed = failureCounts[dateOrder] > 0;
  const ambiguity = ambiguities
    .map(({ text, readings }) => ({
      text,
      readings: readings.filter((reading) => isMixed || failureCounts[reading.dateOrder] === 0),
    }))
    .find(({ readings }) => readings.some(({ date }) => date !== readings[0]?.date));
  return { dateOrder, ambiguity: ambiguity ?? null };
}
