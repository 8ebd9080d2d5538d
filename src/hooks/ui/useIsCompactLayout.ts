import { useScaledWindowWidth } from './useScaledWindowWidth';

const MIN_REGULAR_WIDTH = 350;

/** True when a narrow screen or large text leaves little room on a line. */
export function useIsCompactLayout(): boolean {
  return useScaledWindowWidth() < MIN_REGULAR_WIDTH;
}
