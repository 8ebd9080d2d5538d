import { useDailyCopy } from '../../hooks/startup/useDailyCopy';

/** A component of its own, because the hook renders again after every change. */
export function DailyCopyHost(): null {
  useDailyCopy();
  return null;
}
