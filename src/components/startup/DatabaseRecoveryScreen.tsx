import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  type RecoveryContext,
  useDatabaseRecovery,
  useRestorableCopy,
} from '../../hooks/startup/useDatabaseRecovery';
import { useTheme } from '../../hooks/ui/useTheme';
import { useFormatters } from '../../hooks/useFormatters';
import { getErrorMessage } from '../../utils/localization/errorMessages';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/feedback/EmptyState';
import { Notice } from '../ui/feedback/Notice';
import { Screen, ScreenContent } from '../ui/layout/Screen';
import { LiveText } from '../ui/LiveText';
import { ShareErrorLogButton } from './ShareErrorLogButton';

interface DatabaseRecoveryScreenProps {
  error: unknown;
  recoveryContext: RecoveryContext;
}

/** Replaces the app while its database is damaged or unexpectedly empty. */
export function DatabaseRecoveryScreen({
  error,
  recoveryContext,
}: DatabaseRecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const { services } = recoveryContext;
  const { data: copy, isPending: isCheckingCopies } = useRestorableCopy(services);
  const recovery = useDatabaseRecovery(recoveryContext);
  const runningActionType = recovery.isPending ? recovery.variables.type : null;

  async function confirmReset(): Promise<void> {
    const isConfirmed = await services.systemUi.requestConfirmation({
      title: t('recovery.confirmTitle'),
      message: t('recovery.confirmMessage'),
      confirmLabel: t('recovery.confirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) recovery.mutate({ type: 'reset' });
  }

  function describeCopy({ seedBatchCount, wishCount }: NonNullable<typeof copy>): string {
    const lines = [
      seedBatchCount > 0 && t('recovery.copySeedBatches', { count: seedBatchCount }),
      wishCount > 0 && t('recovery.copyWishes', { count: wishCount }),
      t('recovery.copyMessage'),
    ];
    return lines.filter(Boolean).join('\n');
  }

  if (isCheckingCopies) {
    return (
      <Screen>
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
          style={styles.spinner}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenContent>
        <EmptyState
          icon="file-alert-outline"
          tone="danger"
          title={getErrorMessage(error, t)}
          message={t('recovery.message')}
        />
        {copy ? (
          <Notice
            icon="history"
            title={t('recovery.copyTitle', { count: copy.plantCount })}
            message={describeCopy(copy)}
          />
        ) : (
          <Notice
            icon="folder-zip-outline"
            tone="warning"
            title={t('recovery.noCopyTitle')}
            message={t('recovery.noCopyMessage')}
          />
        )}
        {recovery.isError && (
          <LiveText variant="button" color="danger" align="center">
            {getErrorMessage(recovery.error, t)}
          </LiveText>
        )}
        <View style={styles.actions}>
          {copy && (
            <Button
              label={t('recovery.restoreCopy', { date: formatDate(copy.creationDate, 'long') })}
              isDisabled={recovery.isPending}
              isBusy={runningActionType === 'restore'}
              onPress={() => recovery.mutate({ type: 'restore', fileName: copy.fileName })}
            />
          )}
          <Button
            variant={copy ? 'tinted' : 'filled'}
            label={t('recovery.startAgain')}
            isDisabled={recovery.isPending}
            isBusy={runningActionType === 'reset'}
            onPress={confirmReset}
          />
          <View style={styles.secondaryActions}>
            <Button
              variant="text"
              label={t('common.retry')}
              isDisabled={recovery.isPending}
              onPress={() => recovery.mutate({ type: 'retry' })}
            />
            <ShareErrorLogButton />
          </View>
        </View>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
  actions: { gap: 8 },
  secondaryActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 32,
  },
});
