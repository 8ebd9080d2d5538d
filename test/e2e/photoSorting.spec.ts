import { expect } from '@playwright/test';
import { JPEG_PATHS } from '../fixtures/photoFixtures';
import { test } from '../helpers/browserTest';

test('enlarges a long-pressed photo in its own shape, which bounds panning', async ({ page }) => {
  await page.goto('/?scenario=demo');
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Sort photos' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose photos' }).click();
  await (await fileChooser).setFiles(JPEG_PATHS[0]);

  await page.getByRole('checkbox').click({ delay: 800 });

  await page.getByText('echeveria-lola-1.jpg').waitFor();
  const measureShapeDifference = () =>
    page
      .locator('img:visible')
      .last()
      .evaluate((image) => image.width / image.height - image.naturalWidth / image.naturalHeight);
  await expect.poll(measureShapeDifference).toBeCloseTo(0);
});
