import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlantsQuery } from '../../hooks/plants/usePlants';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/feedback/EmptyState';
import { QueryFallback } from '../ui/feedback/QueryStates';
import { Screen, ScreenContent } from '../ui/layout/Screen';
import { ScreenHeader } from '../ui/layout/ScreenHeader';

interface EmptySubsetScreenProps {
  title: string;
  subtitle?: string;
  heading: string;
  message: string;
  /** Defaults to the query of all plants. */
  query?: Pick<UseQueryResult, 'data' | 'isError' | 'refetch'>;
}

/** Shown while the plants are loading or failed to load, and when there is none to list. */
export function EmptySubsetScreen({
  title,
  subtitle,
  heading,
  message,
  query: subsetQuery,
}: EmptySubsetScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plantsQuery = usePlantsQuery();
  const query = subsetQuery ?? plantsQuery;
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle} />
      <ScreenContent>
        {query.data ? (
          <EmptyState growthForm="trailing" title={heading} message={message}>
            <Button variant="tinted" label={t('common.done')} onPress={() => navigation.goBack()} />
          </EmptyState>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScreenContent>
    </Screen>
  );
}
