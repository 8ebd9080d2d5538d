import { PRO_PRODUCT_ID } from '../../../constants/products';
import { reportError } from '../../common/reportError';
import { replaceEntitlement, selectEntitlement } from '../../database/queries/entitlementQueries';
import type { Timestamp } from '../../domain/calendar/calendarDate';
import {
  filterVerifiedPurchases,
  type ProductOwnership,
  resolveOwnership,
  type StorePurchase,
} from '../../domain/purchase/purchase';
import { readClock } from '../../services/Clock';
import type { CommandContext } from '../CommandContext';
import { withStoreTimeout } from './withStoreTimeout';

function saveEntitlement(
  { database }: CommandContext,
  proUnlocked: boolean,
  lastVerifiedAt: Timestamp,
): Promise<void> {
  return database.runTransaction(async (session) => {
    const { lastVerifiedAt: storedVerifiedAt } = await selectEntitlement(session);
    const isStale = storedVerifiedAt !== null && storedVerifiedAt > lastVerifiedAt;
    // A list that was requested before a new purchase holds only the earlier, refunded one.
    if (isStale && !proUnlocked) return;
    await replaceEntitlement(session, { proUnlocked, productId: PRO_PRODUCT_ID, lastVerifiedAt });
  });
}

/**
 * Saves the entitlement that `purchases` prove as of `verifiedAt`, then finishes them. In this
 * order, a purchase whose save fails stays unfinished and the store delivers it again.
 */
export async function applyPurchases(
  context: CommandContext,
  purchases: StorePurchase[],
  verifiedAt: Timestamp,
): Promise<ProductOwnership> {
  const verifiedPurchases = filterVerifiedPurchases(purchases, PRO_PRODUCT_ID);
  const ownership = resolveOwnership(verifiedPurchases);
  if (ownership === 'unknown' || ownership === 'pending') return ownership;

  await saveEntitlement(context, ownership === 'purchased', verifiedAt);
  const unfinishedPurchases = verifiedPurchases.filter(
    (purchase) => !purchase.isFinished && purchase.state !== 'pending',
  );
  // A failure here does not undo the purchase; the next synchronization retries.
  for (const { id } of unfinishedPurchases) {
    await withStoreTimeout('finishPurchase', context.billing.finishPurchase(id)).catch(reportError);
  }
  return ownership;
}

/** Updates the entitlement from the store's purchase list, without a prompt. */
export async function syncEntitlement(context: CommandContext): Promise<ProductOwnership> {
  const { now } = readClock(context.clock);
  const purchases = await withStoreTimeout('listPurchases', context.billing.listPurchases());
  return applyPurchases(context, purchases, now);
}
