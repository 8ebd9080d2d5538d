import { type StoreBillingModule, storeBillingModule } from '../../../modules/store-billing';
import { AppError } from '../domain/errors';
import type { Billing } from '../services/Billing';

async function restoreProductIds(store: StoreBillingModule): Promise<string[] | null> {
  const isRefreshed = await store.refreshPurchases();
  if (!isRefreshed) return null;
  const purchases = await store.listPurchases();
  return purchases
    .filter((purchase) => purchase.isVerified && purchase.state === 'purchased')
    .map((purchase) => purchase.productId);
}

export function createNativeBilling(nativeModule: StoreBillingModule | null): Billing {
  async function callStore<Result>(
    request: (store: StoreBillingModule) => Promise<Result>,
  ): Promise<Result> {
    if (nativeModule === null) {
      throw new AppError('storeUnreachable', 'Native module "StoreBilling" is not linked');
    }
    try {
      return await request(nativeModule);
    } catch (error) {
      throw new AppError('storeUnreachable', `Store request failed: ${error}`, { cause: error });
    }
  }

  return {
    getProduct: (productId) => callStore((store) => store.getProduct(productId)),
    buy: (productId) => callStore((store) => store.purchaseProduct(productId)),
    restore: () => callStore(restoreProductIds),
    listPurchases: () => callStore((store) => store.listPurchases()),
    finishPurchase: (purchaseId) => callStore((store) => store.finishPurchase(purchaseId)),
    subscribeToPurchases(listener) {
      const subscription = nativeModule?.addListener('onPurchasesChanged', listener);
      return () => subscription?.remove();
    },
  };
}

export const nativeBilling = createNativeBilling(storeBillingModule);
