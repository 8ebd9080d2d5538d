import { expect } from '@playwright/test';
import { test } from '../helpers/browserTest';
import { getSettledBox } from '../helpers/getSettledBox';

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`the camera and the last photo share a 3:4 frame at ${viewport.width} pt`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await page.goto('/plant/demo-1?scenario=demo');
    await page.getByRole('button', { name: 'Add photo' }).first().click();
    await page.getByRole('button', { name: 'Match last photo' }).click();

    await getSettledBox(page.getByTestId('last-photo'));
    const overlayBox = await page.getByTestId('last-photo').boundingBox();
    expect(await page.locator('canvas').boundingBox()).toEqual(overlayBox);
    expect(overlayBox.width / overlayBox.height).toBeCloseTo(3 / 4, 3);
  });
}
