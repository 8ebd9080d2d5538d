import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../../constants/theme';

const ACTIVATION_DISTANCE = 10;
/** A release counts as if the finger had kept its speed for this long. */
const PROJECTION_SECONDS = 0.3;
const TIMING = { duration: MOTION_DURATION_MS };

interface PageSwipeOptions {
  index: number;
  pageCount: number;
  pageWidth: number;
  isEnabled: boolean;
  onChange: (index: number) => void;
}

interface PageSwipe {
  /** The fractional index at the centre of the screen. It follows `index` and the finger. */
  position: SharedValue<number>;
  gesture: PanGesture;
}

export function usePageSwipe({
  index,
  pageCount,
  pageWidth,
  isEnabled,
  onChange,
}: PageSwipeOptions): PageSwipe {
  const position = useSharedValue(index);
  const minIndex = Math.max(0, index - 1);
  const maxIndex = Math.min(pageCount - 1, index + 1);

  useEffect(() => position.set(withTiming(index, TIMING)), [position, index]);

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({ changeX }) =>
      position.set(clamp(position.get() - changeX / pageWidth, minIndex, maxIndex)),
    )
    .onEnd(({ velocityX }, isCompleted) => {
      const projectedIndex = position.get() - (velocityX * PROJECTION_SECONDS) / pageWidth;
      const newIndex = isCompleted ? clamp(Math.round(projectedIndex), minIndex, maxIndex) : index;
      position.set(withTiming(newIndex, TIMING));
      if (newIndex !== index) scheduleOnRN(onChange, newIndex);
    });

  return { position, gesture };
}
