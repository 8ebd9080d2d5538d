import { createContext, use } from 'react';

/** Unlike `useWindowDimensions`, a context adds no subscription to each row of a list. */
export const ScaledWindowWidthContext = createContext(Infinity);

/** Returns the window's width divided by the font scale: the room that a line of text has. */
export function useScaledWindowWidth(): number {
  return use(ScaledWindowWidthContext);
}
