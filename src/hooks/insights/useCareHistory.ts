import type { UseQueryResult } from '@tanstack/react-query';
import { QUERY_KEYS } from '../../constants/queryKeys';
import {
  selectLastActivityDates,
  selectMonthlyCareCounts,
} from '../../utils/database/queries/insightQueries';
import {
  addCalendarMonths,
  type CalendarMonth,
  getMonthOfDate,
} from '../../utils/domain/calendar/calendarMonth';
import type { LastActivityDates, MonthlyCareCount } from '../../utils/domain/insights/insights';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useToday } from '../useToday';

export interface CareHistory {
  /** The last twelve months, the earliest first. */
  months: CalendarMonth[];
  careCounts: MonthlyCareCount[];
  lastDates: LastActivityDates[];
}

const MONTH_COUNT = 12;

export function useCareHistory(): UseQueryResult<CareHistory> {
  const firstMonth = addCalendarMonths(getMonthOfDate(useToday()), 1 - MONTH_COUNT);
  return useDatabaseQuery([...QUERY_KEYS.careLogs, 'history', firstMonth], async (session) => ({
    months: Array.from({ length: MONTH_COUNT }, (_, index) => addCalendarMonths(firstMonth, index)),
    careCounts: await selectMonthlyCareCounts(session, firstMonth),
    lastDates: await selectLastActivityDates(session),
  }));
}
