import { expect } from '@playwright/test';
import { SCREEN_MARGIN } from '../../src/constants/theme';
import { JPEG_PATHS } from '../fixtures/photoFixtures';
import { test } from '../helpers/browserTest';
import { clickWhenEnabled } from '../helpers/clickWhenEnabled';

const COMPARED_PLANT_URL = '/plant/demo-3?scenario=demo';

async function dragHorizontally(page, startX, endX) {
  await page.mouse.move(startX, 300);
  await page.mouse.down();
  await page.mouse.move(endX, 300, { steps: 8 });
  await page.mouse.up();
}

async function openComparison(page) {
  await page.goto(COMPARED_PLANT_URL);
  await clickWhenEnabled(page.getByRole('button', { name: 'Compare' }));
  await expect(page.getByTestId('compare-reveal')).toHaveCSS('width', '179px');
}

test('added JPEG files survive a reload', async ({ page }) => {
  await page.goto('/plant/demo-9?scenario=atPlantLimit');
  await page.getByRole('button', { name: 'Add photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Library' }).click();
  await (await fileChooser).setFiles(JPEG_PATHS);
  const thumbnails = page.getByRole('button', { name: /^Photo from/ }).locator('img');
  await expect(thumbnails).toHaveCount(3);

  await page.reload();
  await page.getByRole('searchbox').fill('Big Band');
  await page.getByRole('button', { name: /Big Band/ }).click();

  await expect
    .poll(() =>
      thumbnails.evaluateAll((images) =>
        images.map((image) => Math.max(image.naturalWidth, image.naturalHeight)),
      ),
    )
    .toEqual([480, 480, 480]);
});

test('the cover takes the shape of a portrait photo', async ({ page }) => {
  await page.goto('/plant/demo-9?scenario=atPlantLimit');
  await page.getByRole('button', { name: 'Add photo' }).click();
  const buffer = await page.screenshot({
    type: 'jpeg',
    clip: { x: 0, y: 0, width: 300, height: 400 },
  });
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Library' }).click();

  await (await fileChooser).setFiles({ name: 'portrait.jpg', mimeType: 'image/jpeg', buffer });

  await expect(page.getByRole('button', { name: 'Cover photo' })).toHaveCSS('height', '520px');
});

test('the reveal follows the dragged handle', async ({ page }) => {
  await openComparison(page);

  await dragHorizontally(page, 195, SCREEN_MARGIN + 78);

  await expect(page.getByTestId('compare-reveal')).toHaveCSS('width', '78px');
});

test('Reset reverts a dragged and saved alignment', async ({ page }) => {
  const getPhotoOffset = async () =>
    (await page.getByTestId('aligned-photo').last().boundingBox())?.x;
  await openComparison(page);
  await expect(page.getByTestId('aligned-photo')).toHaveCount(2);
  const initialOffset = await getPhotoOffset();
  await page.getByRole('button', { name: 'Align' }).click();
  await page.getByRole('button', { name: 'Reset' }).click({ trial: true });
  await dragHorizontally(page, 150, 270);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(getPhotoOffset).toBeGreaterThan(initialOffset + 100);

  await page.getByRole('button', { name: 'Align' }).click();
  await page.getByRole('button', { name: 'Reset' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect.poll(getPhotoOffset).toBe(initialOffset);
});

test('a photo that a double tap has zoomed stops at its edges', async ({ page }) => {
  const photo = page.getByTestId('viewer-photo').first();
  await page.goto(COMPARED_PLANT_URL);
  await page.getByRole('button', { name: 'Cover photo' }).click();
  await expect(page.getByTestId('viewer-photo')).toHaveCount(2);
  await photo.dblclick();
  await expect.poll(async () => (await photo.boundingBox()).width).toBe(2.5 * 390);
  const stage = await page.getByTestId('viewer-stage').boundingBox();

  await page.mouse.move(385, 600);
  await page.mouse.down();
  await page.mouse.move(0, 70, { steps: 20 });

  const { x, y, width, height } = await photo.boundingBox();
  expect([x + width, y + height]).toEqual([stage.x + stage.width, stage.y + stage.height]);
});

test('a swipe in the viewer shows the next photo', async ({ page }) => {
  await page.goto(COMPARED_PLANT_URL);
  await page.getByRole('button', { name: 'Cover photo' }).click();
  await page.getByRole('button', { name: 'Older photo' }).click({ trial: true });

  await dragHorizontally(page, 360, 20);

  await expect(page.getByText('2 of 6')).toBeVisible();
});

test('the grid has three columns (check 3)', async ({ page }) => {
  await page.goto(COMPARED_PLANT_URL);
  const cells = page.getByRole('button', { name: /^Photo from/ });

  await expect
    .poll(() =>
      cells.evaluateAll(
        (elements) => new Set(elements.map((element) => element.getBoundingClientRect().x)).size,
      ),
    )
    .toBe(3);
});

test('deleting a photo shows the next older one', async ({ page }) => {
  await page.goto(COMPARED_PLANT_URL);
  await page
    .getByRole('button', { name: /^Photo from/ })
    .nth(2)
    .click();

  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('3 of 5')).toBeVisible();
});
