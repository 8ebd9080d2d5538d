import { defineScreenshots, type ScreenDriver } from './screenshotTest';

const LONG_TAG = 'Promised to the club for the spring fair';

async function openTags({ t, pressButton }: ScreenDriver) {
  await pressButton(t('common.more'));
  await pressButton(t('fields.tags'));
}

defineScreenshots('tags of a plant', async (driver) => {
  const { t, openApp, pressButton, findByRole, captureScreen } = driver;
  const tagInput = findByRole('textbox', t('fields.tags'));
  await openApp();
  await findByRole('searchbox', t('common.search')).fill('Agave');
  await pressButton(/^Agave titanota/);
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
  await pressButton(t('common.save'));
  await captureScreen('tags-plant-long');
  await pressButton(t('plantForm.editTitle'));
  await pressButton(t('plantForm.moreDetails'));
  await findByRole('textbox', t('fields.locality')).scrollIntoViewIfNeeded();
  await captureScreen('tags-form');
});

defineScreenshots('tags of the collection', async (driver) => {
  const { t, openApp, pressButton, findByRole, captureScreen } = driver;
  await openApp();
  await openTags(driver);
  await captureScreen('tags');
  await pressButton(/^For sale,/);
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
  await pressButton(/^Indoors in winter,/);
  await pressButton(t('locations.actionsForAll'));
  await pressButton(t('fields.tags'));
  await findByRole('checkbox', 'Indoors in winter').click();
  await pressButton(t('common.save'));
  await captureScreen('tag-empty');
  await pressButton(t('common.back'));
  for (const cardPattern of [/^Quarantine,/, /^Show plant,/]) {
    await pressButton(cardPattern);
    await pressButton(t('common.more'));
    await pressButton(t('tags.removeEverywhere'));
    await pressButton(t('tags.remove'));
  }
  await captureScreen('tags-empty');
});

defineScreenshots('search in logs and tags', async ({ t, openApp, findByRole, captureScreen }) => {
  await openApp();
  await findByRole('searchbox', t('common.search')).fill('mealybugs');
  await captureScreen('search-logs');
  await findByRole('searchbox', t('common.search')).fill('show plant');
  await captureScreen('search-tags');
});

defineScreenshots('tags of a large collection', async (driver) => {
  const { t, openApp, pressButton, findByRole, scrollBy, captureScreen } = driver;
  await openApp('scenario=largeCollection');
  await findByRole('searchbox', t('common.search')).fill('mealybugs');
  await findByRole('heading', t('plants.sections.otherFields')).waitFor();
  await captureScreen('search-logs-large');
  await pressButton(t('common.cancel'));
  await openTags(driver);
  await captureScreen('tags-large');
  await pressButton(/^For sale,/);
  await pressButton(t('locations.actionsForAll'));
  await pressButton(t('fields.tags'));
  await captureScreen('tags-editor-selection');
  await openApp('scenario=largeCollection');
  const filterButton = findByRole('button', t('plants.filter'));
  while (!(await filterButton.isVisible())) await scrollBy(300);
  await filterButton.click();
  await findByRole('radio', t('tags.allTags')).scrollIntoViewIfNeeded();
  await captureScreen('tags-filter');
});
