import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { DatabaseTask } from '../utils/database/Database';
import { useCommandContext } from './useCommandContext';

type QueryOptions<Rows, Data> = Omit<UseQueryOptions<Rows, Error, Data>, 'queryKey' | 'queryFn'>;

/** `queryKey` starts with a prefix from `QUERY_KEYS`, so that commands invalidate it. */
export function useDatabaseQuery<Rows, Data = Rows>(
  queryKey: QueryKey,
  selectRows: DatabaseTask<Rows>,
  options?: QueryOptions<Rows, Data>,
): UseQueryResult<Data> {
  const { database } = useCommandContext();
  return useQuery({ queryKey, queryFn: () => database.runRead(selectRows), ...options });
}
