import { createTestContext } from '../../../../test/helpers/createTestContext';
import { buyUpgrade } from './buyUpgrade';
import { restoreUpgrade } from './restoreUpgrade';

/** Runs `command` for one minute of fake time, and returns its outcome or its error code. */
async function runForOneMinute(command, context) {
  jest.useFakeTimers();
  let outcome = 'unsettled';
  command(context).then(
    (result) => (outcome = result),
    (error) => (outcome = error.code),
  );
  await jest.advanceTimersByTimeAsync(60_000);
  jest.useRealTimers();
  return outcome;
}

async function createUnresponsiveContext(methodName) {
  const context = await createTestContext();
  jest.spyOn(context.billing, methodName).mockReturnValue(new Promise(() => {}));
  return context;
}

it.each(['restore', 'getProduct', 'listPurchases'])(
  'rejects a restore whose %s request never settles',
  async (methodName) => {
    const context = await createUnresponsiveContext(methodName);

    expect(await runForOneMinute(restoreUpgrade, context)).toBe('storeUnreachable');
  },
);

it('completes a restore from a store that takes 10 s per request', async () => {
  const context = await createTestContext();
  context.billing.mode = 'slow';

  expect(await runForOneMinute(restoreUpgrade, context)).toBe('notFound');
});

it('completes a purchase whose finishPurchase request never settles', async () => {
  const context = await createUnresponsiveContext('finishPurchase');

  expect(await runForOneMinute(buyUpgrade, context)).toBe('purchased');
});

it('keeps waiting while the payment sheet is open', async () => {
  const context = await createUnresponsiveContext('buy');

  expect(await runForOneMinute(buyUpgrade, context)).toBe('unsettled');
});
