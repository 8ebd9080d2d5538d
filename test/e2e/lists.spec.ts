import { expect } from '@playwright/test';
import { test } from '../helpers/browserTest';
import { getSettledBox } from '../helpers/getSettledBox';

const ROW_SELECTOR = '[aria-label*=" · "]';

test('the list survives a search text that changes every 40 ms', async ({ page }) => {
  await page.goto('/?scenario=demo');
  await page.getByRole('searchbox').click();

  for (let iteration = 0; iteration < 12; iteration += 1) {
    for (const key of ['h', 'a', 'w', 'Backspace', 'Backspace', 'Backspace']) {
      await page.keyboard.press(key, { delay: 40 });
    }
  }

  await expect(page.getByRole('heading', { name: 'Time to Water' })).toBeVisible();
});

test('a covered list mounts no further rows', async ({ page }) => {
  await page.goto('/?scenario=largeCollection');

  await page.locator(ROW_SELECTOR).first().click({ timeout: 90_000 });
  await page.getByRole('button', { name: 'Edit plant' }).click({ trial: true });

  expect(await page.locator(ROW_SELECTOR).count()).toBeLessThan(50);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, viewport: { width: 390, height: 560 } });

  /** Drags `locator` upward with a finger, and returns the distance by which it moved. */
  async function measureTouchScroll(page, locator) {
    const { x, y } = await getSettledBox(locator);
    const session = await page.context().newCDPSession(page);
    const dispatchTouch = (type, ...touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await dispatchTouch('touchStart', { x: x + 20, y: y + 20 });
    for (let distance = 0; distance < 100; distance += 20) {
      await dispatchTouch('touchMove', { x: x + 20, y: y - distance });
    }
    await dispatchTouch('touchEnd');
    return y - (await locator.boundingBox()).y;
  }

  test('a drag on a row scrolls the list', async ({ page }) => {
    await page.goto('/?scenario=demo');

    const distance = await measureTouchScroll(page, page.locator(ROW_SELECTOR).first());

    expect(distance).toBeGreaterThan(10);
  });

  test('a drag on the month grid scrolls the calendar', async ({ page }) => {
    await page.goto('/?scenario=demo');
    await page.getByRole('tab', { name: 'Calendar' }).click();

    const distance = await measureTouchScroll(
      page,
      page.getByRole('button', { name: /\b15 / }).first(),
    );

    expect(distance).toBeGreaterThan(10);
  });
});
