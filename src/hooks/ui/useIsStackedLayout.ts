import { useScaledWindowWidth } from './useScaledWindowWidth';

const MIN_SIDE_BY_SIDE_WIDTH = 270;

/** True when text is so large that a long word needs the whole line, so rows become columns. */
export function useIsStackedLayout(): boolean {
  return useScaledWindowWidth() < MIN_SIDE_BY_SIDE_WIDTH;
}
