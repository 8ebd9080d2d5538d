import { reportError } from '../common/reportError';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, reason: unknown) => void;
  }): void;
};

/** Passes uncaught errors and unhandled rejections to `reportError`. Call it once, at launch. */
export function reportUncaughtErrors(): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    reportError(error);
    defaultHandler(error, isFatal);
  });
  // React Native enables the tracker only in development.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => reportError(reason),
  });
}
