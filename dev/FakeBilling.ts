import type { Billing } from '../src/utils/services/Billing';

export const BILLING_MODES = ['succeed', 'cancelled', 'slow', 'unreachable', 'pending'] as const;

export type BillingMode = (typeof BILLING_MODES)[number];

export class FakeBilling implements Billing {
  mode: BillingMode = 'succeed';

  async restore(): Promise<string[]> {
    return [];
  }

  approvePendingPurchase(): void {}

  revokePurchase(): void {}
}
