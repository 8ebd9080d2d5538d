import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { QUERY_KEYS } from '../../constants/queryKeys';
import { writeDailyCopy } from '../../utils/commands/startup/writeDailyCopy';
import { reportError } from '../../utils/common/reportError';
import { selectLastChangeTime } from '../../utils/database/queries/settingsQueries';
import { useCommandContext } from '../useCommandContext';
import { useDatabaseQuery } from '../useDatabaseQuery';

/**
 * Queries wait while the copy is written. The delay outlasts the pauses of a watering round, so
 * that the app usually enters the background first.
 */
const DEBOUNCE_DELAY_MS = 5 * 60_000;

/** Runs `writeDailyCopy` after a change and when the app enters the background, never at launch. */
export function useDailyCopy(): void {
  const context = useCommandContext();
  const lastChangeAt = useDatabaseQuery(QUERY_KEYS.lastChangeTime, selectLastChangeTime).data;
  const launchChangeAtRef = useRef(lastChangeAt);
  const startCopy = useEffectEvent(() => void writeDailyCopy(context).catch(reportError));

  useEffect(() => {
    if (launchChangeAtRef.current === undefined) launchChangeAtRef.current = lastChangeAt;
    if (lastChangeAt === launchChangeAtRef.current) return undefined;
    const timer = setTimeout(() => startCopy(), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [lastChangeAt]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') startCopy();
    });
    return () => subscription.remove();
  }, []);
}
