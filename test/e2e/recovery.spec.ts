import { expect } from '@playwright/test';
import { JPEG_PATHS } from '../fixtures/photoFixtures';
import { test } from '../helpers/browserTest';

test('a restored copy survives a reload', async ({ page }) => {
  await page.goto('/?scenario=demo&storage=damaged');

  await page.getByRole('button', { name: /^Restore the copy of/ }).click();
  await page.getByRole('searchbox').waitFor();
  await page.goto('/?storage=available');

  await expect(page.getByRole('button', { name: /Lola/ }).first()).toBeVisible();
});

test('starting again leads to an empty collection', async ({ page }) => {
  await page.goto('/?scenario=demo&storage=damagedWithoutCopy');
  const fileChooser = page.waitForEvent('filechooser');

  await page.getByRole('button', { name: 'Start again and import a backup' }).click();
  await page.getByRole('button', { name: 'Start again', exact: true }).click();
  await fileChooser;
  await page.goto('/?storage=available');

  await expect(page.getByRole('button', { name: 'Import a backup or spreadsheet' })).toBeVisible();
});

test('photos picked on a full disk are added on retry after a reload', async ({ page }) => {
  await page.goto('/plant/demo-9?scenario=atPlantLimit&storage=full');
  await page.getByRole('button', { name: 'Add photo' }).first().click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Library' }).click();
  await (await fileChooser).setFiles(JPEG_PATHS);
  await page.getByText('Not enough space').waitFor();

  await page.goto('/plant/demo-9?storage=available');
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('button', { name: /^Photo from/ })).toHaveCount(3);
});
