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
import {
  addCalendarMonths,
  type CalendarMonth,
  getMonthIndex,
} from '../../utils/domain/calendar/calendarMonth';

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 56;
/** A flick counts with the distance that its velocity would add in this time. */
const FLICK_PROJECTION_SECONDS = 0.1;

const SLIDE_CONFIG = {
  duration: MOTION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.System,
};

interface MonthSwipe {
  /** The index of the month in view. It is fractional during a drag or a slide. */
  position: SharedValue<number>;
  gesture: PanGesture;
}

export function useMonthSwipe(
  month: CalendarMonth,
  pageWidth: number,
  onMonthChange: (month: CalendarMonth) => void,
): MonthSwipe {
  const monthIndex = getMonthIndex(month);
  const position = useSharedValue(monthIndex);

  useEffect(() => {
    // A jump over several months slides by one page.
    position.set(clamp(position.get(), monthIndex - 1, monthIndex + 1));
    position.set(withTiming(monthIndex, SLIDE_CONFIG));
  }, [monthIndex, position]);

  function finishSwipe(monthOffset: number): void {
    onMonthChange(addCalendarMonths(month, monthOffset));
  }

  const gesture = Gesture.Pan()
    .withTestId('month-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({ changeX }) => {
      position.set(clamp(position.get() - changeX / pageWidth, monthIndex - 1, monthIndex + 1));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * FLICK_PROJECTION_SECONDS;
      const isSwipe = isCompleted && Math.abs(distance) >= MIN_SWIPE_DISTANCE;
      const monthOffset = isSwipe ? -Math.sign(distance) : 0;
      position.set(withTiming(monthIndex + monthOffset, SLIDE_CONFIG));
      scheduleOnRN(finishSwipe, monthOffset);
    });

  return { position, gesture };
}
