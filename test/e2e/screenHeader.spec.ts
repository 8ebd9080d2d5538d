import { expect } from '@playwright/test';
import { test } from '../helpers/browserTest';
import { getSettledBox } from '../helpers/getSettledBox';

const TITLES_BY_WIDER_SIDE = { leading: 'New plant', trailing: 'Insights' };

for (const [side, name] of Object.entries(TITLES_BY_WIDER_SIDE)) {
  test(`centers the title on the screen beside a wide ${side} control`, async ({ page }) => {
    await page.goto('/?scenario=demo');

    await page.getByRole('button', { name, exact: true }).click();

    const { x, width } = await getSettledBox(page.getByRole('heading', { name, exact: true }));
    expect(Math.abs(x + width / 2 - page.viewportSize().width / 2)).toBeLessThanOrEqual(1);
  });
}
