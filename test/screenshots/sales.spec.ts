import { suspendImageDecoding } from '../helpers/suspendImageDecoding';
import { defineScreenshots, type ScreenDriver } from './screenshotTest';

async function openActionsForAll({ t, pressButton }: ScreenDriver) {
  await pressButton(t('common.more'));
  await pressButton(t('selection.start'));
  await pressButton(t('selection.selectAll'));
  await pressButton(t('common.more'));
}

defineScreenshots(
  'a sale',
  async ({ t, openApp, pressButton, saveForm, findByRole, captureScreen }) => {
    await openApp('scenario=demo', '/plant/demo-1');
    await pressButton(new RegExp(`^${t('fields.status')}`));
    await findByRole('radio', t('status.sold')).click();
    await findByRole('textbox', t('sale.price')).fill('1.2.3');
    await findByRole('textbox', t('fields.buyer')).scrollIntoViewIfNeeded();
    await captureScreen('sale-form-error');
    await findByRole('textbox', t('sale.price')).fill('24');
    await findByRole('textbox', t('fields.buyer')).fill('Club sale');
    await captureScreen('sale-form');
    await saveForm();
    await captureScreen('sale-plant');
    await pressButton(t('common.back'));
    await findByRole('searchbox', t('common.search')).fill('Club sale');
    await captureScreen('search-buyer');
  },
);

defineScreenshots('selling and sharing a selection', async (driver) => {
  const { page, t, openApp, pressButton, findByRole, captureScreen } = driver;
  await openApp();
  await openActionsForAll(driver);
  await pressButton(t('shareList.title'));
  await captureScreen('share-list');
  await page.evaluate(suspendImageDecoding);
  await pressButton(t('labels.share'));
  await captureScreen('share-list-progress');
  await pressButton(t('common.back'));
  await pressButton(t('common.more'));
  await pressButton(t('bulk.status'));
  await findByRole('radio', t('status.sold')).click();
  await captureScreen('sale-selection');
});

defineScreenshots('a list that is too long', async (driver) => {
  const { t, openApp, pressButton, findByRole, captureScreen } = driver;
  await openApp('scenario=largeCollection', '/plant/demo-1');
  await pressButton(t('common.more'));
  await pressButton(t('lineage.propagate'));
  await findByRole('textbox', t('plantForm.quantity')).fill('100');
  await pressButton(t('common.save'));
  await pressButton(t('common.done'));
  await pressButton(t('common.back'));
  await openActionsForAll(driver);
  await pressButton(t('shareList.title'));
  await captureScreen('share-list-too-long');
});
