type ErrorListener = (error: unknown) => void;

const listeners = new Set<ErrorListener>();

/** Receives every error that the app catches and does not rethrow. */
export function reportError(error: unknown): void {
  if (process.env.NODE_ENV === 'development') console.warn(error);
  listeners.forEach((listener) => listener(error));
}

/** Returns the function that unsubscribes. */
export function subscribeToErrors(listener: ErrorListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
