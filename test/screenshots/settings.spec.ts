import { defineScreenshots } from './screenshotTest';

defineScreenshots(
  'settings',
  async ({ t, openApp, openTab, pressButton, findByRole, scrollBy, captureScreen }) => {
    const pressRow = (label) => pressButton(new RegExp(`^${label}`));
    await openApp();
    await openTab(t('settings.title'));
    await captureScreen('settings');
    await pressRow(t('settings.reminderTime'));
    await captureScreen('settings-time');
    await pressButton(t('common.done'));
    await pressRow(t('seasons.title'));
    await findByRole('radio', t('seasons.modes.custom')).click();
    await captureScreen('settings-seasons');
    await pressButton(t('common.save'));
    await pressRow(t('settings.language'));
    await captureScreen('settings-language');
    await pressButton(t('common.back'));
    await pressRow(t('fields.currency'));
    await captureScreen('settings-currency');
    await pressButton(t('common.cancel'));
    await pressRow(t('settings.appearance'));
    await captureScreen('settings-appearance');
    await pressButton(t('common.close'));
    await findByRole('dialog', t('settings.appearance')).waitFor({ state: 'detached' });
    await scrollBy(2000);
    await captureScreen('settings-general');
    await pressRow(t('about.title'));
    await captureScreen('settings-about');
    await openApp('scenario=demo&notifications=denied');
    await openTab(t('settings.title'));
    await findByRole('button', t('common.openSystemSettings')).scrollIntoViewIfNeeded();
    await captureScreen('settings-notifications-denied');
  },
);
