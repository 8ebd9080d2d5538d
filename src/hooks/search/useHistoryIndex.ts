import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { QUERY_KEYS } from '../../constants/queryKeys';
import { loadHistoryIndex } from '../../utils/commands/search/loadHistoryIndex';
import type { HistoryIndex } from '../../utils/domain/search/plantHistory';
import { useSearchStore } from '../stores/useSearchStore';
import { useCommandContext } from '../useCommandContext';

const queryKey = QUERY_KEYS.historyIndex;

/** Returns the log notes and captions of every plant. They are read only while `shouldLoad`. */
export function useHistoryIndex({
  shouldLoad,
}: {
  shouldLoad: boolean;
}): UseQueryResult<HistoryIndex> {
  const context = useCommandContext();
  return useQuery({
    queryKey,
    queryFn: ({ signal }) => loadHistoryIndex(context, { signal }),
    enabled: shouldLoad,
  });
}

/** Discards the index after a write. An open search keeps its rows until the index is reloaded. */
export async function invalidateHistoryIndex(queryClient: QueryClient): Promise<void> {
  if (useSearchStore.getState().searchText === null) return queryClient.resetQueries({ queryKey });
  // A load in progress may already have passed the changed plant.
  await queryClient.cancelQueries({ queryKey });
  return queryClient.invalidateQueries({ queryKey });
}
