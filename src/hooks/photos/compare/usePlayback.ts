import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../../constants/theme';
import { clampValue } from '../../../utils/common/geometry';
import {
  completeLoad,
  INITIAL_PLAYBACK_STATE,
  type PlaybackState,
  seekToPhoto,
} from '../../../utils/domain/photos/playback';

/** A long series plays faster, but stays below three changes a second (WCAG 2.3.1). */
const TARGET_DURATION_MS = 20_000;
const MIN_STEP_DURATION_MS = 400;
const MAX_STEP_DURATION_MS = 1400;

export interface Playback {
  state: PlaybackState;
  status: 'playing' | 'paused' | 'ended';
  fadeDurationMs: number;
  /** Pauses, resumes, or restarts after the end. */
  togglePlayback: () => void;
  pausePlayback: () => void;
  /** Also pauses. */
  showPhoto: (photoIndex: number) => void;
  handleLoadEnd: (layerId: number) => void;
}

/** With Reduce Motion, playback starts paused. */
export function usePlayback(photoCount: number): Playback {
  const isFocused = useIsFocused();
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const [state, setState] = useState(INITIAL_PLAYBACK_STATE);
  const { targetIndex, loadingLayer } = state;
  const hasEnded = targetIndex === photoCount - 1;
  const isAdvancing = isFocused && !isPaused && !hasEnded && loadingLayer === null;
  const stepDurationMs = clampValue(
    TARGET_DURATION_MS / photoCount,
    MIN_STEP_DURATION_MS,
    MAX_STEP_DURATION_MS,
  );

  useEffect(() => {
    if (!isAdvancing) return undefined;
    const timer = setTimeout(
      () => setState((current) => seekToPhoto(current, targetIndex + 1)),
      stepDurationMs,
    );
    return () => clearTimeout(timer);
  }, [isAdvancing, targetIndex, stepDurationMs]);

  const unfinishedStatus = isPaused ? 'paused' : 'playing';
  return {
    state,
    status: hasEnded ? 'ended' : unfinishedStatus,
    fadeDurationMs: isPaused || !state.previousLayer ? MOTION_DURATION_MS : stepDurationMs / 2,
    togglePlayback() {
      if (hasEnded) setState((current) => seekToPhoto(current, 0));
      setIsPaused(!hasEnded && !isPaused);
    },
    pausePlayback: () => setIsPaused(true),
    showPhoto(photoIndex) {
      setIsPaused(true);
      setState((current) => seekToPhoto(current, photoIndex));
    },
    handleLoadEnd: (layerId) => setState((current) => completeLoad(current, layerId)),
  };
}
