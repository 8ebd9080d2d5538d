import { createTestContext } from '../../../../test/helpers/createTestContext';
import { selectEntitlement } from '../../database/queries/entitlementQueries';
import { AppError } from '../../domain/errors';
import { restoreUpgrade } from './restoreUpgrade';

it('saves the entitlement of an owned product', async () => {
  const context = await createTestContext();
  context.billing.recordPurchase('purchased');

  await restoreUpgrade(context);

  expect(await context.database.runRead(selectEntitlement)).toEqual({
    proUnlocked: true,
    productId: 'unlimited_plants',
    lastVerifiedAt: '2027-07-10T10:00:00.000Z',
  });
});

it.each([
  ['pending', 'pending'],
  ['notFound', 'revoked'],
] as const)('returns "%s" for a %s purchase', async (expectedOutcome, state) => {
  const context = await createTestContext();
  context.billing.recordPurchase(state);

  expect(await restoreUpgrade(context)).toBe(expectedOutcome);
});

it('returns "cancelled" when the user cancels the sign-in prompt', async () => {
  const context = await createTestContext();
  context.billing.mode = 'cancelled';

  expect(await restoreUpgrade(context)).toBe('cancelled');
});

it.each([[[]], [null]])('rejects when an offline store returns %p', async (ownedProductIds) => {
  const context = await createTestContext();
  jest.spyOn(context.billing, 'restore').mockResolvedValue(ownedProductIds);
  const networkError = new AppError('storeUnreachable', 'NETWORK_ERROR');
  jest.spyOn(context.billing, 'getProduct').mockRejectedValue(networkError);

  await expect(restoreUpgrade(context)).rejects.toBe(networkError);
});
