import { injectQueryFault } from '../helpers/injectQueryFault';
import { captureQueryStates } from './captureQueryStates';
import { defineScreenshots } from './screenshotTest';

const LONG_NOTE =
  'Only on its own roots and with locality data. Seen at the autumn fair, second hall, ' +
  'for twice what it should cost. Ask again in spring.';

defineScreenshots(
  'wishlist',
  async ({ t, openApp, pressButton, saveForm, findByRole, captureScreen }) => {
    const searchFor = (text: string) => findByRole('searchbox', t('common.search')).fill(text);
    await openApp();
    await pressButton(t('wishlist.title'));
    await captureScreen('wishlist');
    await pressButton(/^Parodia/);
    await captureScreen('wish-edit');
    await pressButton(t('common.cancel'));
    await pressButton(t('wishlist.add'));
    await findByRole('textbox', t('fields.name')).fill('Parodia magnifica');
    await pressButton(t('common.save'));
    await captureScreen('wish-repeated');
    await findByRole('textbox', t('fields.name')).fill('Agave titanota');
    await findByRole('textbox', t('common.note')).fill(LONG_NOTE);
    await pressButton(t('common.save'));
    await pressButton(t('common.back'));

    await searchFor('Agave titanota');
    await captureScreen('wish-search-owned');
    await searchFor('Euphorbia obesa');
    await captureScreen('wish-search-absent');
    await searchFor('Echeveria agavoides');
    await captureScreen('wish-search-similar');
    await searchFor('Notocactus magnificus');
    await captureScreen('wish-search');
    await pressButton(`${t('wishlist.bought')}, Parodia magnifica`);
    await saveForm();
    await captureScreen('wish-bought');
  },
);

defineScreenshots('wishlist without plants', async (driver) => {
  const { t, openApp, pressButton, findByRole, captureScreen } = driver;
  await openApp('scenario=empty');
  await pressButton(t('wishlist.title'));
  await captureScreen('wishlist-empty');
  await pressButton(t('wishlist.add'));
  await findByRole('textbox', t('fields.name')).fill('Aloe polyphylla');
  await pressButton(t('common.save'));
  await pressButton(t('common.back'));
  await captureScreen('wishlist-without-plants');
  await findByRole('searchbox', t('common.search')).fill('Aloe polyphyla');
  await captureScreen('wish-search-without-plants');
});

defineScreenshots('long wishlist', async (driver) => {
  const { t, openApp, pressButton, findByRole, captureScreen } = driver;
  await openApp('scenario=largeCollection');
  await pressButton(t('wishlist.title'));
  await captureScreen('wishlist-large');
  await findByRole('searchbox', t('common.search')).fill('Welwitschia');
  await captureScreen('wishlist-no-results');
});

defineScreenshots('unreadable wishlist', async (driver) => {
  const sqlFragment = 'from "wishlist_items"';
  await driver.page.addInitScript(injectQueryFault, { state: 'query-error', sqlFragment });
  await driver.openApp('scenario=empty');
  await driver.pressButton(driver.t('wishlist.title'));
  await captureQueryStates(driver, 'wishlist');
});
