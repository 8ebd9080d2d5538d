import { test } from '../helpers/browserTest';
import { defineScreenshots } from './screenshotTest';

// The preview's database runs in a worker, which receives each statement as a message.
const QUERY_FAULTS = {
  loading: () => {
    Worker.prototype.postMessage = () => undefined;
  },
  'query-error': () => {
    Worker.prototype.postMessage = () => {
      throw new Error('The database worker is unavailable');
    };
  },
};

const SCREEN_OPENERS = {
  plant: ({ pressButton }) => pressButton(/^Mammillaria hahniana ·/),
  search: ({ page }) => page.getByRole('searchbox').fill('mealybugs'),
  calendar: ({ t, openTab }) => openTab(t('calendar.title')),
  insights: ({ t, pressButton }) => pressButton(t('insights.title')),
  async export({ t, openTab, pressButton }) {
    await openTab(t('settings.title'));
    await pressButton(new RegExp(`^${t('archive.settings.export')}`));
  },
};

for (const [state, injectFault] of Object.entries(QUERY_FAULTS)) {
  defineScreenshots(`screens in the ${state} state`, async (driver) => {
    for (const [screen, openScreen] of Object.entries(SCREEN_OPENERS)) {
      await driver.openApp();
      await driver.findByRole('button', /^Mammillaria hahniana ·/).waitFor();
      await driver.page.evaluate(injectFault);
      await openScreen(driver);
      await driver.captureScreen(`${state}-${screen}`);
    }
  });
}

defineScreenshots('a deleted plant', async (driver) => {
  const { page, t, openApp, pressButton, findByRole, captureScreen } = driver;
  await openApp();
  await SCREEN_OPENERS.plant(driver);
  await pressButton(t('common.more'));
  await pressButton(t('plantDeletion.action'));
  await pressButton(t('common.delete'));
  await findByRole('button', t('plants.new')).waitFor();
  await page.goForward();
  await findByRole('heading', t('plantDetail.deletedTitle')).waitFor();
  await captureScreen('deleted-plant');
});

test.describe(() => {
  test.use({ isCrashExpected: true });
  defineScreenshots('a crash', async ({ page, t, openApp, openTab, findByRole, captureScreen }) => {
    await openApp();
    await page.evaluate(() => delete Intl.DateTimeFormat.prototype.format);
    await openTab(t('calendar.title'));
    await findByRole('heading', t('failure.crashTitle')).waitFor();
    await captureScreen('crash');
  });
});
