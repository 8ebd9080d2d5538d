import { defineScreenshots } from './screenshotTest';

/** With large text, the chip has the shorter label. */
function createFilterChipPattern(t) {
  return new RegExp(`^(${t('plants.sections.all')}|${t('plants.filter')})$`);
}

defineScreenshots(
  'calendar',
  async ({ t, openApp, openTab, pressButton, findByRole, captureScreen }) => {
    await openApp();
    await openTab(t('calendar.title'));
    await captureScreen('calendar');
    await pressButton(createFilterChipPattern(t));
    await captureScreen('calendar-filter');
    await findByRole('searchbox', t('common.search')).fill('Haworthiopsis');
    await findByRole('radio', /Haworthiopsis/).click();
    await pressButton(t('calendar.previousMonth'));
    await captureScreen('calendar-filtered');
    await pressButton(t('plants.clearFilters'));
    await pressButton(createFilterChipPattern(t));
    await findByRole('radio', t('careType.repotting')).click();
    await captureScreen('calendar-no-results');
  },
);

defineScreenshots(
  'calendar of a large collection',
  async ({ page, t, openApp, openTab, pressButton, findByRole, scrollBy, captureScreen }) => {
    await openApp('scenario=largeCollection');
    await openTab(t('calendar.title'));
    await captureScreen('calendar-due-counts');
    await pressButton(t('calendar.previousMonth'));
    await captureScreen('calendar-groups');
    await page.locator('[aria-expanded="false"]:visible').first().click();
    await scrollBy(300);
    await captureScreen('calendar-group-expanded');
    await pressButton(createFilterChipPattern(t));
    await pressButton(t('fields.location'));
    await captureScreen('calendar-locations');
    await findByRole('radio', /^Shelf 2,/).click();
    await pressButton(t('calendar.nextMonth'));
    await captureScreen('calendar-location');
  },
);
