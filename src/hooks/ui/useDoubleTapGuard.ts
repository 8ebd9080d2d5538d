import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;
/** Smaller than the distance between the centres of two adjacent controls. */
const DOUBLE_TAP_RADIUS = 24;

interface Tap {
  controlId: string;
  timeStamp: number;
  pageX: number;
  pageY: number;
}

/** Shared by all controls, because the first tap can put another control under the finger. */
let lastAcceptedTap: Tap | null = null;

function isDoubleTap(firstTap: Tap, secondTap: Tap): boolean {
  const intervalMs = secondTap.timeStamp - firstTap.timeStamp;
  const distance = Math.hypot(secondTap.pageX - firstTap.pageX, secondTap.pageY - firstTap.pageY);
  return intervalMs < DOUBLE_TAP_INTERVAL_MS && distance < DOUBLE_TAP_RADIUS;
}

function acceptTap(tap: Tap, isRepeatable: boolean): boolean {
  const isRepetition = isRepeatable && tap.controlId === lastAcceptedTap?.controlId;
  if (!isRepetition && lastAcceptedTap && isDoubleTap(lastAcceptedTap, tap)) return false;
  lastAcceptedTap = tap;
  return true;
}

/**
 * Returns a function that records a press of the calling control. It returns `false` for the second
 * tap of a double tap, unless both taps hit this control and it `isRepeatable`.
 */
export function useDoubleTapGuard(
  isRepeatable: boolean,
): (event: GestureResponderEvent) => boolean {
  const controlId = useId();
  // Unlike the current time, `timeStamp` excludes the delay that rendering a new screen causes.
  return ({ timeStamp, nativeEvent: { pageX, pageY } }) =>
    acceptTap({ controlId, timeStamp, pageX, pageY }, isRepeatable);
}
