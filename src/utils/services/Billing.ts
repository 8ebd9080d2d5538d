import type { StorePurchase } from '../domain/purchase/purchase';

export interface StoreProduct {
  /** Formatted by the store, in the currency of the user's account. */
  localizedPrice: string;
}

export type PurchaseResult =
  | { status: 'completed'; purchases: StorePurchase[] }
  | { status: 'pending' | 'cancelled' | 'alreadyOwned' };

/** Every promise rejects with a `storeUnreachable` `AppError` when the store fails or refuses. */
export interface Billing {
  getProduct(productId: string): Promise<StoreProduct>;
  /** Shows the store's payment sheet. */
  buy(productId: string): Promise<PurchaseResult>;
  /** Returns the owned product ids, or `null` when the user cancels the store's sign-in prompt. */
  restore(): Promise<string[] | null>;
  /** Returns the purchases that the store knows on this device. Never shows a prompt. */
  listPurchases(): Promise<StorePurchase[]>;
  /** Confirms delivery. Google Play refunds a purchase that is not finished within three days. */
  finishPurchase(purchaseId: string): Promise<void>;
  /**
   * Calls `listener` when a purchase changes outside `buy`: an approval, a refund or a purchase on
   * another device. Returns the function that unsubscribes.
   */
  subscribeToPurchases(listener: () => void): () => void;
}
