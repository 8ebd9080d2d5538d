import { defineScreenshots } from './screenshotTest';

defineScreenshots(
  'plant list',
  async ({ t, openApp, pressButton, findByRole, scrollBy, captureScreen }) => {
    await openApp();
    await captureScreen('list');
    await pressButton(t('sort.current', { key: t('fields.name') }));
    await captureScreen('list-sort');
    await findByRole('radio', t('fields.price')).click();
    await findByRole('dialog', t('sort.title')).waitFor({ state: 'detached' });
    await scrollBy(600);
    await captureScreen('list-by-price');
    await scrollBy(-2000);
    await pressButton(t('watering.waterAll'));
    await findByRole('button', t('common.undo')).waitFor();
    await pressButton(t('plants.showGallery'));
    await captureScreen('list-gallery-undo');
    await findByRole('checkbox', t('status.given_away')).click();
    await findByRole('heading', t('plants.noResultsTitle')).scrollIntoViewIfNeeded();
    await captureScreen('list-no-results');
  },
);

defineScreenshots(
  'large plant list',
  async ({ t, openApp, pressButton, findByRole, scrollBy, captureScreen }) => {
    await openApp('scenario=largeCollection');
    await captureScreen('large-list');
    await pressButton(t('plants.jumpToLetter'));
    await captureScreen('large-list-letters');
    await pressButton('H');
    await captureScreen('large-list-genus');
    await pressButton(t('plants.jumpToLetter'));
    await pressButton('A');
    await findByRole('dialog', t('plants.jumpToLetter')).waitFor({ state: 'detached' });
    await scrollBy(-250);
    await captureScreen('large-list-all-plants');
    await pressButton(t('plants.filter'));
    await captureScreen('large-list-filter');
    await findByRole('radio', /^Balcony/).click();
    await captureScreen('large-list-location');
  },
);

defineScreenshots('search', async ({ page, openApp, captureScreen }) => {
  await openApp('scenario=atPlantLimit');
  const queries = {
    owned: 'E. Lola',
    synonym: 'haworthia fasciata',
    similar: 'Mamilaria haniana',
    genus: 'Mamillaria',
    partial: 'haw',
    number: 'No. 5',
    none: 'Ariocarpus retusus',
    text: 'balc',
  };
  for (const [name, query] of Object.entries(queries)) {
    await page.getByRole('searchbox').fill(query);
    await captureScreen(`search-${name}`);
  }
});
