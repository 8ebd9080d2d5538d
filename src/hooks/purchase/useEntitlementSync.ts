import { useEffect } from 'react';
import type { CommandContext } from '../../utils/commands/CommandContext';
import { syncEntitlement } from '../../utils/commands/purchase/syncEntitlement';
import { selectEntitlement } from '../../utils/database/queries/entitlementQueries';
import { hasErrorCode } from '../../utils/domain/errors';
import type { ProductOwnership } from '../../utils/domain/purchase/purchase';
import { usePurchaseStore } from '../stores/usePurchaseStore';
import { useCommand } from '../useCommand';
import { useForegroundEffect } from '../useForegroundEffect';
import { useServices } from '../useServices';
import { usePurchaseFeedback } from './usePurchaseFeedback';

interface SyncResult {
  wasUnlocked: boolean;
  ownership: ProductOwnership;
}

/** Resolves to `null` when the store is unreachable, which is routine for an offline app. */
async function runSync(context: CommandContext): Promise<SyncResult | null> {
  const { proUnlocked: wasUnlocked } = await context.database.runRead(selectEntitlement);
  try {
    return { wasUnlocked, ownership: await syncEntitlement(context) };
  } catch (error) {
    if (hasErrorCode(error, 'storeUnreachable')) return null;
    throw error;
  }
}

/** Synchronizes the entitlement with the store at launch, on foreground and on a store event. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const { reportUnlocked, reportFailure } = usePurchaseFeedback();

  function reportChanges({ wasUnlocked, ownership }: SyncResult): void {
    const wasAwaitingApproval = usePurchaseStore.getState().isAwaitingApproval;
    usePurchaseStore.setState({ isAwaitingApproval: ownership === 'pending' });
    if (wasUnlocked || ownership === 'pending') return;
    if (ownership === 'purchased') {
      reportUnlocked();
    } else if (wasAwaitingApproval) {
      reportFailure('notCompleted');
    }
  }

  const { mutate: startSync } = useCommand<void, SyncResult | null>(runSync, {
    writes: 'entitlement',
    onSuccess: (result) => {
      if (result) reportChanges(result);
    },
    // The user did not request this, so a failure shows no toast. The next foreground retries.
    onError: () => undefined,
  });

  useEffect(() => {
    const unsubscribe = billing.subscribeToPurchases(() => startSync());
    startSync();
    return unsubscribe;
  }, [billing, startSync]);

  useForegroundEffect(startSync);
}
