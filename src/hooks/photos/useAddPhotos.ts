import { useTranslation } from 'react-i18next';
import type { CommandContext } from '../../utils/commands/CommandContext';
import {
  type AddBatchesResult,
  addPhotoBatches,
} from '../../utils/commands/photos/addPhotoBatches';
import { countPhotos, type PhotoBatch, type PickedPhoto } from '../../utils/domain/photos/photo';
import { usePhotoProgressStore } from '../stores/usePhotoProgressStore';
import { usePhotoQueueStore } from '../stores/usePhotoQueueStore';
import { useToast } from '../ui/useToast';
import { useCommand } from '../useCommand';

async function addBatchesWithProgress(
  context: CommandContext,
  batches: PhotoBatch[],
): Promise<AddBatchesResult> {
  const controller = new AbortController();
  const totalCount = countPhotos(batches);

  function publishProgress(processedCount: number): void {
    usePhotoProgressStore.setState({
      progress: { processedCount, totalCount, cancel: () => controller.abort() },
    });
  }

  publishProgress(0);
  try {
    return await addPhotoBatches(context, batches, {
      signal: controller.signal,
      onProgress: publishProgress,
    });
  } finally {
    usePhotoProgressStore.setState({ progress: null });
  }
}

/**
 * Returns a function that adds photos. It continues after the calling screen has closed, and puts
 * the photos that it could not add into `usePhotoQueueStore`.
 */
export function useAddPhotoBatches(
  onAllAdded?: (addedCount: number) => void,
): (batches: PhotoBatch[]) => void {
  const { t } = useTranslation();
  const { showWarning } = useToast();
  const addBatch = usePhotoQueueStore((state) => state.addBatch);

  function reportResult(result: AddBatchesResult, batches: PhotoBatch[]): void {
    const { addedCount, unreadableCount, remainingBatches, error } = result;
    const totalCount = countPhotos(batches);
    if (addedCount === totalCount) onAllAdded?.(addedCount);
    for (const batch of remainingBatches) {
      addBatch({ ...batch, lastAttempt: { addedCount, totalCount, error } });
    }
    if (unreadableCount > 0) {
      const summary = t('photos.queue.addedTitle', { count: addedCount, total: totalCount });
      const reason = t('photos.unreadable', { count: unreadableCount });
      showWarning(addedCount > 0 ? `${summary}\n${reason}` : reason);
    }
  }

  return useCommand(addBatchesWithProgress, {
    writes: 'collection',
    getChangedPlantIds: (_, batches) => batches.map(({ plantId }) => plantId),
    onSuccess: reportResult,
  }).mutate;
}

/** `useAddPhotoBatches` for the photos of one plant. */
export function useAddPhotos(): (plantId: string, photos: PickedPhoto[]) => void {
  const addBatches = useAddPhotoBatches();
  return (plantId, photos) => addBatches([{ plantId, photos }]);
}
