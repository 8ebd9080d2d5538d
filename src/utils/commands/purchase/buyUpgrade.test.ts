import { createPurchaseFixture } from '../../../../test/fixtures/purchaseFixtures';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { selectEntitlement } from '../../database/queries/entitlementQueries';
import { FREE_ENTITLEMENT } from '../../domain/purchase/entitlement';
import { buyUpgrade } from './buyUpgrade';

it('saves the product id and the verification time', async () => {
  const context = await createTestContext();

  await buyUpgrade(context);

  expect(await context.database.runRead(selectEntitlement)).toEqual({
    proUnlocked: true,
    productId: 'unlimited_plants',
    lastVerifiedAt: '2027-07-10T10:00:00.000Z',
  });
});

it('finishes the purchase', async () => {
  const context = await createTestContext();

  await buyUpgrade(context);

  expect(context.billing.purchase?.isFinished).toBe(true);
});

it('returns "purchased" when the product is already owned', async () => {
  const context = await createTestContext();
  context.billing.recordPurchase('purchased');

  expect(await buyUpgrade(context)).toBe('purchased');
});

it('returns "pending" when the payment sheet completes with an unpaid purchase', async () => {
  const context = await createTestContext();
  const purchases = [createPurchaseFixture({ state: 'pending' })];
  jest.spyOn(context.billing, 'buy').mockResolvedValue({ status: 'completed', purchases });

  expect(await buyUpgrade(context)).toBe('pending');
});

it('returns "approvalRequested" for a deferred purchase that the store does not list', async () => {
  const context = await createTestContext();
  jest.spyOn(context.billing, 'buy').mockResolvedValue({ status: 'pending' });

  expect(await buyUpgrade(context)).toBe('approvalRequested');
});

it('rejects an unverified purchase', async () => {
  const context = await createTestContext();
  const purchases = [createPurchaseFixture({ isVerified: false })];
  jest.spyOn(context.billing, 'buy').mockResolvedValue({ status: 'completed', purchases });

  await expect(buyUpgrade(context)).rejects.toMatchObject({ code: 'storeUnreachable' });
});

it.each(['cancelled', 'pending', 'unreachable'] as const)(
  'leaves the entitlement unchanged in the billing mode "%s"',
  async (mode) => {
    const context = await createTestContext();
    context.billing.mode = mode;

    await Promise.allSettled([buyUpgrade(context)]);

    expect(await context.database.runRead(selectEntitlement)).toEqual(FREE_ENTITLEMENT);
  },
);
