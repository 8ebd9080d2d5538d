import { PRO_PRODUCT_ID } from '../src/constants/products';
import { AppError } from '../src/utils/domain/errors';
import type { StorePurchase } from '../src/utils/domain/purchase/purchase';
import type { Billing, PurchaseResult, StoreProduct } from '../src/utils/services/Billing';

export const BILLING_MODES = ['succeed', 'cancelled', 'slow', 'unreachable', 'pending'] as const;

export type BillingMode = (typeof BILLING_MODES)[number];

const SLOW_RESPONSE_DELAY_MS = 10_000;

/** An in-memory store account that can hold one purchase of the only product. */
export class FakeBilling implements Billing {
  mode: BillingMode = 'succeed';
  purchase: StorePurchase | null = null;
  private readonly listeners = new Set<() => void>();

  async getProduct(): Promise<StoreProduct> {
    await this.simulateNetworkRequest();
    return { localizedPrice: '€9.99' };
  }

  async buy(): Promise<PurchaseResult> {
    await this.simulateNetworkRequest();
    if (this.purchase?.state === 'purchased') return { status: 'alreadyOwned' };
    if (this.mode === 'cancelled') return { status: 'cancelled' };
    if (this.mode === 'pending') {
      this.recordPurchase('pending');
      return { status: 'pending' };
    }
    return { status: 'completed', purchases: [this.recordPurchase('purchased')] };
  }

  async restore(): Promise<string[] | null> {
    await this.simulateNetworkRequest();
    if (this.mode === 'cancelled') return null;
    return this.purchase?.state === 'purchased' ? [this.purchase.productId] : [];
  }

  async listPurchases(): Promise<StorePurchase[]> {
    this.assertReachable();
    return this.purchase ? [this.purchase] : [];
  }

  async finishPurchase(purchaseId: string): Promise<void> {
    this.assertReachable();
    if (this.purchase?.id === purchaseId) {
      this.purchase = { ...this.purchase, isFinished: true };
    }
  }

  subscribeToPurchases(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Changes the account without an event, as happens while the app is not running. */
  recordPurchase(state: StorePurchase['state']): StorePurchase {
    this.purchase = {
      id: 'fake-purchase',
      productId: PRO_PRODUCT_ID,
      state,
      isVerified: true,
      isFinished: false,
    };
    return this.purchase;
  }

  approvePendingPurchase(): void {
    if (this.purchase?.state === 'pending') this.deliverPurchase('purchased');
  }

  /** Google Play removes a declined purchase from its list. */
  declinePendingPurchase(): void {
    if (this.purchase?.state !== 'pending') return;
    this.purchase = null;
    this.notifyListeners();
  }

  revokePurchase(): void {
    this.deliverPurchase('revoked');
  }

  private deliverPurchase(state: StorePurchase['state']): void {
    this.recordPurchase(state);
    this.notifyListeners();
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }

  private assertReachable(): void {
    if (this.mode === 'unreachable') {
      throw new AppError('storeUnreachable', 'FakeBilling.mode is "unreachable"');
    }
  }

  private async simulateNetworkRequest(): Promise<void> {
    if (this.mode === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
    }
    this.assertReachable();
  }
}
