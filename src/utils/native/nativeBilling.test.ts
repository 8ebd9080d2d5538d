import type { StoreBillingModule } from '../../../modules/store-billing';
import { createPurchaseFixture } from '../../../test/fixtures/purchaseFixtures';
import { createNativeBilling, nativeBilling } from './nativeBilling';

function createBilling(nativeModule: Partial<StoreBillingModule>) {
  return createNativeBilling(nativeModule as StoreBillingModule);
}

describe('without the native module', () => {
  it.each(['getProduct', 'buy', 'restore', 'listPurchases', 'finishPurchase'] as const)(
    '%s rejects with storeUnreachable',
    async (methodName) => {
      await expect(nativeBilling[methodName]('id')).rejects.toMatchObject({
        code: 'storeUnreachable',
      });
    },
  );

  it('subscribes and unsubscribes without an error', () => {
    const unsubscribe = nativeBilling.subscribeToPurchases(jest.fn());

    expect(unsubscribe).not.toThrow();
  });
});

it('maps a native error to storeUnreachable and keeps it as the cause', async () => {
  const cause = new Error('launchBillingFlow failed with response code 3');
  const billing = createBilling({ purchaseProduct: () => Promise.reject(cause) });

  await expect(billing.buy('id')).rejects.toMatchObject({ code: 'storeUnreachable', cause });
});

it('restores only verified purchases in the purchased state', async () => {
  const billing = createBilling({
    refreshPurchases: async () => true,
    listPurchases: async () => [
      createPurchaseFixture({ productId: 'owned' }),
      createPurchaseFixture({ productId: 'unverified', isVerified: false }),
      createPurchaseFixture({ productId: 'pending', state: 'pending' }),
      createPurchaseFixture({ productId: 'revoked', state: 'revoked' }),
    ],
  });

  expect(await billing.restore()).toEqual(['owned']);
});

it('returns null from restore when the sign-in prompt is cancelled', async () => {
  const billing = createBilling({ refreshPurchases: async () => false });

  expect(await billing.restore()).toBeNull();
});

it('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  const billing = createBilling({ addListener: () => ({ remove }) });
  const unsubscribe = billing.subscribeToPurchases(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
