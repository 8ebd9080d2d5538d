import { PRO_PRODUCT_ID } from '../../../constants/products';
import { reportError } from '../../common/reportError';
import { AppError } from '../../domain/errors';
import { readClock } from '../../services/Clock';
import type { CommandContext } from '../CommandContext';
import { applyPurchases, syncEntitlement } from './syncEntitlement';

/**
 * Google Play lists a purchase while it is `pending`. The App Store lists nothing until an approval
 * and never reports a refusal, so there the app knows only `approvalRequested`.
 */
type BuyOutcome = 'purchased' | 'pending' | 'approvalRequested' | 'cancelled';

async function resolveDeferredOutcome(context: CommandContext): Promise<BuyOutcome> {
  const ownership = await syncEntitlement(context).catch(reportError);
  return ownership === 'purchased' || ownership === 'pending' ? ownership : 'approvalRequested';
}

export async function buyUpgrade(context: CommandContext): Promise<BuyOutcome> {
  const result = await context.billing.buy(PRO_PRODUCT_ID);
  if (result.status === 'cancelled') return 'cancelled';
  if (result.status === 'pending') return resolveDeferredOutcome(context);

  // An `alreadyOwned` result carries no purchase, so the store's list has to supply it.
  const ownership =
    result.status === 'completed'
      ? await applyPurchases(context, result.purchases, readClock(context.clock).now)
      : await syncEntitlement(context);
  if (ownership === 'purchased' || ownership === 'pending') return ownership;
  throw new AppError(
    'storeUnreachable',
    `Purchase status is "${result.status}", but ownership of "${PRO_PRODUCT_ID}" is "${ownership}"`,
  );
}
