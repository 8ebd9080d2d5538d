import { expect } from '@playwright/test';
import { test } from '../helpers/browserTest';
import { getSettledBox } from '../helpers/getSettledBox';

const findButton = (page, name) => page.getByRole('button', { name, exact: true });

test.beforeEach(({ page }) => page.goto('/?scenario=demo'));

test('a double tap waters one plant', async ({ page }) => {
  await findButton(page, 'Water Haworthiopsis fasciata').dblclick();

  await expect(findButton(page, 'Water Haworthiopsis fasciata')).toHaveCount(0);
  await expect(findButton(page, 'Water Mammillaria hahniana')).toBeVisible();
});

test('a double tap on Cancel closes one screen', async ({ page }) => {
  await findButton(page, /^Haworthiopsis/)
    .first()
    .click();
  await findButton(page, 'Edit plant').click();

  await findButton(page, 'Cancel').dblclick();

  await expect(findButton(page, 'Edit plant')).toBeVisible();
});

test('a double tap leaves open the sheet that it opened', async ({ page }) => {
  await findButton(page, /^Sort by/).dblclick({ delay: 80 });

  await page.getByRole('radio', { name: 'Date added' }).click();

  await expect(findButton(page, /^Sort by: Date added/)).toBeVisible();
});

test('a tap on the backdrop closes a sheet', async ({ page }) => {
  await findButton(page, /^Sort by/).click();
  await page.getByRole('radio', { name: 'Date added' }).click({ trial: true });

  await page.mouse.click(195, 10);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a sheet that is dragged off the screen does not block the app', async ({ page }) => {
  await findButton(page, /^Sort by/).click();
  const { y } = await getSettledBox(page.getByRole('heading', { name: 'Sort by' }));
  await page.mouse.move(195, y);
  await page.mouse.down();
  await page.mouse.move(195, 1000, { steps: 10 });
  await page.mouse.up();

  await page.mouse.click(195, 10);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the Close button closes a sheet', async ({ page }) => {
  await findButton(page, /^Sort by/).click();

  await findButton(page, 'Close').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a second tap just above the tab bar waters the next plant', async ({ page }) => {
  const button = await getSettledBox(findButton(page, 'Water Haworthiopsis fasciata'));
  const tabBar = await page.getByRole('tablist').boundingBox();
  const [x, y] = [button.x + button.width / 2, button.y + button.height / 2];
  await page.setViewportSize({ width: 390, height: Math.round(y + 44 + tabBar.height) });
  await page.mouse.click(x, y);
  await findButton(page, 'Undo').click({ trial: true });

  await page.mouse.click(x, y);

  await expect(findButton(page, /^Water (Haworthiopsis|Mammillaria)/)).toHaveCount(0);
});
