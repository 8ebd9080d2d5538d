import { defineScreenshots } from './screenshotTest';

defineScreenshots(
  'new plant form',
  async ({ t, openApp, pressButton, findByRole, scrollBy, captureScreen }) => {
    await openApp('scenario=demo&notifications=denied');
    await pressButton(t('plants.new'));
    await captureScreen('form-empty');
    await findByRole('textbox', t('fields.price')).fill('6.5055');
    await findByRole('textbox', t('fields.currency')).fill('YEN');
    await pressButton(t('common.save'));
    await captureScreen('form-errors');
    await findByRole('textbox', t('fields.price')).fill('6.50');
    await findByRole('textbox', t('fields.currency')).fill('EUR');
    await findByRole('radio', t('source.market')).click();
    await findByRole('checkbox', t('common.today')).click();
    await findByRole('textbox', t('fields.name')).fill('Lith');
    await pressButton('Lithops lesliei');
    await pressButton(new RegExp(t('plantForm.possibleDuplicates')));
    await captureScreen('form-duplicates');
    await pressButton(t('common.close'));
    await captureScreen('form-suggestions');
    await findByRole('textbox', t('fields.name')).fill('Lithops dorotheae');
    await captureScreen('form');
    await pressButton(t('plantForm.offer.use'));
    await captureScreen('form-offer-applied');
    await pressButton(t('plantForm.wateringTitle'));
    await findByRole('radio', t('plantForm.presets.springAutumn')).click();
    await captureScreen('form-intervals');
    await pressButton(new RegExp(`^${t('fields.nextWatering')}`));
    await captureScreen('form-date-picker');
    await pressButton(/^(?!.*, )(?=.*\d{4}).*(?<!\d)15(?!\d)/);
    await findByRole('switch', t('plantForm.remindMe')).click();
    await scrollBy(4000);
    await captureScreen('form-watering');
    await pressButton(t('plantForm.moreDetails'));
    await findByRole('textbox', t('fields.accessionNumber')).fill('3');
    await scrollBy(4000);
    await captureScreen('form-more-details');
    await pressButton(t('common.cancel'));
    await captureScreen('form-discard');
  },
);

defineScreenshots('edit plant form', async ({ page, t, openApp, pressButton, captureScreen }) => {
  await openApp();
  await page.getByRole('searchbox').fill('Echeveria Lola');
  await pressButton(/^Echeveria.*Lola/);
  await pressButton(t('plantForm.editTitle'));
  await captureScreen('form-edit');
});
