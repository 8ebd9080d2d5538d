import type { Locator } from '@playwright/test';

/** While `click` waits for a disabled control, it scrolls the control to each edge of the screen. */
export async function clickWhenEnabled(control: Locator) {
  await control.and(control.page().locator(':not([aria-disabled="true"])')).click();
}
