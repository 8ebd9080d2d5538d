import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Session } from '../utils/database/Database';
import type { CalendarDate } from '../utils/domain/calendar/calendarDate';
import { readClock } from '../utils/services/Clock';
import { useIsQueryPaused } from './stores/useQueryPauseStore';
import { useCommandContext } from './useCommandContext';

type QueryOptions<Rows, Data> = Omit<UseQueryOptions<Rows, Error, Data>, 'queryKey' | 'queryFn'>;

/** `queryKey` starts with a prefix from `QUERY_KEYS`, so that commands invalidate it. */
export function useDatabaseQuery<Rows, Data = Rows>(
  queryKey: QueryKey,
  selectRows: (session: Session, today: CalendarDate) => Promise<Rows>,
  options?: QueryOptions<Rows, Data>,
): UseQueryResult<Data> {
  const { database, clock } = useCommandContext();
  const isPaused = useIsQueryPaused();
  return useQuery({
    queryKey,
    queryFn: () => database.runRead((session) => selectRows(session, readClock(clock).today)),
    subscribed: !isPaused,
    ...options,
  });
}
