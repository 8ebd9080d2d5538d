import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** True when a narrow screen or large text leaves little room on a line. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
