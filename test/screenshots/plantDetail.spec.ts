import { expect } from '@playwright/test';
import { JPEG_PATHS } from '../fixtures/photoFixtures';
import { deleteBrowserFiles } from '../helpers/deleteBrowserFiles';
import { defineScreenshots } from './screenshotTest';

defineScreenshots('care', async (driver) => {
  const { t, openApp, openTab, pressButton, findByRole, scrollBy, captureScreen } = driver;
  await openApp('scenario=demo', '/plant/demo-3');
  await expect(findByRole('button', t('compare.title'))).toBeEnabled();
  await captureScreen('detail');
  await pressButton(t('watering.waterNow'));
  await captureScreen('suggestion');
  await pressButton(t('common.done'));
  await openTab(t('careLog.title'));
  await scrollBy(400);
  await captureScreen('detail-care-log');
  await pressButton(t('careLog.add'));
  await captureScreen('log-form');
  await pressButton(t('common.cancel'));
  await pressButton(t('common.more'));
  await captureScreen('detail-actions');
  await pressButton(t('lineage.propagate'));
  await captureScreen('form-propagate');
  await pressButton(t('common.save'));
  await captureScreen('detail-offspring');
  await openApp('scenario=demo', '/plant/demo-5');
  await openTab(t('plantDetail.details'));
  await scrollBy(500);
  await captureScreen('detail-all-fields');
  await scrollBy(-500);
  await pressButton(new RegExp(`^${t('fields.location')}`));
  await captureScreen('detail-location');
});

defineScreenshots('photos', async ({ t, openApp, pressButton, findByRole, captureScreen }) => {
  await openApp('scenario=demo&photoAccess=cameraDenied', '/plant/demo-3');
  await pressButton(t('photos.add'));
  await pressButton(t('photos.sources.camera'));
  await findByRole('button', t('common.openSystemSettings')).waitFor();
  await captureScreen('photo-camera-denied');
});

defineScreenshots('photo storage', async ({ page, t, openApp, pressButton, captureScreen }) => {
  await openApp('scenario=demo', '/plant/demo-3');
  await pressButton(t('photos.add'));
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(t('photos.sources.library'));
  await (await fileChooser).setFiles(Array(40).fill(JPEG_PATHS).flat());
  await page.getByRole('progressbar', { name: /120/ }).waitFor();
  await captureScreen('photo-progress');

  await deleteBrowserFiles(page);
  await openApp('scenario=demo', '/plant/demo-3');
  await captureScreen('photo-files-missing');
});
