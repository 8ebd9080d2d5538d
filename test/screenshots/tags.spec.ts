import { defineScreenshots, type ScreenDriver } from './screenshotTest';

const LONG_TAG = 'Promised to the club for the spring fair';

async function openTags({ t, pressButton }: ScreenDriver) {
  await pressButton(t('common.more'));
  await pressButton(t('fields.tags'));
}

async function pressListButton({ scrollToButton, pressButton }: ScreenDriver, name: RegExp) {
  await scrollToButton(name);
  await pressButton(name);
}

defineScreenshots('tags of a plant', async (driver) => {
  const { t, openApp, pressButton, saveForm, findByRole, captureScreen } = driver;
  const tagInput = findByRole('textbox', t('fields.tags'));
  await openApp();
  await findByRole('searchbox', t('common.search')).fill('Agave');
  await pressListButton(driver, /^Agave titanota/);
  await captureScreen('tags-plant');
  await openTags(driver);
  await captureScreen('tags-editor');
  await tagInput.fill('win');
  await captureScreen('tags-editor-typing');
  await tagInput.fill(`${LONG_TAG} in May`);
  await captureScreen('tags-editor-error');
  await tagInput.fill(`${LONG_TAG}, Gift, Sharp, Slow, Own roots`);
  await tagInput.press('Enter');
  await captureScreen('tags-editor-long');
  await saveForm();
  await captureScreen('tags-plant-long');
  await pressButton(t('plantForm.editTitle'));
  await pressButton(t('plantForm.moreDetails'));
  await tagInput.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen('tags-form');
});

defineScreenshots('tags of the collection', async (driver) => {
  const { t, openApp, pressButton, saveForm, findByRole, captureScreen } = driver;
  await openApp();
  await openTags(driver);
  await captureScreen('tags');
  await pressListButton(driver, /^For sale,/);
  await captureScreen('tag');
  await pressButton(t('common.more'));
  await captureScreen('tag-menu');
  await pressButton(t('locations.rename'));
  await findByRole('textbox', t('tags.tag')).fill('show');
  await captureScreen('tag-rename');
  await pressButton('Show plant');
  await pressButton(t('common.save'));
  await captureScreen('tag-merge');
  await pressButton(t('locations.merge'));
  await pressListButton(driver, /^Indoors in winter,/);
  await pressButton(t('locations.actionsForAll'));
  await pressButton(t('fields.tags'));
  await findByRole('checkbox', 'Indoors in winter').click();
  await saveForm();
  await captureScreen('tag-empty');
  await pressButton(t('common.back'));
  for (const cardPattern of [/^Quarantine,/, /^Show plant,/]) {
    await pressListButton(driver, cardPattern);
    await pressButton(t('common.more'));
    await pressButton(t('tags.removeEverywhere'));
    await pressButton(t('tags.remove'));
  }
  await captureScreen('tags-empty');
});

defineScreenshots(
  'search in logs, tags and captions',
  async ({ t, openApp, findByRole, captureScreen }) => {
    await openApp();
    await findByRole('searchbox', t('common.search')).fill('mealybugs');
    await captureScreen('search-logs');
    await findByRole('searchbox', t('common.search')).fill('show plant');
    await captureScreen('search-tags');
    await findByRole('searchbox', t('common.search')).fill('full sun');
    await captureScreen('search-captions');
  },
);

defineScreenshots('tags of a large collection', async (driver) => {
  const { t, openApp, pressButton, findByRole, scrollToButton, captureScreen } = driver;
  await openApp('scenario=largeCollection');
  await findByRole('searchbox', t('common.search')).fill('mealybugs');
  await findByRole('heading', t('plants.sections.otherFields')).waitFor();
  await captureScreen('search-logs-large');
  await pressButton(t('common.cancel'));
  await openTags(driver);
  await captureScreen('tags-large');
  await pressListButton(driver, /^For sale,/);
  await pressButton(t('locations.actionsForAll'));
  await pressButton(t('fields.tags'));
  await captureScreen('tags-editor-selection');
  await openApp('scenario=largeCollection');
  await scrollToButton(t('plants.filter'));
  await pressButton(t('plants.filter'));
  await findByRole('radio', t('tags.allTags')).scrollIntoViewIfNeeded();
  await captureScreen('tags-filter');
});
