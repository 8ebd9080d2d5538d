import type { Page } from '@playwright/test';

/** Deletes the preview's files and keeps its database. It leaves the app. */
export async function deleteBrowserFiles(page: Page) {
  // A page without the app holds no connection that would block the deletion.
  await page.goto('/metadata.json');
  await page.evaluate(
    () => new Promise((resolve) => (indexedDB.deleteDatabase('keyval-store').onsuccess = resolve)),
  );
}
