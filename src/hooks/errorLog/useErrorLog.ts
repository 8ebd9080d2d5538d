import { useMutation } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { createContext, useEffect, useMemo, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import { createErrorLog, type ErrorLog } from '../../utils/commands/errorLog/createErrorLog';
import { subscribeToErrors } from '../../utils/common/reportError';
import type { Services } from '../../utils/services/Services';
import { useToast } from '../ui/useToast';
import { useRequiredContext } from '../useRequiredContext';

interface ErrorLogState {
  entryCount: number;
  isSharing: boolean;
  shareLog: () => void;
}

const VERSION_DESCRIPTION = `Areole ${Constants.expoConfig?.version}, ${Platform.OS} ${Platform.Version}`;

/** Separate from the collection's context, so that it is available when the database is not. */
export const ErrorLogContext = createContext<ErrorLog | null>(null);

/** Records every reported error. Returns the value for `ErrorLogContext`. */
export function useErrorRecording(services: Services): ErrorLog {
  const errorLog = useMemo(() => createErrorLog(services, VERSION_DESCRIPTION), [services]);
  useEffect(() => subscribeToErrors(errorLog.recordError), [errorLog]);
  return errorLog;
}

export function useErrorLog(): ErrorLogState {
  const errorLog = useRequiredContext(ErrorLogContext, 'ErrorLogContext');
  const entryCount = useSyncExternalStore(subscribeToErrors, errorLog.countEntries);
  const { showError } = useToast();
  const { mutate, isPending } = useMutation({ mutationFn: errorLog.shareLog, onError: showError });
  return { entryCount, isSharing: isPending, shareLog: () => mutate() };
}
