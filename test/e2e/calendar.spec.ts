import { expect } from '@playwright/test';
import { test } from '../helpers/browserTest';
import { getSettledBox } from '../helpers/getSettledBox';

test.beforeEach(async ({ page }) => {
  await page.goto('/?scenario=demo');
  await page.getByRole('tab', { name: 'Calendar' }).click();
});

function findMonthHeading(page, monthOffset) {
  const now = new Date();
  const month = new Date(now.getFullYear(), now.getMonth() + monthOffset);
  const name = month.toLocaleDateString('en-GB', { month: 'long', year: 'numeric' });
  return page.getByRole('heading', { name, exact: true });
}

function findDay(page) {
  return page.getByRole('button', { name: /^15 \w+ \d{4}/ });
}

/** Leaves the pointer down. */
async function dragMonthLeft(page) {
  const { y } = await getSettledBox(findDay(page));
  await page.mouse.move(300, y + 20);
  await page.mouse.down();
  await page.mouse.move(150, y + 20, { steps: 10 });
}

test('the month follows a drag', async ({ page }) => {
  const { x: startX } = await getSettledBox(findDay(page));

  await dragMonthLeft(page);

  await expect.poll(async () => (await findDay(page).boundingBox()).x).toBeLessThan(startX - 100);
});

test('a swipe that ends over a day shows the next month', async ({ page }) => {
  await dragMonthLeft(page);

  await page.mouse.up();

  await expect(findMonthHeading(page, 1)).toBeVisible();
  await expect(findDay(page)).toBeInViewport({ ratio: 1 });
});

test('each of 12 quick taps at the position of an arrow advances the month', async ({ page }) => {
  const { x, y } = await getSettledBox(page.getByRole('button', { name: 'Next month' }));

  await page.mouse.click(x + 22, y + 22, { clickCount: 12 });

  await expect(findMonthHeading(page, 12)).toBeVisible();
  await expect(findDay(page)).toBeInViewport({ ratio: 1 });
});
