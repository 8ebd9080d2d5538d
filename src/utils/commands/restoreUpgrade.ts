import { PRO_PRODUCT_ID } from '../../constants/products';
import type { CommandContext } from './CommandContext';
import { syncEntitlement } from './syncEntitlement';

export type RestoreOutcome = 'purchased' | 'pending' | 'cancelled' | 'notFound';

export async function restoreUpgrade(context: CommandContext): Promise<RestoreOutcome> {
  const ownedProductIds = await context.billing.restore();
  if (ownedProductIds === null) return 'cancelled';
  if (!ownedProductIds.includes(PRO_PRODUCT_ID)) {
    // Offline, Google Play can answer from an empty cache. A product lookup then rejects, so that
    // an owner reads "Store unreachable" and not that there is no purchase.
    await context.billing.getProduct(PRO_PRODUCT_ID);
  }
  const ownership = await syncEntitlement(context);
  return ownership === 'purchased' || ownership === 'pending' ? ownership : 'notFound';
}
