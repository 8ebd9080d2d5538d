import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { addTimestamp, JPEG_PATHS } from '../fixtures/photoFixtures';
import { suspendImageDecoding } from '../helpers/suspendImageDecoding';
import { defineScreenshots, type ScreenDriver } from './screenshotTest';

const IMAGE_DIRECTORY = path.dirname(JPEG_PATHS[0]);

/** The last file has no date. */
function createLibraryFiles(fileCount: number) {
  const names = readdirSync(IMAGE_DIRECTORY).filter((name) => /-[12]\./.test(name));
  return Array.from({ length: fileCount }, (_, index) => {
    const name = names[index % names.length];
    const jpeg = readFileSync(path.join(IMAGE_DIRECTORY, name));
    const timestamp = `2024:0${index < 4 ? '5:04' : '6:19'} 10:00:00`;
    const buffer = index === fileCount - 1 ? jpeg : addTimestamp(jpeg, timestamp);
    return { name, mimeType: 'image/jpeg', buffer };
  });
}

async function openSorting({ t, openApp, pressButton }: ScreenDriver, query?: string) {
  await openApp(query);
  await pressButton(t('common.more'));
  await pressButton(t('photoSorting.title'));
}

async function choosePhotos({ page, pressButton }: ScreenDriver, label: string, count: number) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(label);
  await (await fileChooser).setFiles(createLibraryFiles(count));
  await page.getByRole('checkbox').first().waitFor();
}

defineScreenshots('photo sorting', async (driver) => {
  const { page, t, pressButton, findByRole, captureScreen } = driver;
  const selectPhoto = (index: number) => page.getByRole('checkbox').nth(index).click();
  await openSorting(driver);
  await captureScreen('sort-photos-start');
  await choosePhotos(driver, t('photoSorting.choose'), 3);
  await selectPhoto(0);
  await selectPhoto(1);
  await pressButton(/^Aeonium/);
  await selectPhoto(0);
  await findByRole('searchbox', t('common.search')).fill('Welwitschia');
  await captureScreen('sort-photos-undated-no-results');
  await pressButton(t('common.more'));
  await captureScreen('sort-photos-menu');
  await pressButton(t('photoSorting.enlarge'));
  await captureScreen('sort-photos-enlarged');
  await pressButton(t('common.close'));
  await pressButton(t('common.more'));
  await pressButton(t('photoSorting.leaveOut'));
  await captureScreen('sort-photos-finished');

  await choosePhotos(driver, t('photoSorting.chooseMore'), 100);
  const pendingTiles = page.getByRole('checkbox').filter({ hasNot: page.locator('img') });
  await pendingTiles.first().waitFor({ state: 'detached' });
  await captureScreen('sort-photos');
  await selectPhoto(0);
  await selectPhoto(1);
  await pressButton(/^Aeonium/);
  await selectPhoto(0);
  await selectPhoto(1);
  await captureScreen('sort-photos-selected');
  await pressButton(t('common.close'));
  await captureScreen('sort-photos-exit');
});

defineScreenshots('photo sorting failures', async (driver) => {
  const { page, t, pressButton, captureScreen } = driver;
  await openSorting(driver, 'scenario=demo&photoAccess=libraryDenied');
  await pressButton(t('photoSorting.choose'));
  await captureScreen('sort-photos-denied');
  await openSorting(driver, 'scenario=demo&photoAccess=granted&storage=full');
  await choosePhotos(driver, t('photoSorting.choose'), 4);
  await page.getByRole('checkbox').first().click();
  await pressButton(/^Aeonium/);
  await page.getByText(t('errors.storageFull')).waitFor();
  await captureScreen('sort-photos-storage-full');
});

defineScreenshots('saving sorted photos', async (driver) => {
  const { page, t, pressButton, captureScreen } = driver;
  await openSorting(driver);
  await choosePhotos(driver, t('photoSorting.choose'), 2);
  await page.evaluate(suspendImageDecoding);
  for (const photo of await page.getByRole('checkbox').all()) await photo.click();
  await pressButton(/^Aeonium/);
  await captureScreen('sort-photos-saving');
});
