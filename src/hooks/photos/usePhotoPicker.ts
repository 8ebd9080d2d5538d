import { useEffect, useState } from 'react';
import { discardPickedPhotos } from '../../utils/commands/photos/addPhotos';
import {
  pickPhotos,
  type PickPhotosInput,
  type RecoveredPick,
  recoverPickedPhotos,
} from '../../utils/commands/photos/pickPhotos';
import type { PickedPhoto } from '../../utils/domain/photos/photo';
import type { PhotoPickResult } from '../../utils/services/PhotoPicker';
import { usePlantsQuery } from '../plants/usePlants';
import { type Mutation, useCommand } from '../useCommand';
import { useCommandContext } from '../useCommandContext';
import { useForegroundEffect } from '../useForegroundEffect';

export function usePickPhotos(
  onSuccess: (result: PhotoPickResult) => void,
): Mutation<PickPhotosInput, PhotoPickResult> {
  return useCommand(pickPhotos, { writes: 'settings', onSuccess });
}

/** Checks at launch and on foreground for a pick that a restart of the app interrupted. */
export function usePhotoRecovery(onRecovered: (pick: RecoveredPick) => void): void {
  const arePlantsLoaded = usePlantsQuery().isSuccess;
  const { mutate } = useCommand(recoverPickedPhotos, {
    writes: 'settings',
    onSuccess: (pick) => pick && onRecovered(pick),
  });

  useForegroundEffect(() => {
    if (arePlantsLoaded) mutate({ isLaunch: false });
  });
  useEffect(() => {
    if (arePlantsLoaded) mutate({ isLaunch: true });
  }, [arePlantsLoaded, mutate]);
}

interface PickedPhotos {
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
