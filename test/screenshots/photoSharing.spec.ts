import { deleteBrowserFiles } from '../helpers/deleteBrowserFiles';
import { injectQueryFault } from '../helpers/injectQueryFault';
import { captureQueryStates } from './captureQueryStates';
import { defineScreenshots } from './screenshotTest';

const PLANT_PATH = '/plant/demo-3';
const LONG_NAME =
  'Gymnocalycium mihanovichii var. friedrichii f. variegata cristata Hibotan Nishik';
const CAPTION_SENTENCE = 'The lowest leaves dried up after the repotting. ';

defineScreenshots('compare', async ({ page, t, openApp, openTab, pressButton, captureScreen }) => {
  await openApp('scenario=demo&storage=full', PLANT_PATH);
  await pressButton(t('compare.title'));
  await captureScreen('compare');
  await pressButton(t('compare.align'));
  for (const adjustment of ['shrink', 'shrink', 'rotateLeft']) {
    await pressButton(t(`compare.adjust.${adjustment}`));
  }
  await captureScreen('compare-align');
  await pressButton(t('common.save'));
  await openTab(t('compare.views.sideBySide'));
  await captureScreen('compare-side-by-side');
  await openTab(t('compare.views.play'));
  await pressButton(t('photos.newer'));
  await captureScreen('compare-play');
  await pressButton(t('common.share'));
  await captureScreen('share-comparison');
  await openTab(t('shareImage.formats.story'));
  await captureScreen('share-story');
  await pressButton(t('shareImage.share'));
  await page.getByText(t('errors.storageFull')).waitFor();
  await captureScreen('share-storage-full');
});

defineScreenshots('viewer', async ({ page, t, openApp, pressButton, captureScreen }) => {
  const captionField = page.getByRole('textbox', { name: t('viewer.caption') });
  const overlongText = /Gymnocalycium|The lowest leaves/;
  await openApp('scenario=demo', PLANT_PATH);
  await pressButton(t('photos.cover'));
  await pressButton(t('photos.older'));
  await captureScreen('photo-viewer');
  await pressButton(t('viewer.addCaption'));
  await captureScreen('photo-caption');
  await captionField.fill(CAPTION_SENTENCE.repeat(7));
  await captureScreen('photo-caption-too-long', { overlongText });
  await captionField.fill(CAPTION_SENTENCE.repeat(4));
  await pressButton(t('common.save'));
  await pressButton(t('common.close'));
  await pressButton(t('plantForm.editTitle'));
  await page.getByLabel(t('fields.name'), { exact: true }).fill(LONG_NAME);
  await pressButton(t('common.save'));
  await pressButton(t('photos.cover'));
  await pressButton(t('photos.older'));
  await captureScreen('photo-viewer-long-text', { overlongText });
  await pressButton(t('common.share'));
  await captureScreen('share-photo-long-name');
});

defineScreenshots('square share card', async (driver) => {
  const { page, t, openApp, openTab, pressButton, captureScreen } = driver;
  await openApp('scenario=demo', PLANT_PATH);
  await pressButton(t('plantForm.editTitle'));
  // With its cultivar, this name fits on one line although `countTextLines` returns 2.
  await page.getByLabel(t('fields.name'), { exact: true }).fill('Echeveria derenbergii');
  await driver.saveForm();
  await pressButton(t('photos.cover'));
  await pressButton(t('common.share'));
  await openTab(t('shareImage.formats.square'));
  await captureScreen('share-square');
});

defineScreenshots(
  'missing photo files',
  async ({ page, t, openApp, pressButton, captureScreen }) => {
    await openApp('scenario=demo', PLANT_PATH);
    await deleteBrowserFiles(page);
    await openApp('scenario=demo', PLANT_PATH);
    await pressButton(t('photos.cover'));
    await pressButton(t('photos.older'));
    await captureScreen('photo-viewer-file-missing');
    await pressButton(t('common.close'));
    await pressButton(t('compare.title'));
    await captureScreen('compare-files-missing');
    await pressButton(t('common.share'));
    await captureScreen('share-files-missing');
  },
);

defineScreenshots('unreadable photo records', async (driver) => {
  const { page, t, openApp, pressButton, findByRole } = driver;
  const pairButton = findByRole('button', new RegExp(`^${t('compare.title')}`));
  await openApp();
  await pressButton(t('insights.title'));
  await pressButton(new RegExp(`^${t('insights.period')}`));
  await findByRole('radio', t('insights.allTime')).click();
  await findByRole('heading', t('insights.size.title')).waitFor();
  const sqlFragment = 'from "photos" where';
  await page.evaluate(injectQueryFault, { state: 'query-error', sqlFragment });
  await pairButton.click();
  await captureQueryStates(driver, 'compare');
});
