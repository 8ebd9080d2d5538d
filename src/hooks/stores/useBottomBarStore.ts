import { useEffect } from 'react';
import { create } from 'zustand';

/** The total height of the bars at the bottom of the focused screen. */
export const useBottomBarStore = create<{ totalHeight: number }>(() => ({ totalHeight: 0 }));

function addBarHeight(height: number): void {
  useBottomBarStore.setState(({ totalHeight }) => ({ totalHeight: totalHeight + height }));
}

/** Adds `height` to the total while the calling component is mounted. */
export function useBottomBarRegistration(height: number): void {
  useEffect(() => {
    addBarHeight(height);
    return () => addBarHeight(-height);
  }, [height]);
}
