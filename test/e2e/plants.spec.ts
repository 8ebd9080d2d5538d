import { expect, test } from '@playwright/test';

test('a plant and its watering survive a reload', async ({ page }) => {
  await page.goto('/?scenario=empty');
  await page.getByRole('button', { name: 'Add plant' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Echeveria Lola');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Water now' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.reload();
  await page.getByRole('button', { name: /^Echeveria Lola/ }).click();

  await expect(page.getByText('Last watered today')).toBeVisible();
});

test('a long press starts multi-select', async ({ page }) => {
  await page.goto('/?scenario=demo');

  await page.getByRole('button', { name: /^Aeonium/ }).click({ delay: 1000 });

  await expect(page.getByText('1 selected')).toBeVisible();
});

test('a double tap waters one plant', async ({ page }) => {
  await page.goto('/?scenario=demo');

  await page.getByRole('button', { name: 'Water Haworthiopsis fasciata' }).dblclick();

  await expect(page.getByText('1 plant watered')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Water Mammillaria hahniana' })).toBeVisible();
});

test('a tap on the backdrop closes a sheet', async ({ page }) => {
  await page.goto('/?scenario=demo');
  await page.getByRole('button', { name: 'Sort by: Name' }).click();
  await page.getByRole('radio', { name: 'Date added' }).click({ trial: true });

  await page.mouse.click(195, 40);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a long press and a tap select two plants', async ({ page, context }) => {
    await page.goto('/?scenario=demo');
    const { x, y } = await page
      .getByRole('button', { name: /^Haworthiopsis/ })
      .first()
      .boundingBox();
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
