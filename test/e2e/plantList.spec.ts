import { expect, type Page } from '@playwright/test';
import { test } from '../helpers/browserTest';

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
  await expect(heading).toBeInViewport();
  expect((await heading.boundingBox()).y).toBeLessThan(100);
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
  const { y: expectedY } = await chip.boundingBox();

  await chip.click();

  await expect(page.getByText('Showing only: Dormant')).toBeInViewport();
  expect((await chip.boundingBox()).y).toBe(expectedY);
});
