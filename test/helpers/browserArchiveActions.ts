import type { Page } from '@playwright/test';

/** Presses the button that opens the file picker, and picks a ZIP file with `bytes`. */
export async function chooseArchive(page: Page, buttonName: string, bytes: Uint8Array) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'ledger-20270108.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(bytes),
  });
}
