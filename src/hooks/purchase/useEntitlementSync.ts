import { useEffect } from 'react';
import type { CommandContext } from '../../utils/commands/CommandContext';
import { syncEntitlement } from '../../utils/commands/purchase/syncEntitlement';
import { selectEntitlement } from '../../utils/database/entitlementQueries';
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

async function runSync(context: CommandContext): Promise<SyncResult> {
  const { proUnlocked: wasUnlocked } = await context.database.runRead(selectEntitlement);
  return { wasUnlocked, ownership: await syncEntitlement(context) };
}

/** Synchronizes the entitlement with the store at launch, on foreground and on a store event. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const { reportUnlocked } = usePurchaseFeedback();
  const { mutate: startSync } = useCommand<void, SyncResult>(runSync, {
    writes: 'entitlement',
    onSuccess: ({ wasUnlocked, ownership }) => {
      if (ownership === 'pending') usePurchaseStore.setState({ isAwaitingApproval: true });
      if (ownership === 'purchased' && !wasUnlocked) reportUnlocked();
    },
    // The user did not request this, and being offline is normal. The next foreground retries.
    onError: () => undefined,
  });

  useEffect(() => {
    const unsubscribe = billing.subscribeToPurchases(() => startSync());
    startSync();
    return unsubscribe;
  }, [billing, startSync]);

  useForegroundEffect(startSync);
}
