import { useTranslation } from 'react-i18next';
import type { AddPhotosResult } from '../../../utils/commands/photos/addPhotos';
import { discardPickedPhotos } from '../../../utils/commands/photos/photoQueue';
import { hasErrorCode } from '../../../utils/domain/errors';
import { countPhotos, type PickedPhoto, type Shot } from '../../../utils/domain/photos/photo';
import { getErrorMessage } from '../../../utils/localization/errorMessages';
import { type QueuedBatch, usePhotoQueueStore } from '../../stores/usePhotoQueueStore';
import { useToast } from '../../ui/useToast';
import { useCommandContext } from '../../useCommandContext';

interface FailedShots {
  findFailedPhoto: (shot: Shot) => PickedPhoto | undefined;
  /** Does nothing for a `result` without a failure. */
  reportFailure: (result: AddPhotosResult, shot: Shot) => void;
  /** Deletes those of `shots` that have failed. */
  discardFailedShots: (shots: Shot[]) => void;
}

/** Keeps each shot that could not be stored in `usePhotoQueueStore`, as a batch of its own. */
export function useFailedShots(): FailedShots {
  const context = useCommandContext();
  const { t } = useTranslation();
  const { showWarning } = useToast();
  const { batches, addBatch, removeBatches, setPostponed } = usePhotoQueueStore();

  function findBatch({ photoId }: Shot): QueuedBatch | undefined {
    return batches.find(({ photos }) => photos[0]?.photoId === photoId);
  }

  function reportFailure(result: AddPhotosResult, { plantId }: Shot): void {
    const { remainingPhotos: photos, unreadableCount, error } = result;
    if (photos.length > 0) {
      const { isPostponed, batches: earlierBatches } = usePhotoQueueStore.getState();
      addBatch({ plantId, photos, lastAttempt: { addedCount: 0, totalCount: 1, error } });
      // `addBatch` reopens a postponed dialog, which would cover the camera after every shot.
      if (isPostponed) {
        setPostponed(true);
        const title = t('photos.queue.notAddedTitle', {
          count: countPhotos(earlierBatches) + photos.length,
        });
        showWarning(`${title}\n${getErrorMessage(error, t)}`);
      }
    }
    if (unreadableCount > 0) showWarning(t('photos.unreadable', { count: unreadableCount }));
    if (hasErrorCode(error, 'recordNotFound')) showWarning(t('photoRound.plantDeleted'));
  }

  function discardFailedShots(shots: Shot[]): void {
    for (const batch of shots.flatMap((shot) => findBatch(shot) ?? [])) {
      removeBatches([batch]);
      void discardPickedPhotos(context, batch.photos);
    }
  }

  return {
    findFailedPhoto: (shot) => findBatch(shot)?.photos[0],
    reportFailure,
    discardFailedShots,
  };
}
