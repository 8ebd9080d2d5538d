import { JPEG_PATHS } from '../fixtures/photoFixtures';
import { defineScreenshots, type ScreenDriver } from './screenshotTest';

async function openCareLog({ t, openApp, openTab, scrollBy }: ScreenDriver, plantId: string) {
  await openApp('scenario=demo', `/plant/${plantId}`);
  await openTab(t('careLog.title'));
  await scrollBy(480);
}

defineScreenshots('growth in the care log', async (driver) => {
  const { t, findByRole, captureScreen } = driver;
  await openCareLog(driver, 'demo-3');
  await captureScreen('growth-chart');
  await driver.scrollBy(500);
  const pollinationRow = findByRole('button', new RegExp(`^${t('careDone.pollination')}`));
  while (!(await pollinationRow.isVisible())) await driver.scrollBy(100);
  await pollinationRow.evaluate((row) => row.scrollIntoView({ block: 'center' }));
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
  await (await fileChooser).setFiles(JPEG_PATHS[0]);
  await captureScreen('growth-form-photo');
  await pressButton(`${t('seeds.fields.pollenParent')}, ${t('growth.pollen.none')}`);
  await captureScreen('growth-pollen-picker');
  await findByRole('radio', /Astrophytum/).click();
  await captureScreen('growth-form-pollination');
});
