import { create } from 'zustand';

export type StoreRequest = 'buy' | 'restore';

export type PurchaseFailure = 'notFound' | 'unreachable' | 'notSaved';

interface PurchaseState {
  activeRequest: StoreRequest | null;
  /** Why the latest request from the open Upgrade sheet did not unlock. */
  failure: PurchaseFailure | null;
  /** Not persisted, because the App Store never reports that an approval was declined. */
  isAwaitingApproval: boolean;
}

/** Global, because a request continues after the Upgrade sheet closes. */
export const usePurchaseStore = create<PurchaseState>(() => ({
  activeRequest: null,
  failure: null,
  isAwaitingApproval: false,
}));
