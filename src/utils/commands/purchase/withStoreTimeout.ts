import { AppError } from '../../domain/errors';

/** `buy` has no timeout, because the user decides how long the payment sheet stays open. */
const TIMEOUTS_MS = {
  getProduct: 30_000,
  listPurchases: 30_000,
  finishPurchase: 30_000,
  // Includes the App Store's sign-in prompt.
  restore: 60_000,
};

/** Rejects with `storeUnreachable` when the store does not answer the `Billing` method in time. */
export function withStoreTimeout<Result>(
  methodName: keyof typeof TIMEOUTS_MS,
  response: Promise<Result>,
): Promise<Result> {
  const timeoutMs = TIMEOUTS_MS[methodName];
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      reject(new AppError('storeUnreachable', `${methodName} timed out after ${timeoutMs} ms`));
    }, timeoutMs);
    response.finally(() => clearTimeout(timeoutId)).then(resolve, reject);
  });
}
