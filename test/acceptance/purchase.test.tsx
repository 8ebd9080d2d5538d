import { screen } from '@testing-library/react-native';

import type { BillingMode } from '../../dev/FakeBilling';
import { createPlantFixtures } from '../fixtures/recordFixtures';
import { createTestServices } from '../helpers/createTestContext';
import { renderApp, restartApp } from '../helpers/renderApp';
import { openTab, pressButton, returnToForeground } from '../helpers/userActions';

const ADD_LABEL = 'New plant';
const BUY_LABEL = 'Buy for €9.99';
const OFFER_TITLE = 'Room for every plant';
const UNLOCKED_TEXT = 'Unlimited plants unlocked';
const UNREACHABLE_TEXT = 'Store unreachable, try again';
const PENDING_TEXT = 'Purchase awaiting approval';

async function openUpgradeSheet(mode: BillingMode = 'succeed') {
  const app = await renderApp({ plants: createPlantFixtures(10) });
  app.services.billing.mode = mode;
  await pressButton(ADD_LABEL);
  return app;
}

/** Loads the price, then presses Buy with the store in `mode`. */
async function startPurchase(mode: BillingMode) {
  const app = await openUpgradeSheet();
  await screen.findByRole('button', { name: BUY_LABEL });
  app.services.billing.mode = mode;
  await pressButton(BUY_LABEL);
  return app;
}

describe('free limit (check 2)', () => {
  it('opens the Upgrade sheet instead of the form at 10 plants', async () => {
    await openUpgradeSheet();

    expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  it('opens the form at 9 plants', async () => {
    await renderApp({ plants: createPlantFixtures(9) });

    await pressButton(ADD_LABEL);

    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  });

  it('shows the plant count in Settings', async () => {
    await renderApp({ plants: createPlantFixtures(7) });

    await openTab('Settings');

    expect(await screen.findByText('7 / 10')).toBeOnTheScreen();
  });

  it('opens the Upgrade sheet from Settings', async () => {
    await renderApp();
    await openTab('Settings');

    await pressButton('Upgrade');

    expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
  });
});

describe('successful purchase', () => {
  it('opens the form for an eleventh plant', async () => {
    await startPurchase('succeed');
    await pressButton('Done');

    await pressButton(ADD_LABEL);

    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  });

  it('stays unlocked after an offline restart', async () => {
    const app = await startPurchase('succeed');
    await pressButton('Done');
    app.services.billing.mode = 'unreachable';

    await restartApp(app);
    await openTab('Settings');

    expect(await screen.findByText('Unlimited plants')).toBeOnTheScreen();
  });

  it('shows an error when the entitlement cannot be saved', async () => {
    const { executeSql } = await openUpgradeSheet();
    await executeSql('PRAGMA query_only = ON');

    await pressButton(BUY_LABEL);

    expect(await screen.findByText('Your purchase couldn’t be saved')).toBeOnTheScreen();
  });
});

describe('cancelled purchase', () => {
  it('returns to the offer without an error', async () => {
    await startPurchase('cancelled');

    await screen.findByRole('button', { name: BUY_LABEL, disabled: false });

    expect(screen.queryByText(UNREACHABLE_TEXT)).toBeNull();
  });
});

describe('unreachable store', () => {
  it('shows the error when the price cannot load', async () => {
    await openUpgradeSheet('unreachable');

    expect(await screen.findByText(UNREACHABLE_TEXT)).toBeOnTheScreen();
  });

  it('loads the price on retry', async () => {
    const { services } = await openUpgradeSheet('unreachable');
    await screen.findByText(UNREACHABLE_TEXT);
    services.billing.mode = 'succeed';

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
  });

  it('unlocks when a failed purchase is retried', async () => {
    const { services } = await startPurchase('unreachable');
    await screen.findByText(UNREACHABLE_TEXT);
    services.billing.mode = 'succeed';

    await pressButton(BUY_LABEL);

    expect(await screen.findByText(UNLOCKED_TEXT)).toBeOnTheScreen();
  });

  it('shows no error at launch', async () => {
    const services = createTestServices();
    services.billing.mode = 'unreachable';

    await renderApp({}, services);
    await screen.findByText('No plants yet');

    expect(screen.queryByText(UNREACHABLE_TEXT)).toBeNull();
  });
});

describe('slow store', () => {
  /** Presses Buy, and returns the function that makes the store respond in `mode`. */
  async function startDeferredPurchase() {
    const { billing } = (await openUpgradeSheet()).services;
    let resolvePurchase;
    const purchaseResult = new Promise((resolve) => (resolvePurchase = resolve));
    jest.spyOn(billing, 'buy').mockReturnValueOnce(purchaseResult);
    await pressButton(BUY_LABEL);
    return (mode: BillingMode) => {
      billing.mode = mode;
      resolvePurchase(billing.buy());
    };
  }

  it('disables Buy during the purchase', async () => {
    await startDeferredPurchase();

    expect(await screen.findByRole('button', { name: 'Purchasing…' })).toBeDisabled();
  });

  it('offers a button that closes the sheet', async () => {
    await startDeferredPurchase();
    await screen.findByText('Still waiting for the store');

    await pressButton('Close');

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('unlocks when the purchase succeeds after the sheet is closed', async () => {
    const sendResponse = await startDeferredPurchase();
    await pressButton('Close');
    await openTab('Settings');

    sendResponse('succeed');

    expect(await screen.findByText('Unlimited plants')).toBeOnTheScreen();
  });

  it('shows the error when the purchase fails after the sheet is closed', async () => {
    const sendResponse = await startDeferredPurchase();
    await pressButton('Close');

    sendResponse('unreachable');

    expect(await screen.findByText(UNREACHABLE_TEXT)).toBeOnTheScreen();
  });
});

describe('pending purchase', () => {
  it('says that the purchase awaits approval', async () => {
    await startPurchase('pending');

    expect(await screen.findByText(PENDING_TEXT)).toBeOnTheScreen();
  });

  it('shows the pending state in Settings after a restart', async () => {
    const app = await startPurchase('pending');
    await screen.findByText(PENDING_TEXT);

    await restartApp(app);
    await openTab('Settings');

    expect(await screen.findByText(PENDING_TEXT)).toBeOnTheScreen();
  });

  it('unlocks when the approval arrives', async () => {
    const { services } = await startPurchase('pending');
    await screen.findByText(PENDING_TEXT);

    services.billing.approvePendingPurchase();

    expect(await screen.findByText(UNLOCKED_TEXT)).toBeOnTheScreen();
  });
});

describe('declined purchase', () => {
  async function startPendingPurchase() {
    const { services } = await startPurchase('pending');
    await screen.findByText(PENDING_TEXT);
    return services.billing;
  }

  it('replaces the pending notice when the store stops listing the purchase', async () => {
    const billing = await startPendingPurchase();

    billing.declinePendingPurchase();
    await screen.findByText('Purchase not completed');
    await pressButton('Close');
    await openTab('Settings');
    await screen.findByText('10 / 10');

    expect(screen.queryByText(PENDING_TEXT)).toBeNull();
  });

  it('removes the pending notice when a restore finds nothing', async () => {
    const billing = await startPendingPurchase();
    await pressButton('Close');
    await openTab('Settings');
    billing.purchase = null;

    await pressButton('Restore purchase');
    await screen.findByText('No purchase to restore');

    expect(screen.queryByText(PENDING_TEXT)).toBeNull();
  });

  it('shows a request that the App Store does not list only until the sheet closes', async () => {
    const { billing } = (await openUpgradeSheet()).services;
    jest.spyOn(billing, 'buy').mockResolvedValue({ status: 'pending' });
    await pressButton(BUY_LABEL);
    await screen.findByText('Approval requested');

    await pressButton('Close');
    await pressButton(ADD_LABEL);
    await screen.findByRole('button', { name: BUY_LABEL });

    expect(screen.queryByText(/approval/i)).toBeNull();
  });
});

describe('purchase completed outside the app', () => {
  it('unlocks at launch', async () => {
    const services = createTestServices();
    services.billing.recordPurchase('purchased');

    await renderApp({}, services);

    expect(await screen.findByText(UNLOCKED_TEXT)).toBeOnTheScreen();
  });

  it('unlocks on foreground', async () => {
    const { services } = await renderApp();
    await screen.findByText('No plants yet');
    services.billing.recordPurchase('purchased');

    await returnToForeground();

    expect(await screen.findByText(UNLOCKED_TEXT)).toBeOnTheScreen();
  });
});

describe.each([
  ['the Upgrade sheet', () => pressButton(ADD_LABEL)],
  ['Settings', () => openTab('Settings')],
])('restore from %s', (_, navigate) => {
  async function renderRestoreButton() {
    const { services } = await renderApp({ plants: createPlantFixtures(10) });
    await navigate();
    return services;
  }

  it('unlocks an owned product', async () => {
    const { billing } = await renderRestoreButton();
    billing.recordPurchase('purchased');

    await pressButton('Restore purchase');

    expect(await screen.findByText(UNLOCKED_TEXT)).toBeOnTheScreen();
  });

  it('says that there is nothing to restore', async () => {
    await renderRestoreButton();

    await pressButton('Restore purchase');

    expect(await screen.findByText('No purchase to restore')).toBeOnTheScreen();
  });

  it('says that the store is unreachable', async () => {
    const { billing } = await renderRestoreButton();
    billing.mode = 'unreachable';

    await pressButton('Restore purchase');

    expect(await screen.findByText(UNREACHABLE_TEXT)).toBeOnTheScreen();
  });
});

describe('refund', () => {
  async function refundPurchase() {
    const { services } = await renderApp({ plants: createPlantFixtures(12), isUnlocked: true });
    await openTab('Settings');
    services.billing.revokePurchase();
  }

  it('keeps every plant', async () => {
    await refundPurchase();

    expect(await screen.findByText('12 / 10')).toBeOnTheScreen();
  });

  it('blocks adding a plant', async () => {
    await refundPurchase();
    await screen.findByText('12 / 10');
    await openTab('Plants');

    await pressButton(ADD_LABEL);

    expect(await screen.findByText(OFFER_TITLE)).toBeOnTheScreen();
  });
});
