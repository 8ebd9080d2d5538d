import { readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';
import { unzipSync } from 'fflate';

import { createLongArchive } from '../fixtures/zipFixtures';
import { chooseArchive } from '../helpers/browserArchiveActions';
import { test } from '../helpers/browserTest';

async function openSettings(page: Page) {
  await page.goto('/?scenario=demo');
  await page.getByRole('tab', { name: 'Settings' }).click({ timeout: 90_000 });
}

/** Returns the text of the CSV files of an export, and returns to Settings. */
async function exportTables(page: Page) {
  await page.getByRole('button', { name: 'Export ZIP' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Create backup' }).click();
  const archive = readFileSync(await (await download).path());
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  const tables = unzipSync(archive, { filter: ({ name }) => name.endsWith('.csv') });
  return Object.values(tables).map((bytes) => Buffer.from(bytes).toString());
}

/** Reads the keys of the IndexedDB store in which the preview keeps its files. */
function listPhotoUris(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('keyval-store'));
    const uris = await getResult(database.transaction('keyval').objectStore('keyval').getAllKeys());
    return uris.filter((uri) => uri.includes('/photos/'));
  });
}

test('closing the page during an import leaves the collection unchanged', async ({
  context,
  page,
}) => {
  await openSettings(page);
  const initialTables = await exportTables(page);
  const initialPhotoUris = await listPhotoUris(page);
  await chooseArchive(page, 'Import ZIP', createLongArchive());
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await expect
    .poll(async () => (await listPhotoUris(page)).length, { intervals: [20] })
    .toBeGreaterThan(initialPhotoUris.length + 10);

  await page.close();
  const reopenedPage = await context.newPage();
  await openSettings(reopenedPage);

  expect(await exportTables(reopenedPage)).toEqual(initialTables);
  expect(await listPhotoUris(reopenedPage)).toEqual(initialPhotoUris);
});
