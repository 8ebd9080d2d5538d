import { useEffect, useState } from 'react';
import { discardPickedPhotos, listQueuedPhotos } from '../../utils/commands/photos/photoQueue';
import {
  pickPhotos,
  type PickPhotosInput,
  type RecoveredPick,
  recoverPickedPhotos,
} from '../../utils/commands/photos/pickPhotos';
import type { PhotoBatch, PickedPhoto } from '../../utils/domain/photos/photo';
import type { PhotoPickResult } from '../../utils/services/PhotoPicker';
import { usePlantsQuery } from '../plants/usePlants';
import { usePhotoQueueStore } from '../stores/usePhotoQueueStore';
import { type Mutation, useCommand } from '../useCommand';
import { useCommandContext } from '../useCommandContext';
import { useForegroundEffect } from '../useForegroundEffect';

export function usePickPhotos(
  onSuccess: (result: PhotoPickResult) => void,
): Mutation<PickPhotosInput, PhotoPickResult> {
  return useCommand(pickPhotos, { writes: 'settings', onSuccess });
}

/**
 * Loads the photos that an earlier process left queued, and checks at launch and on foreground for
 * a pick that a restart of the app interrupted.
 */
export function usePhotoRecovery(onRecovered: (recoveredPick: RecoveredPick) => void): void {
  const arePlantsLoaded = usePlantsQuery().data !== undefined;
  const { mutate: recoverPick } = useCommand(recoverPickedPhotos, {
    writes: 'settings',
    onSuccess: (recoveredPick) => recoveredPick && onRecovered(recoveredPick),
  });
  const { mutate: loadQueue } = useCommand<void, PhotoBatch[]>(listQueuedPhotos, {
    writes: 'none',
    onSuccess: (batches) => {
      usePhotoQueueStore.setState({ batches });
      // Runs second, because a recovered photo passes through the queue while it is added.
      recoverPick({ isLaunch: true });
    },
  });

  useForegroundEffect(() => {
    if (arePlantsLoaded) recoverPick({ isLaunch: false });
  });
  useEffect(() => {
    if (arePlantsLoaded) loadQueue();
  }, [arePlantsLoaded, loadQueue]);
}

export interface PickedPhotos {
  photos: PickedPhoto[];
  appendPhotos: (photos: PickedPhoto[]) => void;
  discardPhotos: () => void;
}

/** Holds photos that are picked but not yet added to a plant. */
export function usePickedPhotos(initialPhotos: PickedPhoto[] = []): PickedPhotos {
  const context = useCommandContext();
  const [photos, setPhotos] = useState(initialPhotos);
  return {
    photos,
    appendPhotos: (newPhotos) => setPhotos([...photos, ...newPhotos]),
    discardPhotos: () => {
      setPhotos([]);
      void discardPickedPhotos(context, photos);
    },
  };
}
