import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QUERY_KEYS } from '../../../constants/queryKeys';
import type { AddPhotosResult } from '../../../utils/commands/photos/addPhotos';
import { storeShot } from '../../../utils/commands/photos/takeShot';
import { selectPhotosByIds } from '../../../utils/database/queries/photoQueries';
import { hasErrorCode } from '../../../utils/domain/errors';
import type { Shot } from '../../../utils/domain/photos/photo';
import { usePhotoQueueStore } from '../../stores/usePhotoQueueStore';
import { useToast } from '../../ui/useToast';
import { useCommand } from '../../useCommand';
import { useDatabaseQuery } from '../../useDatabaseQuery';

/** A `failed` shot waits in `usePhotoQueueStore` until the user retries or discards it. */
export type ShotStatus = 'storing' | 'stored' | 'failed';

export interface TrackedShot extends Shot {
  status: ShotStatus;
}

interface Shots {
  /** The oldest first, without those that were replaced, discarded or deleted. */
  shots: TrackedShot[];
  /** Stores `shot` in the background, also after the calling screen has closed. */
  addShot: (shot: Shot) => void;
}

function useFailureReport(): (result: AddPhotosResult, shot: Shot) => void {
  const { t } = useTranslation();
  const { showWarning } = useToast();
  const addBatch = usePhotoQueueStore((state) => state.addBatch);
  return ({ remainingPhotos: photos, unreadableCount, error }, { plantId }) => {
    if (photos.length > 0) {
      addBatch({ plantId, photos, lastAttempt: { addedCount: 0, totalCount: 1, error } });
    }
    if (unreadableCount > 0) showWarning(t('photos.unreadable', { count: unreadableCount }));
    if (hasErrorCode(error, 'recordNotFound')) showWarning(t('photoRound.plantDeleted'));
  };
}

export function useShots(): Shots {
  const [shots, setShots] = useState<Shot[]>([]);
  const [storingShots, setStoringShots] = useState<Shot[]>([]);
  const reportFailure = useFailureReport();
  const { mutate } = useCommand(storeShot, {
    writes: 'collection',
    getChangedPlantIds: (_, { plantId }) => [plantId],
    onSuccess: (result, shot) => {
      reportFailure(result, shot);
      setStoringShots((otherShots) => otherShots.filter((otherShot) => otherShot !== shot));
    },
  });

  const photoIds = shots.map(({ photoId }) => photoId);
  const { data: storedIds } = useDatabaseQuery(
    [...QUERY_KEYS.photos, 'storedIds', photoIds],
    async (session) => new Set((await selectPhotosByIds(session, photoIds)).map(({ id }) => id)),
    // The round pauses the queries of all screens.
    { subscribed: true, placeholderData: keepPreviousData, gcTime: 0 },
  );
  const failedPhotos = usePhotoQueueStore((state) => state.batches).flatMap(({ photos }) => photos);

  function trackShot(shot: Shot): TrackedShot | null {
    if (storedIds?.has(shot.photoId)) return { ...shot, status: 'stored' };
    if (storingShots.includes(shot)) return { ...shot, status: 'storing' };
    const failedPhoto = failedPhotos.find(({ photoId }) => photoId === shot.photoId);
    // Each retry renames the queued file.
    return failedPhoto ? { ...shot, uri: failedPhoto.uri, status: 'failed' } : null;
  }

  return {
    shots: shots.flatMap((shot) => trackShot(shot) ?? []),
    addShot: (shot) => {
      setShots((earlierShots) => [...earlierShots, shot]);
      setStoringShots((earlierShots) => [...earlierShots, shot]);
      mutate(shot);
    },
  };
}
