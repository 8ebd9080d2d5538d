import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { QueryFallback } from './QueryStates';

interface ScreenLoaderProps {
  /** The title of the loaded screen. */
  title: string;
  queries: Pick<UseQueryResult, 'data' | 'isError' | 'refetch'>[];
  children: ReactElement;
}

/** Renders a screen once all `queries` have data, and until then its loading or error state. */
export function ScreenLoader({ title, queries, children }: ScreenLoaderProps): ReactElement {
  const unloadedQuery = queries.find(({ data }) => data === undefined);
  if (!unloadedQuery) return children;
  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryFallback query={unloadedQuery} />
    </Screen>
  );
}
