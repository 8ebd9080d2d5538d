import { expect } from '@playwright/test';
import { test } from '../helpers/browserTest';
import { getSettledBox } from '../helpers/getSettledBox';

test('a plant and its watering survive a reload', async ({ page }) => {
  await page.goto('/?scenario=empty');
  await page.getByRole('button', { name: 'Add plant' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Echeveria Lola');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Water now' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.reload();
  await page.getByRole('button', { name: /^Echeveria Lola/ }).click();
  await page.getByRole('button', { name: /No intervals set/ }).click();

  await expect(page.getByText('Last watered today')).toBeVisible();
});

test('a long press starts multi-select', async ({ page }) => {
  await page.goto('/?scenario=demo');

  await page.getByRole('button', { name: /^Aeonium/ }).click({ delay: 1000 });

  await expect(page.getByText('1 selected')).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a long press and a tap select two plants', async ({ page, context }) => {
    await page.goto('/?scenario=demo');
    const { x, y } = await getSettledBox(
      page.getByRole('button', { name: /^Haworthiopsis/ }).first(),
    );
    const session = await context.newCDPSession(page);

    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x: x + 100, y: y + 30 }],
    });
    await page.getByText('1 selected').waitFor();
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await page
      .getByRole('checkbox', { name: /^Mammillaria/ })
      .first()
      .tap();

    await expect(page.getByText('2 selected')).toBeVisible();
  });
});
