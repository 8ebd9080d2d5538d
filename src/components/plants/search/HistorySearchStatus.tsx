import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useHistoryIndex } from '../../../hooks/search/useHistoryIndex';
import { useTheme } from '../../../hooks/ui/useTheme';
import { QueryErrorNotice } from '../../ui/feedback/QueryErrorNotice';
import { SPINNER_DELAY_MS } from '../../ui/feedback/QueryStates';
import { LiveText } from '../../ui/LiveText';

/** Appears when the results lack the log notes and captions, because reading them failed. */
export function HistorySearchFailure(): ReactElement | null {
  const { t } = useTranslation();
  const query = useHistoryIndex({ shouldLoad: false });
  if (!query.isError) return null;
  return <QueryErrorNotice query={query} title={t('search.historyFailed')} />;
}

export function HistorySearchProgress(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)} style={styles.progress}>
      <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />
      <LiveText variant="callout" color="textSecondary" align="center">
        {t('search.searchingHistory')}
      </LiveText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  progress: { alignItems: 'center', gap: 8, paddingVertical: 24 },
});
