import { create } from 'zustand';

export type StoreRequest = 'buy' | 'restore';

export type PurchaseFailure = 'notFound' | 'notCompleted' | 'unreachable' | 'notSaved';

export type RequestOutcome = PurchaseFailure | 'approvalRequested';

interface PurchaseState {
  activeRequest: StoreRequest | null;
  /** Why the latest request from the open Upgrade sheet did not unlock. */
  requestOutcome: RequestOutcome | null;
  /** Whether the store's latest purchase list held a pending purchase. */
  isAwaitingApproval: boolean;
}

/** Global, because a request continues after the Upgrade sheet closes. */
export const usePurchaseStore = create<PurchaseState>(() => ({
  activeRequest: null,
  requestOutcome: null,
  isAwaitingApproval: false,
}));
