import { expect } from '@playwright/test';
import { test } from '../helpers/browserTest';

test('a double tap waters one location', async ({ page }) => {
  await page.goto('/?scenario=demo');
  await page.getByRole('button', { name: 'Start round' }).click();

  await page
    .getByRole('button', { name: 'Water 2 and go to East window' })
    .dblclick({ delay: 100 });

  await expect(page.getByRole('button', { name: 'Water 1 and finish' })).toBeEnabled();
});

test('a completed location survives a restart in the middle of a round', async ({ page }) => {
  await page.goto('/?scenario=demo');
  await page.getByRole('button', { name: 'Start round' }).click();
  await page.getByRole('button', { name: 'Water 2 and go to East window' }).click();
  await page.getByRole('heading', { name: 'East window' }).waitFor();

  await page.goto('/');
  await page.getByRole('button', { name: 'Locations' }).click();
  await page.getByRole('button', { name: 'Start round' }).click();

  await expect(page.getByText('Location 1 of 1')).toBeVisible();
});
