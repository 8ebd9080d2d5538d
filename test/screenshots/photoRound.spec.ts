import { defineScreenshots, type ScreenDriver } from './screenshotTest';

const LONG_NAME = 'Gymnocalycium mihanovichii var. friedrichii f. variegata LB 2178 Agua Dulce';

async function openScopes({ t, openApp, pressButton }: ScreenDriver, query?: string) {
  await openApp(query);
  await pressButton(t('common.more'));
  await pressButton(t('photoRound.title'));
}

function chooseAllPlants({ t, pressButton }: ScreenDriver) {
  return pressButton(new RegExp(`^${t('plants.sections.all')},`));
}

defineScreenshots('photo round', async (driver) => {
  const { t, pressButton, captureScreen } = driver;
  await openScopes(driver, 'scenario=atPlantLimit');
  await captureScreen('photo-round-scopes');
  await chooseAllPlants(driver);
  await pressButton(t('photoRound.shutter'));
  await captureScreen('photo-round');
  await pressButton(new RegExp(t('photoRound.review', { name: '.*' })));
  await captureScreen('photo-round-review');
  await pressButton(t('photoRound.retake'));
  await captureScreen('photo-round-retake');
  await pressButton(t('photoRound.shutter'));
  await pressButton(t('round.skip'));
  await pressButton(t('common.close'));
  await captureScreen('photo-round-overview');
  await pressButton(t('photoRound.continue'));
  for (let index = 0; index < 6; index += 1) await pressButton(t('photoRound.shutter'));
  await driver.page.getByText(t('photos.added', { count: 7 })).waitFor();
  await captureScreen('photo-round-summary');
});

defineScreenshots(
  'matching the last photo',
  async ({ page, t, openApp, pressButton, findByRole, captureScreen }) => {
    await openApp('scenario=demo', '/plant/demo-1');
    await pressButton(t('plantForm.editTitle'));
    await findByRole('textbox', t('fields.name')).fill(LONG_NAME);
    await pressButton(t('common.save'));
    await findByRole('textbox', t('fields.name')).waitFor({ state: 'detached' });
    await pressButton(t('photos.add'));
    await captureScreen('photo-match-sources');
    await pressButton(t('photoRound.matchLast'));
    await captureScreen('photo-match-long-name', { overlongText: /Gymnocalycium/ });
    await pressButton(t('photoRound.shutter'));
    await page.getByText(t('photoRound.status.stored'), { exact: true }).waitFor();
    await captureScreen('photo-match-review', { overlongText: /Gymnocalycium/ });
  },
);

defineScreenshots('photo round on a full disk', async (driver) => {
  const { t, openApp, pressButton, captureScreen } = driver;
  await openScopes(driver, 'scenario=largeCollection&storage=full');
  await captureScreen('photo-round-scopes-large');
  await chooseAllPlants(driver);
  await captureScreen('photo-round-large');
  await pressButton(t('photoRound.shutter'));
  await driver.findByRole('button', t('photos.queue.later')).waitFor();
  await captureScreen('photo-round-full-disk');
  await pressButton(t('photos.queue.later'));
  await pressButton(t('photoRound.shutter'));
  await driver.page.getByText(t('errors.storageFull')).waitFor();
  await captureScreen('photo-round-full-disk-postponed');
  await pressButton(t('common.close'));
  await captureScreen('photo-round-overview-failed');
  await openApp('storage=available');
  await captureScreen('photo-round-restart');
  await pressButton(t('common.retry'));
  await driver.findByRole('button', t('photoRound.continue')).waitFor();
  await captureScreen('photo-round-interrupted');
});

defineScreenshots('photo round without a camera', async (driver) => {
  await openScopes(driver, 'scenario=demo&photoAccess=cameraDenied');
  await chooseAllPlants(driver);
  await driver.captureScreen('photo-round-denied');
  await openScopes(driver, 'photoAccess=cameraBusy');
  await chooseAllPlants(driver);
  await driver.captureScreen('photo-round-camera-failed');
});

defineScreenshots('photo round without living plants', async (driver) => {
  const { t, openApp, pressButton, findByRole, captureScreen } = driver;
  await openApp();
  await pressButton(t('common.more'));
  await pressButton(t('selection.start'));
  await pressButton(t('selection.selectAll'));
  await pressButton(t('common.more'));
  await pressButton(t('bulk.status'));
  await findByRole('radio', t('status.dead')).click();
  await pressButton(t('common.save'));
  await findByRole('heading', t('plants.title')).waitFor();
  await pressButton(t('common.more'));
  await pressButton(t('photoRound.title'));
  await captureScreen('photo-round-empty');
});
