import { differenceInMonths } from 'date-fns/differenceInMonths';
import type { TFunction } from 'i18next';
import { type CalendarDate, countDaysBetween, toLocalDate } from '../domain/calendar/calendarDate';

/** Returns "12 days", "3 months" or "1 year, 2 months". */
export function formatDuration(
  startDate: CalendarDate,
  endDate: CalendarDate,
  t: TFunction,
): string {
  const monthCount = differenceInMonths(toLocalDate(endDate), toLocalDate(startDate));
  if (monthCount < 1) return t('common.days', { count: countDaysBetween(startDate, endDate) });
  const years = t('common.years', { count: Math.floor(monthCount / 12) });
  const months = t('common.months', { count: monthCount % 12 });
  if (monthCount < 12) return months;
  return monthCount % 12 === 0 ? years : t('common.yearsAndMonths', { years, months });
}

/** Returns the sentence about the time between two photos. */
export function describeTimeSpan(
  startDate: CalendarDate,
  endDate: CalendarDate,
  t: TFunction,
): string {
  return startDate === endDate
    ? t('compare.sameDay')
    : t('compare.apart', { duration: formatDuration(startDate, endDate, t) });
}
