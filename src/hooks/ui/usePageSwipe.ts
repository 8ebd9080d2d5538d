import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../../constants/theme';

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 56;
/** A flick counts with the distance that its velocity would add in this time. */
const FLICK_PROJECTION_SECONDS = 0.1;

const SLIDE_CONFIG = {
  duration: MOTION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.System,
};

interface PageSwipeOptions {
  index: number;
  /** Without it, there is no last page. */
  pageCount?: number;
  pageWidth: number;
  isEnabled?: boolean;
  onChange: (index: number) => void;
}

interface PageSwipe {
  /** The index of the page in view. It is fractional during a drag or a slide. */
  position: SharedValue<number>;
  gesture: PanGesture;
}

export function usePageSwipe({
  index,
  pageCount = Infinity,
  pageWidth,
  isEnabled = true,
  onChange,
}: PageSwipeOptions): PageSwipe {
  const position = useSharedValue(index);
  const minIndex = Math.max(0, index - 1);
  const maxIndex = Math.min(pageCount - 1, index + 1);

  useEffect(() => {
    // A jump over several pages slides by one.
    position.set(clamp(position.get(), index - 1, index + 1));
    position.set(withTiming(index, SLIDE_CONFIG));
  }, [index, position]);

  const gesture = Gesture.Pan()
    .withTestId('page-swipe')
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({ changeX }) => {
      position.set(clamp(position.get() - changeX / pageWidth, minIndex, maxIndex));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * FLICK_PROJECTION_SECONDS;
      const isSwipe = isCompleted && Math.abs(distance) >= MIN_SWIPE_DISTANCE;
      const newIndex = isSwipe ? clamp(index - Math.sign(distance), minIndex, maxIndex) : index;
      position.set(withTiming(newIndex, SLIDE_CONFIG));
      if (newIndex !== index) scheduleOnRN(onChange, newIndex);
    });

  return { position, gesture };
}
