import { expect, type Page } from '@playwright/test';
import { test } from '../helpers/browserTest';
import { getSettledBox } from '../helpers/getSettledBox';

async function jumpToLetter(page: Page, letter: string) {
  await page.getByRole('button', { name: 'Jump to letter' }).click();
  await page.getByRole('button', { name: letter, exact: true }).click();
}

test('a letter jump puts the first genus of the letter directly below the search', async ({
  page,
}) => {
  await page.goto('/?scenario=largeCollection');

  await jumpToLetter(page, 'M');

  const heading = page.getByRole('heading', { name: 'Mammillaria' });
  expect((await getSettledBox(heading)).y).toBeLessThan(100);
});

test('scrolling up after a letter jump moves the rows by the scrolled distance', async ({
  page,
}) => {
  const scrollDistance = 200;
  const rows = page.getByRole('button', { name: /No\. \d+/ });
  const getRowTops = () =>
    rows.evaluateAll((elements) =>
      Object.fromEntries(elements.map((row) => [row.ariaLabel, row.getBoundingClientRect().top])),
    );
  await page.goto('/?scenario=largeCollection');
  await jumpToLetter(page, 'M');
  await page.getByRole('heading', { name: 'Mammillaria' }).hover();
  // FlashList suspends its offset correction for a moment after a jump.
  await page.waitForTimeout(1000);

  for (let stepIndex = 0; stepIndex < 8; stepIndex += 1) {
    const [label, top] = Object.entries(await getRowTops()).find(([, y]) => y > 100 && y < 400);
    await page.mouse.wheel(0, -scrollDistance);

    await expect
      .poll(async () => (await getRowTops())[label] - top)
      .toBeCloseTo(scrollDistance, -1);
  }
});

test('a visible toast moves above a filter bar that appears', async ({ page }) => {
  await page.goto('/?scenario=demo');
  await page.getByRole('button', { name: 'Water all' }).click();
  const undoButton = page.getByRole('button', { name: 'Undo' });
  await undoButton.waitFor();

  await page.getByRole('checkbox', { name: 'Living' }).click();

  const bar = await getSettledBox(page.getByRole('button', { name: 'Show all plants' }));
  await expect
    .poll(() => undoButton.evaluate((button) => button.getBoundingClientRect().bottom))
    .toBeLessThan(bar.y);
});

test('scrolling hides the title and keeps the search in view', async ({ page }) => {
  await page.goto('/?scenario=demo');
  await page.getByRole('heading', { name: 'Time to Water' }).hover();

  await page.mouse.wheel(0, 300);

  await expect(page.getByRole('heading', { name: 'Plants', exact: true })).not.toBeInViewport();
  await expect(page.getByRole('searchbox')).toBeInViewport({ ratio: 1 });
});

test('a status chip keeps its position when its filter shortens the list', async ({ page }) => {
  await page.goto('/?scenario=demo');
  const chip = page.getByRole('checkbox', { name: 'Dormant' });
  await chip.evaluate((element) => element.scrollIntoView({ block: 'start' }));
  const { y: expectedY } = await getSettledBox(chip);

  await chip.click();

  await expect(page.getByText('Showing only: Dormant')).toBeInViewport();
  expect((await getSettledBox(chip)).y).toBe(expectedY);
});
