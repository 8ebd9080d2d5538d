import { expect } from '@playwright/test';
import { createI18n } from '../../src/utils/localization/createI18n';
import { test } from '../helpers/browserTest';
import { listLayoutFaults } from '../helpers/listLayoutFaults';

const { t } = createI18n('de');

const PLANT_PATH = '/plant/demo-3';

const SCREENS = [
  { name: 'the list', path: '/', role: 'tab', labelKey: 'plants.title' },
  { name: 'the calendar', path: '/', role: 'tab', labelKey: 'calendar.title' },
  { name: 'Settings', path: '/', role: 'tab', labelKey: 'settings.title' },
  { name: 'the care log', path: PLANT_PATH, role: 'tab', labelKey: 'careLog.title' },
  { name: 'the plant form', path: PLANT_PATH, role: 'button', labelKey: 'plantForm.editTitle' },
  {
    name: 'the watering sheet',
    path: PLANT_PATH,
    role: 'button',
    labelKey: 'watering.waterNow',
    headingKey: 'suggestion.wateredToday',
  },
];

test.use({ locale: 'de', viewport: { width: 320, height: 640 } });

for (const { name, path, role, labelKey, headingKey } of SCREENS) {
  test(`${name} has no layout fault at 320 pt and a text scale of 2`, async ({ page }) => {
    await page.goto(`${path}?scenario=demo&textScale=2`);

    await page
      .getByRole(role, { name: t(labelKey) })
      .first()
      .click();
    await page
      .getByRole('heading', { name: headingKey && t(headingKey) })
      .first()
      .waitFor();

    await expect.poll(() => listLayoutFaults(page)).toEqual([]);
  });
}

test('"Select all" stays on the screen at 320 pt and a text scale of 2', async ({ page }) => {
  await page.goto('/?scenario=demo&textScale=2');
  await page
    .getByRole('button', { name: /^Haworthiopsis fasciata ·/ })
    .first()
    .click({ delay: 900 });

  await expect(page.getByRole('button', { name: t('selection.selectAll') })).toBeInViewport({
    ratio: 1,
  });
});
