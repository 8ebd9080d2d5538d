import { readFileSync } from 'node:fs';
import { addTimestamp, JPEG_PATHS } from '../fixtures/photoFixtures';
import { defineScreenshots, type ScreenDriver } from './screenshotTest';

function createDatedPhoto(exifDate: string) {
  const buffer = addTimestamp(readFileSync(JPEG_PATHS[0]), `${exifDate} 10:00:00`);
  return { name: 'flower.jpg', mimeType: 'image/jpeg', buffer };
}

async function openCareLog(
  { t, openApp, openTab, findByRole, scrollBy }: ScreenDriver,
  plantId: string,
) {
  await openApp('scenario=demo', `/plant/${plantId}`);
  await openTab(t('careLog.title'));
  const tabBox = await findByRole('tab', t('photos.title')).boundingBox();
  await scrollBy(tabBox.y - 64);
}

defineScreenshots('growth in the care log', async (driver) => {
  const { t, scrollToButton, captureScreen } = driver;
  await openCareLog(driver, 'demo-3');
  await captureScreen('growth-chart');
  await scrollToButton(new RegExp(`^${t('careDone.pollination')}`));
  await captureScreen('growth-pollination-row');
  await openCareLog(driver, 'demo-4');
  await captureScreen('growth-chart-two-sizes');
  await openCareLog(driver, 'demo-1');
  await captureScreen('growth-flowering-months');
});

defineScreenshots('growth in the log form', async (driver) => {
  const { page, t, openApp, pressButton, findByRole, captureScreen } = driver;
  await openApp('scenario=demo', '/plant/demo-1');
  await pressButton(t('careLog.add'));
  await findByRole('radio', t('careType.measurement')).click();
  await captureScreen('growth-form-measurement');
  await pressButton(t('common.save'));
  await captureScreen('growth-form-size-error');

  await findByRole('radio', t('careType.pollination')).click();
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(`${t('plantDetail.photo')}, ${t('common.optional')}`);
  await pressButton(t('photos.sources.library'));
  await (
    await fileChooser
  ).setFiles([createDatedPhoto('2026:05:03'), createDatedPhoto('2026:05:09')]);
  await findByRole('switch', t('careLog.photo.useLogDate', { count: 1 })).scrollIntoViewIfNeeded();
  await captureScreen('growth-form-photo');
  await pressButton(t('photos.removePicked', { count: 2 }));
  await pressButton(`${t('seeds.fields.pollenParent')}, ${t('growth.pollen.none')}`);
  await captureScreen('growth-pollen-picker');
  await findByRole('radio', /Astrophytum/).click();
  await captureScreen('growth-form-pollination');
});
