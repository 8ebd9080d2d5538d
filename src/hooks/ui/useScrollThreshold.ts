import { useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

interface ScrollThreshold {
  /** The scroll offset at which the view is entirely behind the bar. */
  offset: number;
  isExceeded: boolean;
  handleLayout: (event: LayoutChangeEvent) => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Tracks whether a view at the start of a list has scrolled behind a bar of `barHeight`. */
export function useScrollThreshold(barHeight: number): ScrollThreshold {
  const [offset, setOffset] = useState(0);
  const [isExceeded, setIsPassed] = useState(false);
  return {
    offset,
    isExceeded,
    handleLayout: ({ nativeEvent }) => setOffset(nativeEvent.layout.height - barHeight),
    handleScroll: ({ nativeEvent }) => setIsPassed(nativeEvent.contentOffset.y > offset),
  };
}
