import { useTranslation } from 'react-i18next';
import { discardPickedPhotos } from '../../utils/commands/photos/photoQueue';
import { type QueuedBatch, usePhotoQueueStore } from '../stores/usePhotoQueueStore';
import { useConfirmation } from '../ui/useConfirmation';
import { useToast } from '../ui/useToast';
import { useCommandContext } from '../useCommandContext';
import { useAddPhotoBatches } from './useAddPhotos';

interface QueuedBatchActions {
  retryBatches: () => void;
  /** Asks for confirmation first. */
  discardBatches: () => Promise<void>;
}

export function useQueuedBatchActions(batches: QueuedBatch[]): QueuedBatchActions {
  const context = useCommandContext();
  const { t } = useTranslation();
  const { showMessage } = useToast();
  const requestConfirmation = useConfirmation();
  const removeBatches = usePhotoQueueStore((state) => state.removeBatches);
  // The photos are not necessarily on screen during a retry.
  const addBatches = useAddPhotoBatches((count) => showMessage(t('photos.added', { count })));

  function retryBatches(): void {
    removeBatches(batches);
    addBatches(batches);
  }

  async function discardBatches(): Promise<void> {
    const photos = batches.flatMap((batch) => batch.photos);
    const count = photos.length;
    const isConfirmed = await requestConfirmation({
      title: t('photos.queue.discardTitle', { count }),
      message: t('common.cannotUndo'),
      confirmLabel: t('photos.queue.discard', { count }),
    });
    if (!isConfirmed) return;
    removeBatches(batches);
    await discardPickedPhotos(context, photos);
  }

  return { retryBatches, discardBatches };
}
