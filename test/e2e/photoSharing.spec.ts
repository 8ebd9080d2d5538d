import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { test } from '../helpers/browserTest';
import { clickWhenEnabled } from '../helpers/clickWhenEnabled';

test.use({ deviceScaleFactor: 2.625 });

/** Shares with two taps from Compare, and returns the file's bytes. */
async function shareComparison(page, { colorScheme = 'light', textScale = 1 } = {}) {
  await page.emulateMedia({ colorScheme });
  await page.goto(`/plant/demo-3?scenario=demo&textScale=${textScale}`);
  await clickWhenEnabled(page.getByRole('button', { name: 'Compare' }));
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share' }).click();
  await page.getByRole('button', { name: 'Share image' }).click();
  return readFileSync(await (await download).path());
}

test('a shared comparison is a JPEG of 1080 by 1350 pixels', async ({ page }) => {
  const bytes = await shareComparison(page);

  const size = await page.evaluate(async (base64) => {
    const response = await fetch(`data:image/jpeg;base64,${base64}`);
    const { width, height } = await createImageBitmap(await response.blob());
    return { width, height };
  }, bytes.toString('base64'));
  expect(size).toEqual({ width: 1080, height: 1350 });
});

test('the theme and the text size do not change a shared image', async ({ page }) => {
  const expectedBytes = await shareComparison(page);

  const bytes = await shareComparison(page, { colorScheme: 'dark', textScale: 2 });

  expect(bytes.equals(expectedBytes)).toBe(true);
});
