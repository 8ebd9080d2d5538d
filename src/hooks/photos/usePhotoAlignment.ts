import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

interface PhotoTransform {
  x: number;
  y: number;
  scale: number;
  /** In radians. */
  rotation: number;
}

export interface PhotoAlignment {
  transform: SharedValue<PhotoTransform>;
  /** Drags, pinches and rotates on the UI thread. */
  gesture: ComposedGesture;
  /** Adds the offsets and the rotation of `change`, and multiplies by its scale. */
  adjustAlignment: (change: Partial<PhotoTransform>) => void;
  resetAlignment: () => void;
}

const IDENTITY_TRANSFORM: PhotoTransform = { x: 0, y: 0, scale: 1, rotation: 0 };
const MIN_SCALE = 0.25;
const MAX_SCALE = 6;

export function usePhotoAlignment(): PhotoAlignment {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  return useMemo(() => {
    const adjustAlignment = (change: Partial<PhotoTransform>): void => {
      'worklet';
      const { x, y, scale, rotation } = transform.get();
      transform.set({
        x: x + (change.x ?? 0),
        y: y + (change.y ?? 0),
        scale: Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale * (change.scale ?? 1))),
        rotation: rotation + (change.rotation ?? 0),
      });
    };
    const gesture = Gesture.Simultaneous(
      Gesture.Pan()
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => adjustAlignment({ x: changeX, y: changeY })),
      Gesture.Pinch().onChange(({ scaleChange }) => adjustAlignment({ scale: scaleChange })),
      Gesture.Rotation().onChange(({ rotationChange }) =>
        adjustAlignment({ rotation: rotationChange }),
      ),
    );
    return {
      transform,
      gesture,
      adjustAlignment,
      resetAlignment: () => transform.set(IDENTITY_TRANSFORM),
    };
  }, [transform]);
}
