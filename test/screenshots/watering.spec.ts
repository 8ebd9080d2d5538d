import { defineScreenshots } from './screenshotTest';

const CSV =
  'Name\nMammillaria plumosa\nMammillaria hahniana\nConophytum burgeri\nEcheveria laui\nEuphorbia obesa\nUnlabelled cutting';

defineScreenshots('watering card', async (driver) => {
  const { page, t, openApp, pressButton, findByRole, scrollBy, captureScreen } = driver;
  await openApp('scenario=demo', '/plant/demo-1');
  await page.locator('[aria-expanded=false]').click();
  await scrollBy(350);
  await captureScreen('watering-card-unfolded');
  await findByRole('switch', t('plantForm.remindMe')).click();
  await captureScreen('watering-card-reminder');
  await pressButton(t('snooze.title'));
  await pressButton(t('common.days', { count: 3 }));
  await page.getByRole('button', { expanded: true }).click();
  await captureScreen('watering-card-snoozed');
  await pressButton(t('watering.waterNow'));
  await captureScreen('watering-suggestion');
  await pressButton(t('common.undo'));
  await captureScreen('watering-undone');
});

defineScreenshots('watering by genus', async (driver) => {
  const { page, t, openApp, pressButton, findByRole, captureScreen } = driver;
  await openApp('scenario=empty');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(t('archive.importButton'));
  await (
    await fileChooser
  ).setFiles({ name: 'plants.csv', mimeType: 'text/csv', buffer: Buffer.from(CSV) });
  await pressButton(t('common.preview'));
  await pressButton(t('spreadsheet.preview.import', { count: 6 }));
  await driver.scrollToButton(t('genusWatering.title'));
  await captureScreen('watering-genus-offer');
  await pressButton(t('genusWatering.title'));
  await pressButton(t('genusWatering.useFor', { genus: 'Mammillaria' }));
  await captureScreen('watering-genus');
  await driver.scrollBy(2000);
  await pressButton(/^Euphorbia ·/);
  await findByRole('radio', t('plantForm.presets.summer')).click();
  await captureScreen('watering-genus-intervals');
});
