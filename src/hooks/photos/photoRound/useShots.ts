import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { QUERY_KEYS } from '../../../constants/queryKeys';
import { storeShot } from '../../../utils/commands/photos/takeShot';
import { selectPhotosByIds } from '../../../utils/database/queries/photoQueries';
import type { Shot } from '../../../utils/domain/photos/photo';
import { useCommand } from '../../useCommand';
import { useDatabaseQuery } from '../../useDatabaseQuery';
import { useFailedShots } from './useFailedShots';

/** A `failed` shot waits in `usePhotoQueueStore` until the user retries, discards or retakes it. */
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

export function useShots(): Shots {
  const [shots, setShots] = useState<Shot[]>([]);
  const [storingShots, setStoringShots] = useState<Shot[]>([]);
  const { findFailedPhoto, reportFailure, discardFailedShots } = useFailedShots();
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

  function trackShot(shot: Shot): TrackedShot | null {
    if (storedIds?.has(shot.photoId)) return { ...shot, status: 'stored' };
    if (storingShots.includes(shot)) return { ...shot, status: 'storing' };
    const failedPhoto = findFailedPhoto(shot);
    // Each retry renames the queued file.
    return failedPhoto ? { ...shot, uri: failedPhoto.uri, status: 'failed' } : null;
  }

  return {
    shots: shots.flatMap((shot) => trackShot(shot) ?? []),
    addShot: (shot) => {
      discardFailedShots(shots.filter(({ plantId }) => plantId === shot.plantId));
      setShots((earlierShots) => [...earlierShots, shot]);
      setStoringShots((earlierShots) => [...earlierShots, shot]);
      mutate(shot);
    },
  };
}
