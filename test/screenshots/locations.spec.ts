import { defineScreenshots } from './screenshotTest';

const LONG_LOCATION = 'Unheated winter garden, upper shelf behind the door';

defineScreenshots('locations', async (driver) => {
  const { t, openApp, pressButton, findByRole, scrollToButton, captureScreen } = driver;
  await openApp();
  await pressButton(t('locations.title'));
  await captureScreen('locations');
  await pressButton(/^Balcony,/);
  await captureScreen('location');
  await pressButton(t('locations.actionsForAll'));
  await pressButton(t('bulk.location'));
  await findByRole('textbox', t('fields.location')).fill(LONG_LOCATION);
  await pressButton(t('common.save'));
  await captureScreen('location-empty');
  await pressButton(t('common.back'));
  await scrollToButton(/^Unheated/);
  await captureScreen('locations-long-name', { overlongText: /Unheated/ });
  await pressButton(/^Unheated/);
  await pressButton(new RegExp(`^${t('locations.moveBack')},`));
  await captureScreen('location-move-back');
  await pressButton(t('common.close'));
  await pressButton(t('common.more'));
  await pressButton(t('locations.rename'));
  await captureScreen('location-rename', { overlongText: /Unheated/ });
  await findByRole('textbox', t('fields.location')).fill('patio');
  await pressButton(t('common.save'));
  await captureScreen('location-merge', { overlongText: /Unheated/ });
});

defineScreenshots('locations before one is named', async (driver) => {
  const { t, openApp, pressButton, findByRole, saveForm, captureScreen } = driver;
  await openApp('scenario=empty');
  await pressButton(t('plants.add'));
  await findByRole('textbox', t('fields.name')).fill('Aloe vera');
  await saveForm();
  await pressButton(t('common.back'));
  await pressButton(t('common.more'));
  await pressButton(t('locations.title'));
  await captureScreen('locations-hint');
});

defineScreenshots('watering round', async (driver) => {
  const { page, t, openApp, pressButton, findByRole, captureScreen } = driver;
  await openApp();
  await pressButton(t('locations.title'));
  await pressButton(t('round.start'));
  await findByRole('switch', t('round.withFertilizer')).click();
  await captureScreen('round');
  await pressButton(/East window/);
  await findByRole('checkbox', /^Haworthiopsis/).click();
  await captureScreen('round-dry');
  await page.getByRole('button').last().click();
  await captureScreen('round-summary');
  await pressButton(t('common.done'));
  await pressButton(t('round.start'));
  await captureScreen('round-empty');
});

defineScreenshots('locations of a large collection', async (driver) => {
  const { page, t, openApp, pressButton, findByRole, scrollBy, captureScreen } = driver;
  await openApp('scenario=largeCollection');
  await pressButton(t('locations.title'));
  await captureScreen('locations-large');
  await scrollBy(600);
  await pressButton(/^Shelf 2,/);
  await captureScreen('location-large');
  await pressButton(t('round.start'));
  await findByRole('heading', 'Shelf 2').waitFor();
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen('round-large');
});
