import { expect } from '@playwright/test';
import { readArchiveFixture } from '../fixtures/zipFixtures';
import { chooseArchive } from '../helpers/browserArchiveActions';
import { test } from '../helpers/browserTest';
import { injectQueryFault, QUERY_STATES } from '../helpers/injectQueryFault';
import { captureQueryStates } from './captureQueryStates';
import { defineScreenshots } from './screenshotTest';

const PLANT_LIST_SQL = 'from "plants" order by rowid';
const CSV_FILE = { name: 'Plants.csv', mimeType: 'text/csv', buffer: Buffer.from('Name\nAloe') };

function openPlant({ pressButton }) {
  return pressButton(/^Mammillaria hahniana ·/);
}

const SCREEN_OPENERS = {
  plant: openPlant,
  async 'care-log'(driver) {
    await openPlant(driver);
    await driver.openTab(driver.t('careLog.title'));
  },
  async details(driver) {
    await openPlant(driver);
    await driver.openTab(driver.t('plantDetail.details'));
  },
  async 'photo-round'({ t, pressButton }) {
    await pressButton(t('common.more'));
    await pressButton(t('photoRound.title'));
  },
  search: ({ page }) => page.getByRole('searchbox').fill('mealybugs'),
  calendar: ({ t, openTab }) => openTab(t('calendar.title')),
  insights: ({ t, pressButton }) => pressButton(t('insights.title')),
  async export({ t, openTab, pressButton }) {
    await openTab(t('settings.title'));
    await pressButton(new RegExp(`^${t('archive.settings.export')}`));
  },
  async import({ page, t, openTab }) {
    await openTab(t('settings.title'));
    const archive = readArchiveFixture('format-1.zip');
    await chooseArchive(page, t('archive.settings.importArchive'), archive);
  },
  async spreadsheet({ page, t, openTab, pressButton }) {
    await openTab(t('settings.title'));
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(new RegExp(`^${t('archive.settings.importSpreadsheet')}`));
    await (await fileChooser).setFiles(CSV_FILE);
    await pressButton(t('common.preview'));
  },
};

/** A fault in every statement would also reach the commands that run at launch. */
const SQL_FRAGMENTS = {
  plant: 'from "photos"',
  'care-log': 'where "care_logs"."plant_id" = ? order by',
  details: 'from "seed_batches" where',
  'photo-round': 'from "photos" group by',
  search: 'care_logs',
  calendar: 'care_logs',
  insights: 'care_logs',
  export: 'care_logs',
  import: 'original_plant_id',
  spreadsheet: 'from "plants"',
};

for (const state of QUERY_STATES) {
  defineScreenshots(`screens in the ${state} state`, async (driver) => {
    const { page, t, openApp, findByRole, captureScreen } = driver;
    const stateIndicator =
      state === 'loading'
        ? page.getByRole('progressbar').first()
        : findByRole('button', t('common.retry'));
    for (const [screen, openScreen] of Object.entries(SCREEN_OPENERS)) {
      await openApp();
      await findByRole('button', /^Mammillaria hahniana ·/).waitFor();
      await page.evaluate(injectQueryFault, { state, sqlFragment: SQL_FRAGMENTS[screen] });
      await openScreen(driver);
      // An import shows another spinner first, while it reads the file.
      await expect(() => stateIndicator.scrollIntoViewIfNeeded()).toPass({ timeout: 60_000 });
      await captureScreen(`${state}-${screen}`);
    }
    await page.addInitScript(injectQueryFault, { state, sqlFragment: PLANT_LIST_SQL });
    await page.goto('/');
    await stateIndicator.waitFor();
    await captureScreen(`${state}-list`);
  });
}

defineScreenshots('unreadable plants', async (driver) => {
  const { page, openApp, findByRole } = driver;
  await openApp();
  await findByRole('button', /^Mammillaria hahniana ·/).waitFor();
  await page.evaluate(injectQueryFault, { state: 'query-error', sqlFragment: 'from "plants"' });
  await openPlant(driver);
  await captureQueryStates(driver, 'plant-record');

  await page.addInitScript(injectQueryFault, { state: 'query-error', sqlFragment: PLANT_LIST_SQL });
  await openApp('scenario=demo', '/plant/demo-1');
  await captureQueryStates(driver, 'plant-link');
});

defineScreenshots('a deleted plant', async (driver) => {
  const { page, t, openApp, pressButton, findByRole, captureScreen } = driver;
  await openApp();
  await openPlant(driver);
  await pressButton(t('common.more'));
  await pressButton(t('plantDeletion.action'));
  await captureScreen('delete-confirmation');
  await pressButton(t('common.delete'));
  await findByRole('button', t('plants.new')).waitFor();
  await page.goForward();
  await findByRole('heading', t('plantDetail.deletedTitle')).waitFor();
  await captureScreen('deleted-plant');
});

/** Runs in the page. Only the calendar formats narrow weekdays, so no timer meets the fault. */
function injectCalendarFault() {
  Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
    construct(DateTimeFormat, [locale, options]) {
      if (options?.weekday === 'narrow') throw new Error('Injected fault for weekday "narrow"');
      return new DateTimeFormat(locale, options);
    },
  });
}

test.describe(() => {
  test.use({ isCrashExpected: true });
  defineScreenshots('a crash', async ({ page, t, openApp, openTab, findByRole, captureScreen }) => {
    await openApp();
    await page.evaluate(injectCalendarFault);
    await openTab(t('calendar.title'));
    await findByRole('heading', t('failure.crashTitle')).waitFor();
    await captureScreen('crash');
  });
});
