import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useQueuedBatchActions } from '../../../hooks/photos/useQueuedBatchActions';
import { useSheetRegistration } from '../../../hooks/stores/useOpenSheets';
import type { QueuedBatch } from '../../../hooks/stores/usePhotoQueueStore';
import { useBackButton } from '../../../hooks/ui/useBackButton';
import { hasErrorCode } from '../../../utils/domain/errors';
import { getErrorMessage } from '../../../utils/localization/errorMessages';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/feedback/Notice';
import { LiveText } from '../../ui/LiveText';
import { Text } from '../../ui/Text';
import { PhotoDialog } from './PhotoDialog';
import { PickedPhotoRow } from './PickedPhotoRow';

interface QueuedBatchDialogProps {
  batches: QueuedBatch[];
  /** The name of each plant that has a batch. */
  plantNames: string[];
  onPostpone: () => void;
}

export function QueuedBatchDialog({
  batches,
  plantNames,
  onPostpone,
}: QueuedBatchDialogProps): ReactElement {
  const { t } = useTranslation();
  const { retryBatches, discardBatches } = useQueuedBatchActions(batches);
  const lastAttempt = batches.at(-1)?.lastAttempt;
  const { addedCount = 0, totalCount = 0, error } = lastAttempt ?? {};
  const photos = batches.flatMap((batch) => batch.photos);
  const count = photos.length;

  useSheetRegistration();
  useBackButton(true, onPostpone);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <PhotoDialog>
      <PickedPhotoRow photos={photos} />
      <View style={styles.group}>
        <LiveText variant="title" role="heading" align="center">
          {addedCount > 0
            ? t('photos.queue.addedTitle', { count: addedCount, total: totalCount })
            : t('photos.queue.notAddedTitle', { count })}
        </LiveText>
        <Text color="textSecondary" align="center">
          {plantNames.length > 1
            ? t('photos.queue.plantsMessage', { count: plantNames.length })
            : t('photos.queue.message', { name: plantNames[0], count })}
        </Text>
      </View>
      {!lastAttempt && <Notice icon="restart" tone="warning" title={t('photos.queue.appClosed')} />}
      {error !== undefined && (
        <Notice
          icon="alert-circle-outline"
          tone="danger"
          title={getErrorMessage(error, t)}
          message={hasErrorCode(error, 'storageFull') ? t('photos.queue.freeSpace') : undefined}
        />
      )}
      <View style={styles.group}>
        <Button label={t('common.retry')} onPress={retryBatches} />
        <Button variant="tinted" label={t('photos.queue.later')} onPress={onPostpone} />
        <Button
          variant="text"
          tone="danger"
          label={t('photos.queue.discard', { count })}
          onPress={discardBatches}
        />
      </View>
    </PhotoDialog>
  );
}

const styles = StyleSheet.create({ group: { gap: 8 } });
