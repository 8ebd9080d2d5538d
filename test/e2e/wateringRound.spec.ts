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

test('the next location starts at the top of its grid', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 340 });
  await page.goto('/?scenario=demo');
  await page.getByRole('button', { name: 'Locations' }).click();
  await page.getByRole('button', { name: 'Start round' }).click();
  await page.getByRole('checkbox').first().hover();
  await page.mouse.wheel(0, 500);
  await expect(page.getByRole('heading', { name: 'Balcony' })).not.toBeInViewport();

  await page.getByRole('button', { name: 'Water 2 and go to East window' }).click();

  await expect(page.getByRole('heading', { name: 'East window' })).toBeInViewport();
});
