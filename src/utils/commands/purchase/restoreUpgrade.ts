import { PRO_PRODUCT_ID } from '../../../constants/products';
import type { CommandContext } from '../CommandContext';
import { syncEntitlement } from './syncEntitlement';
import { withStoreTimeout } from './withStoreTimeout';

type RestoreOutcome = 'purchased' | 'pending' | 'cancelled' | 'notFound';

export async function restoreUpgrade(context: CommandContext): Promise<RestoreOutcome> {
  const ownedProductIds = await withStoreTimeout('restore', context.billing.restore());
  if (!ownedProductIds?.includes(PRO_PRODUCT_ID)) {
    // Offline, Google Play can answer from an empty cache and StoreKit can report a cancellation.
    // The product lookup then rejects, so that the user reads "Store unreachable".
    await withStoreTimeout('getProduct', context.billing.getProduct(PRO_PRODUCT_ID));
  }
  if (ownedProductIds === null) return 'cancelled';
  const ownership = await syncEntitlement(context);
  return ownership === 'purchased' || ownership === 'pending' ? ownership : 'notFound';
}
