import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsStackedLayout } from '../../hooks/ui/useIsStackedLayout';
import { useTheme } from '../../hooks/ui/useTheme';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/feedback/EmptyState';
import { ProgressBar } from '../ui/feedback/ProgressBar';
import { KeepAwake } from '../ui/KeepAwake';
import { ActionBar, ScreenContent } from '../ui/layout/Screen';
import { Text } from '../ui/Text';

interface TaskProgressViewProps {
  title: string;
  /** 0 to 1. Without it, a spinner replaces the bar. */
  progressFraction?: number;
  onCancel: () => void;
}

/** Fills a `Screen` below its header, and keeps the display awake while it is mounted. */
export function TaskProgressView({
  title,
  progressFraction,
  onCancel,
}: TaskProgressViewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // Large text fills the screen, so the progress is then pinned above Cancel.
  const isStacked = useIsStackedLayout();
  const progress =
    progressFraction === undefined ? (
      <ActivityIndicator size="large" color={colors.primary} aria-label={title} />
    ) : (
      <View style={styles.progress}>
        <ProgressBar label={title} progressFraction={progressFraction} />
        <Text variant="label" color="textSecondary" align="center" aria-hidden>
          {t('common.percentage', { percentage: Math.round(progressFraction * 100) })}
        </Text>
      </View>
    );
  return (
    <>
      <KeepAwake />
      <ScreenContent>
        <EmptyState title={title} message={t('archive.progress.message')}>
          {!isStacked && progress}
        </EmptyState>
      </ScreenContent>
      <ActionBar>
        {isStacked && progress}
        {/* At 100% only the final write remains, and it cannot be interrupted. */}
        <Button
          variant="tinted"
          label={t('common.cancel')}
          isDisabled={progressFraction === 1}
          onPress={onCancel}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 10 },
});
