import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useTheme } from '../../../hooks/ui/useTheme';
import { Button } from '../Button';
import { EmptyState } from './EmptyState';

/** Most reads end sooner than this, and then no spinner flashes. */
export const SPINNER_DELAY_MS = 250;

function LoadingState(): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)} style={styles.loading}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
    </Animated.View>
  );
}

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'isError' | 'refetch'>;
}

/** Shown in place of a query's missing data: a spinner, or the failure with a retry button. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  if (!query.isError) return <LoadingState />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('failure.loadTitle')}
      message={t('failure.loadMessage')}
    >
      <Button label={t('common.retry')} onPress={() => void query.refetch()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 32 },
});
