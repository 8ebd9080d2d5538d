import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { reportError } from '../../utils/common/reportError';

function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: reportError }),
    mutationCache: new MutationCache({ onError: reportError }),
    defaultOptions: {
      // All data is local and changes only through commands, which invalidate their queries.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      // A finished mutation can hold a whole import plan.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Provides a query cache for the lifetime of the component. */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
