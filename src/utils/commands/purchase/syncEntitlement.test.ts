import fc from 'fast-check';

import { createPurchaseFixture } from '../../../../test/fixtures/purchaseFixtures';
import { seedCollection } from '../../../../test/fixtures/recordFixtures';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { PRO_PRODUCT_ID } from '../../../constants/products';
import { selectEntitlement } from '../../database/queries/entitlementQueries';
import { entitlements } from '../../database/schema';
import type { StorePurchase } from '../../domain/purchase/purchase';
import type { CommandContext } from '../CommandContext';
import { applyPurchases, syncEntitlement } from './syncEntitlement';

async function createStoreContext(purchases: StorePurchase[], { isUnlocked = false } = {}) {
  const context = await createTestContext();
  await seedCollection(context.database, { isUnlocked });
  jest.spyOn(context.billing, 'listPurchases').mockResolvedValue(purchases);
  jest.spyOn(context.billing, 'finishPurchase');
  return context;
}

async function readProUnlocked({ database }: CommandContext) {
  return (await database.runRead(selectEntitlement)).proUnlocked;
}

const IGNORED_PURCHASES: [string, Partial<StorePurchase>][] = [
  ['a pending purchase', { state: 'pending' }],
  ['an unverified purchase', { isVerified: false }],
  ['a purchase of another product', { productId: 'other_product' }],
];

describe('unlocking', () => {
  it.each(IGNORED_PURCHASES)('does not unlock for %s', async (_, overrides) => {
    const context = await createStoreContext([createPurchaseFixture(overrides)]);

    await syncEntitlement(context);

    expect(await readProUnlocked(context)).toBe(false);
  });

  it('unlocks for a valid purchase, regardless of the other listed purchases', async () => {
    const context = await createTestContext();
    const otherPurchases = fc.array(
      fc
        .record({
          state: fc.constantFrom('purchased', 'pending', 'revoked'),
          productId: fc.constantFrom(PRO_PRODUCT_ID, 'other_product'),
          isVerified: fc.boolean(),
        })
        .map(createPurchaseFixture),
    );

    await fc.assert(
      fc.asyncProperty(otherPurchases, otherPurchases, async (prefix, suffix) => {
        await context.database.runTransaction(async (session) => session.delete(entitlements));
        const purchases = [...prefix, createPurchaseFixture(), ...suffix];

        await applyPurchases(context, purchases, '2027-07-10T10:00:00.000Z');

        expect(await readProUnlocked(context)).toBe(true);
      }),
    );
  });
});

describe('revocation', () => {
  it('locks when the only purchase is revoked', async () => {
    const purchases = [createPurchaseFixture({ state: 'revoked' })];
    const context = await createStoreContext(purchases, { isUnlocked: true });

    await syncEntitlement(context);

    expect(await readProUnlocked(context)).toBe(false);
  });

  it('ignores an unverified revocation', async () => {
    const purchases = [createPurchaseFixture({ state: 'revoked', isVerified: false })];
    const context = await createStoreContext(purchases, { isUnlocked: true });

    await syncEntitlement(context);

    expect(await readProUnlocked(context)).toBe(true);
  });

  it('ignores a revocation that was listed before the latest purchase', async () => {
    const context = await createTestContext();
    await applyPurchases(context, [createPurchaseFixture()], '2027-07-10T10:00:01.000Z');
    const stalePurchases = [createPurchaseFixture({ state: 'revoked' })];

    await applyPurchases(context, stalePurchases, '2027-07-10T10:00:00.000Z');

    expect(await readProUnlocked(context)).toBe(true);
  });

  it('stays unlocked when the store lists nothing', async () => {
    const context = await createStoreContext([], { isUnlocked: true });

    await syncEntitlement(context);

    expect(await readProUnlocked(context)).toBe(true);
  });

  it('stays unlocked when the store is unreachable', async () => {
    const context = await createTestContext();
    await seedCollection(context.database, { isUnlocked: true });
    context.billing.mode = 'unreachable';

    await expect(syncEntitlement(context)).rejects.toMatchObject({ code: 'storeUnreachable' });

    expect(await readProUnlocked(context)).toBe(true);
  });
});

describe('finishing', () => {
  it.each([...IGNORED_PURCHASES, ['a finished purchase', { isFinished: true }]])(
    'does not finish %s',
    async (_, overrides) => {
      const context = await createStoreContext([
        createPurchaseFixture({ id: 'ignored', ...overrides }),
        createPurchaseFixture({ id: 'valid' }),
      ]);

      await syncEntitlement(context);

      expect(jest.mocked(context.billing.finishPurchase).mock.calls).toEqual([['valid']]);
    },
  );

  it('does not finish a purchase whose entitlement cannot be saved', async () => {
    const context = await createStoreContext([createPurchaseFixture()]);
    jest.spyOn(context.database, 'runTransaction').mockRejectedValue(new Error('SQLITE_IOERR'));

    await expect(syncEntitlement(context)).rejects.toThrow('SQLITE_IOERR');

    expect(context.billing.finishPurchase).not.toHaveBeenCalled();
  });

  it('retries a failed finish at the next synchronization', async () => {
    const context = await createTestContext();
    context.billing.recordPurchase('purchased');
    jest.spyOn(context.billing, 'finishPurchase').mockRejectedValueOnce(new Error('NETWORK_ERROR'));
    await syncEntitlement(context);

    await syncEntitlement(context);

    expect(context.billing.purchase?.isFinished).toBe(true);
  });
});
