import { useTranslation } from 'react-i18next';
import type { CommandContext } from '../../utils/commands/CommandContext';
import {
  addPhotos,
  type AddPhotosInput,
  type AddPhotosResult,
} from '../../utils/commands/photos/addPhotos';
import type { PickedPhoto } from '../../utils/domain/photos/photo';
import { usePhotoProgressStore } from '../stores/usePhotoProgressStore';
import { usePhotoQueueStore } from '../stores/usePhotoQueueStore';
import { useToast } from '../ui/useToast';
import { useCommand } from '../useCommand';

async function addPhotosWithProgress(
  context: CommandContext,
  input: AddPhotosInput,
): Promise<AddPhotosResult> {
  const controller = new AbortController();

  function publishProgress(processedCount: number): void {
    usePhotoProgressStore.setState({
      progress: {
        processedCount,
        totalCount: input.photos.length,
        cancel: () => controller.abort(),
      },
    });
  }

  publishProgress(0);
  try {
    return await addPhotos(context, {
      ...input,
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
export function useAddPhotos(
  onAllAdded?: (addedCount: number) => void,
): (plantId: string, photos: PickedPhoto[]) => void {
  const { t } = useTranslation();
  const { showWarning } = useToast();
  const addBatch = usePhotoQueueStore((state) => state.addBatch);

  function reportResult(result: AddPhotosResult, { plantId, photos }: AddPhotosInput): void {
    const { addedCount, unreadableCount, remainingPhotos, error } = result;
    const totalCount = photos.length;
    if (addedCount === totalCount) onAllAdded?.(addedCount);
    if (remainingPhotos.length > 0) {
      addBatch({
        plantId,
        photos: remainingPhotos,
        lastAttempt: { addedCount, totalCount, error },
      });
    }
    if (unreadableCount > 0) {
      const summary = t('photos.queue.addedTitle', { count: addedCount, total: totalCount });
      const reason = t('photos.unreadable', { count: unreadableCount });
      showWarning(addedCount > 0 ? `${summary}\n${reason}` : reason);
    }
  }

  const { mutate } = useCommand(addPhotosWithProgress, {
    writes: 'collection',
    getChangedPlantIds: (_, { plantId }) => [plantId],
    onSuccess: reportResult,
  });
  return (plantId, photos) => mutate({ plantId, photos });
}
