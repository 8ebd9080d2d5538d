import { defineScreenshots } from './screenshotTest';

// A single launch, so that it is cheap enough to run in every language.
defineScreenshots('main screens', async (driver) => {
  const { t, openApp, openTab, pressButton, scrollBy, scrollToButton, captureScreen } = driver;
  await openApp();
  await captureScreen('main-list');

  await pressButton(t('plants.new'));
  await captureScreen('main-form');
  await pressButton(t('common.cancel'));

  await pressButton(t('locations.title'));
  await captureScreen('main-locations');
  await pressButton(t('common.back'));

  await pressButton(t('insights.title'));
  await captureScreen('main-insights');
  await pressButton(t('common.back'));

  await pressButton(t('seeds.title'));
  await scrollToButton(/Lola.*×/);
  await pressButton(/Lola.*×/);
  await captureScreen('main-seed-batch');
  await pressButton(t('common.back'));
  await pressButton(t('common.back'));

  await openTab(t('calendar.title'));
  await captureScreen('main-calendar');
  await openTab(t('settings.title'));
  await captureScreen('main-settings');

  await openTab(t('plants.title'));
  await scrollToButton(/^Echeveria/);
  await pressButton(/^Echeveria/);
  await captureScreen('main-plant');
  await pressButton(t('compare.title'));
  await captureScreen('main-compare');
  await pressButton(t('common.close'));
  await openTab(t('careLog.title'));
  await scrollBy(500);
  await captureScreen('main-care-log');
  await pressButton(t('common.back'));

  await scrollBy(-4000);
  await pressButton(t('common.more'));
  await pressButton(t('photoRound.title'));
  await pressButton(new RegExp(`^${t('plants.sections.all')}`));
  await captureScreen('main-photo-round');
});
