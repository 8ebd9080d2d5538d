import { expect } from '@playwright/test';
import { test } from '../helpers/browserTest';
import { getSettledBox } from '../helpers/getSettledBox';

test('two quick taps on + step into a season without an interval', async ({ page }) => {
  const pressButton = (name) => page.getByRole('button', { name, exact: true }).click();
  await page.clock.setSystemTime(new Date('2026-11-27T12:00'));
  await page.goto('/?scenario=empty');
  await pressButton('Add plant');
  await page.getByRole('textbox', { name: 'Name' }).fill('Agave');
  await pressButton('Save');
  await pressButton(/No intervals set/);
  await pressButton('Set intervals');
  await page.getByLabel('Autumn interval in days').fill('7');
  await pressButton('Save');
  await pressButton('Water now');
  const laterButton = page.getByRole('button', { name: 'One day later' });
  const initialBox = await getSettledBox(laterButton);

  await laterButton.dblclick({ delay: 80 });

  await expect(page.getByText(/6 December/)).toBeVisible();
  expect(await getSettledBox(laterButton)).toEqual(initialBox);
});
