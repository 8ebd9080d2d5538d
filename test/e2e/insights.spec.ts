import { expect } from '@playwright/test';
import { test } from '../helpers/browserTest';

test.beforeEach(async ({ page }) => {
  await page.goto('/?scenario=demo');
  await page.getByRole('button', { name: 'Insights' }).click();
  await page.getByRole('button', { name: /^Period/ }).click();
  await page.getByRole('radio', { name: 'All time' }).click();
  await page.getByText('All years together').waitFor();
});

test('a tap on the care chart selects the month below it', async ({ page }) => {
  const chart = page.getByRole('img', { name: /^January: \d+/ });
  const { width } = await chart.boundingBox();

  await chart.click({ position: { x: (width * 4.5) / 12, y: 10 } });

  await expect(page.getByRole('button', { name: /^Watering · May: / })).toBeVisible();
});

test('a tap on the size chart opens the plants of the year below it', async ({ page }) => {
  const chart = page.getByRole('img', { name: /^Number of plants over time/ });
  const [firstYear] = (await chart.getAttribute('aria-label')).match(/\d{4}/);

  await chart.locator('svg').click({ position: { x: 1, y: 50 } });

  await expect(page.getByText(new RegExp(`^${firstYear}\\s·\\s\\d+\\splants?$`))).toBeVisible();
});
