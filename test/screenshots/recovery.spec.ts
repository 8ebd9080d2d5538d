import { JPEG_PATHS } from '../fixtures/photoFixtures';
import { defineScreenshots } from './screenshotTest';

defineScreenshots('damaged database', async ({ t, openApp, findByRole, captureScreen }) => {
  for (const [storage, name] of [
    ['damaged', 'database-damaged'],
    ['damagedWithoutCopy', 'database-damaged-without-copy'],
  ]) {
    await openApp(`scenario=demo&storage=${storage}`);
    await findByRole('button', t('recovery.startAgain')).waitFor();
    await captureScreen(name);
  }
});

defineScreenshots(
  'photos on a full disk',
  async ({ page, t, openApp, findByRole, pressButton, captureScreen }) => {
    await openApp('scenario=atPlantLimit&storage=full', '/plant/demo-9');
    await pressButton(t('photos.add'));
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(t('photos.sources.library'));
    await (await fileChooser).setFiles(JPEG_PATHS);
    await findByRole('button', t('common.retry')).waitFor();
    await captureScreen('photos-not-added');
  },
);
