import { useTranslation } from 'react-i18next';
import { discardPickedPhotos } from '../../utils/commands/photos/photoQueue';
import { type QueuedBatch, usePhotoQueueStore } from '../stores/usePhotoQueueStore';
import { useConfirmation } from '../ui/useConfirmation';
import { useToast } from '../ui/useToast';
import { useCommandContext } from '../useCommandContext';
import { useAddPhotos } from './useAddPhotos';

interface QueuedBatchActions {
  retryBatch: () => void;
  /** Asks for confirmation first. */
  discardBatch: () => Promise<void>;
}

export function useQueuedBatchActions(batch: QueuedBatch): QueuedBatchActions {
  const context = useCommandContext();
  const { t } = useTranslation();
  const { showMessage } = useToast();
  const requestConfirmation = useConfirmation();
  const removeBatch = usePhotoQueueStore((state) => state.removeBatch);
  // The plant's photos are not necessarily on screen during a retry.
  const addPhotos = useAddPhotos((count) => showMessage(t('photos.added', { count })));

  function retryBatch(): void {
    removeBatch(batch);
    addPhotos(batch.plantId, batch.photos);
  }

  async function discardBatch(): Promise<void> {
    const count = batch.photos.length;
    const isConfirmed = await requestConfirmation({
      title: t('photos.queue.discardTitle', { count }),
      message: t('common.cannotUndo'),
      confirmLabel: t('photos.queue.discard', { count }),
    });
    if (!isConfirmed) return;
    removeBatch(batch);
    await discardPickedPhotos(context, batch.photos);
  }

  return { retryBatch, discardBatch };
}
