import { defineScreenshots } from './screenshotTest';

const price = '€9.99';

defineScreenshots('purchase', async ({ page, t, openApp, openTab, pressButton, captureScreen }) => {
  await openApp('scenario=demo&billing=succeed');
  await openTab(t('settings.title'));
  await pressButton(t('purchase.plan.upgrade'));
  await captureScreen('purchase-offer');
  await pressButton(t('purchase.buy', { price }));
  await page.getByText(t('purchase.unlocked.title')).waitFor();
  await captureScreen('purchase-unlocked');
  await pressButton(t('common.done'));
  await captureScreen('purchase-plan-unlimited');
});

defineScreenshots(
  'incomplete purchase',
  async ({ page, t, openApp, openTab, pressButton, captureScreen }) => {
    await openApp('scenario=atPlantLimit&billing=unreachable');
    await pressButton(t('plants.new'));
    await captureScreen('purchase-unreachable');
    await openApp('scenario=atPlantLimit&billing=pending');
    await pressButton(t('plants.new'));
    await pressButton(t('purchase.restore'));
    await captureScreen('purchase-nothing-to-restore');
    await pressButton(t('purchase.buy', { price }));
    await captureScreen('purchase-pending');
    // Presses the backdrop.
    await page.mouse.click(8, 8);
    await openTab(t('settings.title'));
    await captureScreen('purchase-plan-pending');
  },
);

defineScreenshots('declined purchase', async ({ page, t, openApp, pressButton, captureScreen }) => {
  await openApp('scenario=atPlantLimit&billing=pending');
  await pressButton(t('plants.new'));
  await pressButton(t('purchase.buy', { price }));
  // The dev panel appears only in a wide window.
  const phoneSize = page.viewportSize();
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.getByText('Decline pending payment').click();
  await page.setViewportSize(phoneSize);
  await captureScreen('purchase-declined');
});

defineScreenshots('slow purchase', async ({ page, t, openApp, pressButton, captureScreen }) => {
  await openApp('scenario=atPlantLimit&billing=slow');
  await pressButton(t('plants.new'));
  await captureScreen('purchase-loading-price');
  await pressButton(t('purchase.buy', { price }));
  await captureScreen('purchase-buying');
  await page.getByText(t('purchase.notices.slow.title')).waitFor();
  await captureScreen('purchase-slow');
  await pressButton(t('common.close'));
  await page.getByText(t('purchase.unlocked.title')).waitFor();
  await captureScreen('purchase-late-success');
});
