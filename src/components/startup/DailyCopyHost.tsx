import { useDailyCopy } from '../../hooks/startup/useDailyCopy';

/** Renders nothing, so that observing every change renders nothing else again. */
export function DailyCopyHost(): null {
  useDailyCopy();
  return null;
}
