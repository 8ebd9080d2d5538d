import { injectQueryFault } from '../helpers/injectQueryFault';
import { captureQueryStates } from './captureQueryStates';
import { defineScreenshots, type ScreenDriver } from './screenshotTest';

async function openTripScreen({ t, pressButton }: ScreenDriver) {
  await pressButton(t('common.more'));
  await pressButton(t('trip.title'));
}

/** The preview opens a printed document in a new tab. */
async function printSheet({ page, t, pressButton }: ScreenDriver) {
  const [sheetPage] = await Promise.all([page.waitForEvent('popup'), pressButton(t('trip.print'))]);
  await sheetPage.close();
}

defineScreenshots('going away', async (driver) => {
  const { page, t, openApp, pressButton, scrollBy, captureScreen } = driver;
  await page.clock.setSystemTime('2027-11-20T12:00');
  await openApp();
  await openTripScreen(driver);
  await captureScreen('trip-no-dates');
  await pressButton(t('common.days', { count: 21 }));
  await captureScreen('trip-plan');
  await scrollBy(3000);
  await captureScreen('trip-dry-plants');
  await printSheet(driver);
  await pressButton(t('trip.delete'));
  await captureScreen('trip-delete');
  await pressButton(t('common.cancel'));
  await pressButton(t('common.back'));
  await captureScreen('trip-departure-prompt');

  await page.clock.setSystemTime('2027-12-06T12:00');
  await openApp();
  await openTripScreen(driver);
  await captureScreen('trip-early-return');

  await page.clock.setSystemTime('2027-12-11T12:00');
  await openApp();
  await captureScreen('trip-return-prompt');
  await pressButton(t('trip.review'));
  await captureScreen('trip-return');
});

defineScreenshots('going away with 1,000 plants', async (driver) => {
  const { t, openApp, pressButton, scrollBy, captureScreen } = driver;
  await openApp('scenario=largeCollection');
  await openTripScreen(driver);
  await pressButton(t('common.days', { count: 7 }));
  await captureScreen('trip-large');
  await scrollBy(500);
  await captureScreen('trip-large-dry-plants');
});

defineScreenshots('unreadable sitter sheet', async (driver) => {
  await driver.page.addInitScript(injectQueryFault, {
    state: 'query-error',
    firstParameter: 'sitterSheet',
  });
  await driver.openApp();
  await openTripScreen(driver);
  await captureQueryStates(driver, 'trip');
});
