import { PRO_PRODUCT_ID } from '../../../constants/products';
import { AppError } from '../../domain/errors';
import { readClock } from '../../services/Clock';
import type { CommandContext } from '../CommandContext';
import { applyPurchases, syncEntitlement } from './syncEntitlement';

export type BuyOutcome = 'purchased' | 'pending' | 'cancelled';

export async function buyUpgrade(context: CommandContext): Promise<BuyOutcome> {
  const result = await context.billing.buy(PRO_PRODUCT_ID);
  if (result.status === 'cancelled' || result.status === 'pending') return result.status;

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
