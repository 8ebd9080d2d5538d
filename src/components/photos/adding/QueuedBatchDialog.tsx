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
  batch: QueuedBatch;
  plantName: string;
  onPostpone: () => void;
}

export function QueuedBatchDialog({
  batch,
  plantName,
  onPostpone,
}: QueuedBatchDialogProps): ReactElement {
  const { t } = useTranslation();
  const { retryBatch, discardBatch } = useQueuedBatchActions(batch);
  const { addedCount = 0, totalCount = 0, error } = batch.lastAttempt ?? {};
  const count = batch.photos.length;

  useSheetRegistration();
  useBackButton(true, onPostpone);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <PhotoDialog>
      <PickedPhotoRow photos={batch.photos} />
      <View style={styles.group}>
        <LiveText variant="title" role="heading" align="center">
          {addedCount > 0
            ? t('photos.queue.addedTitle', { count: addedCount, total: totalCount })
            : t('photos.queue.notAddedTitle', { count })}
        </LiveText>
        <Text color="textSecondary" align="center">
          {t('photos.queue.message', { name: plantName, count })}
        </Text>
      </View>
      {error !== undefined && (
        <Notice
          icon="alert-circle-outline"
          tone="danger"
          title={getErrorMessage(error, t)}
          message={hasErrorCode(error, 'storageFull') ? t('photos.queue.freeSpace') : undefined}
        />
      )}
      <View style={styles.group}>
        <Button label={t('common.retry')} onPress={retryBatch} />
        <Button variant="tinted" label={t('photos.queue.later')} onPress={onPostpone} />
        <Button
          variant="text"
          tone="danger"
          label={t('photos.queue.discard', { count })}
          onPress={discardBatch}
        />
      </View>
    </PhotoDialog>
  );
}

const styles = StyleSheet.create({ group: { gap: 8 } });
