import { expect } from '@playwright/test';
import { JPEG_PATHS } from '../fixtures/photoFixtures';
import { test } from '../helpers/browserTest';

const COMPARED_PLANT_URL = '/plant/demo-3?scenario=demo';

async function dragHorizontally(page, startX, endX) {
  await page.mouse.move(startX, 300);
  await page.mouse.down();
  await page.mouse.move(endX, 300, { steps: 8 });
  await page.mouse.up();
}

async function openComparison(page) {
  await page.goto(COMPARED_PLANT_URL);
  await page.getByRole('button', { name: 'Compare' }).click();
  await expect(page.getByTestId('compare-reveal')).toHaveCSS('width', '195px');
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

  await dragHorizontally(page, 195, 78);

  await expect(page.getByTestId('compare-reveal')).toHaveCSS('width', '78px');
});

test('Reset reverts a dragged alignment', async ({ page }) => {
  const getPhotoOffset = async () =>
    (await page.getByTestId('compare-older-photo').boundingBox()).x;
  await openComparison(page);
  await page.getByRole('button', { name: 'Align' }).click();
  await page.getByRole('button', { name: 'Reset' }).click({ trial: true });
  await dragHorizontally(page, 100, 300);
  await expect.poll(getPhotoOffset).toBeGreaterThan(100);

  await page.getByRole('button', { name: 'Reset' }).click();

  await expect.poll(getPhotoOffset).toBe(0);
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
