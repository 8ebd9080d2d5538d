import { defineScreenshots } from './screenshotTest';

defineScreenshots(
  'error log',
  async ({ page, t, openApp, openTab, pressButton, scrollBy, captureScreen }) => {
    async function captureAboutScreen(name: string) {
      await pressButton(new RegExp(`^${t('about.title')}`));
      await scrollBy(4000);
      await captureScreen(name);
      await pressButton(t('common.back'));
    }

    await openApp('scenario=demo&billing=unreachable');
    await openTab(t('settings.title'));
    await captureAboutScreen('error-log-empty');
    await pressButton(t('purchase.restore'));
    const toast = page.getByText(t('errors.storeUnreachable'));
    await toast.waitFor();
    await toast.waitFor({ state: 'hidden' });
    await captureAboutScreen('error-log');
  },
);
