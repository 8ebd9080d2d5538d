import { useIsCompactLayout } from './useIsCompactLayout';
import { useIsStackedLayout } from './useIsStackedLayout';

/** This many tiles fit on the screen in two columns. */
const MAX_LARGE_TILE_COUNT = 4;

export function useTileColumnCount(tileCount: number): number {
  const unstackedColumnCount = useIsCompactLayout() || tileCount <= MAX_LARGE_TILE_COUNT ? 2 : 3;
  return useIsStackedLayout() ? 1 : unstackedColumnCount;
}
