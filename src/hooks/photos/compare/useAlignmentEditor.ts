import { useState } from 'react';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  type AlignmentChange,
  applyAlignmentChange,
  areAlignmentsEqual,
  DEFAULT_ALIGNMENT,
} from '../../../utils/domain/photos/alignment';
import type { Photo, PhotoAlignment } from '../../../utils/domain/photos/photo';
import { usePhotoAspectRatio } from '../usePhotoAspectRatio';

export interface AlignmentEditor {
  photo: Photo;
  /** As `usePhotoAspectRatio` returns it. */
  aspectRatio: number | null | undefined;
  /** The unsaved alignment. It changes on the UI thread during a gesture. */
  alignment: SharedValue<PhotoAlignment | null>;
  hasChanges: boolean;
  /** A worklet. */
  changeAlignment: (change: AlignmentChange) => void;
  resetAlignment: () => void;
}

export function useAlignmentEditor(photo: Photo): AlignmentEditor {
  const aspectRatio = usePhotoAspectRatio(photo.fileName);
  const savedAlignment = photo.alignment;
  const alignment = useSharedValue(savedAlignment);
  const [hasChanges, setHasChanges] = useState(false);

  useAnimatedReaction(
    () => !areAlignmentsEqual(alignment.get(), savedAlignment),
    (isChanged, wasChanged) => {
      if (isChanged !== wasChanged) scheduleOnRN(setHasChanges, isChanged);
    },
  );

  function changeAlignment(change: AlignmentChange): void {
    'worklet';
    if (aspectRatio) {
      alignment.set(
        applyAlignmentChange(alignment.get() ?? DEFAULT_ALIGNMENT, change, aspectRatio),
      );
    }
  }

  return {
    photo,
    aspectRatio,
    alignment,
    hasChanges,
    changeAlignment,
    resetAlignment: () => alignment.set(null),
  };
}
