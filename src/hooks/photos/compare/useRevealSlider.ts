import * as Haptics from 'expo-haptics';
import { useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface RevealSlider {
  /** The revealed share of the older photo, 0 to 1. It changes on the UI thread during a drag. */
  revealFraction: SharedValue<number>;
  /** The value for screen readers. It changes only when a drag ends. */
  percentage: number;
  gesture: PanGesture;
  setPercentage: (percentage: number) => void;
}

function playHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function useRevealSlider(frameWidth: number): RevealSlider {
  const revealFraction = useSharedValue(0.5);
  const [percentage, setReportedPercentage] = useState(50);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('reveal-gesture')
        .minDistance(0)
        .onStart(() => scheduleOnRN(playHaptic))
        .onUpdate(({ x }) => {
          const newFraction = clamp(x / frameWidth, 0, 1);
          const isAtEdge = newFraction === 0 || newFraction === 1;
          if (isAtEdge && newFraction !== revealFraction.get()) scheduleOnRN(playHaptic);
          revealFraction.set(newFraction);
        })
        .onEnd(() => scheduleOnRN(setReportedPercentage, Math.round(revealFraction.get() * 100))),
    [revealFraction, frameWidth],
  );

  function setPercentage(value: number): void {
    const newPercentage = clamp(value, 0, 100);
    revealFraction.set(newPercentage / 100);
    setReportedPercentage(newPercentage);
  }

  return { revealFraction, percentage, gesture, setPercentage };
}
