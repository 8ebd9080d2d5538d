import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { QUERY_KEYS } from '../../constants/queryKeys';
import {
  type CareLogCriteria,
  selectCareLogsOnDate,
  selectCareTypesByDate,
} from '../../utils/database/queries/calendarQueries';
import type { CalendarDate } from '../../utils/domain/calendar/calendarDate';
import type { ResolvedCalendarFilter } from '../../utils/domain/calendar/calendarFilter';
import type { CalendarMonth } from '../../utils/domain/calendar/calendarMonth';
import type { DayCareLog } from '../../utils/domain/calendar/dayEntries';
import type { CareTypesByDate } from '../../utils/domain/calendar/daySummary';
import { useDatabaseQuery } from '../useDatabaseQuery';

function createCriteria({ scope, careType, plants }: ResolvedCalendarFilter): CareLogCriteria {
  const type = careType ?? undefined;
  switch (scope.kind) {
    case 'all':
      return { type };
    case 'plant':
      return { type, plantId: scope.plantId };
    case 'location':
      return { type, locations: [...new Set(plants.map(({ location }) => location))] };
  }
}

export function useCareTypesByDate(
  month: CalendarMonth,
  filter: ResolvedCalendarFilter,
): UseQueryResult<CareTypesByDate> {
  const criteria = useMemo(() => createCriteria(filter), [filter]);
  return useDatabaseQuery([...QUERY_KEYS.careLogs, 'month', month, criteria], (session) =>
    selectCareTypesByDate(session, month, criteria),
  );
}

export function useCareLogsOnDate(
  date: CalendarDate,
  filter: ResolvedCalendarFilter,
): UseQueryResult<DayCareLog[]> {
  const criteria = useMemo(() => createCriteria(filter), [filter]);
  return useDatabaseQuery([...QUERY_KEYS.careLogs, 'date', date, criteria], (session) =>
    selectCareLogsOnDate(session, date, criteria),
  );
}
