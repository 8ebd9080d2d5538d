import { PRO_PRODUCT_ID } from '../src/constants/products';
import type { StorePurchase } from '../src/utils/domain/purchase';

export function createPurchaseFixture(overrides: Partial<StorePurchase> = {}): StorePurchase {
  return {
    id: 'purchase-1',
    productId: PRO_PRODUCT_ID,
    state: 'purchased',
    isVerified: true,
    isFinished: false,
    ...overrides,
  };
}
