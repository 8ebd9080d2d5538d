import { useTranslation } from 'react-i18next';
import type { CommandContext } from '../../utils/commands/CommandContext';
import {
  addPhotos,
  type AddPhotosInput,
  type AddPhotosResult,
} from '../../utils/commands/photos/addPhotos';
import type { PickedPhoto } from '../../utils/domain/photos/photo';
import { usePhotoProgressStore } from '../stores/usePhotoProgressStore';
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

/** Returns a function that adds photos. It continues after the calling screen has closed. */
export function useAddPhotos(): (plantId: string, photos: PickedPhoto[]) => void {
  const { t } = useTranslation();
  const { showWarning } = useToast();
  const { mutate } = useCommand(addPhotosWithProgress, {
    writes: 'collection',
    getChangedPlantIds: (_, { plantId }) => [plantId],
    onSuccess: ({ unreadableCount }) => {
      if (unreadableCount > 0) showWarning(t('photos.unreadable', { count: unreadableCount }));
    },
  });
  return (plantId, photos) => mutate({ plantId, photos });
}
