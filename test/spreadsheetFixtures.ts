import { readFileSync } from 'node:fs';
import path from 'node:path';
import { utils, type WorkBook, write } from '@e965/xlsx';
import type { CommandContext } from '../src/utils/commands/CommandContext';
import { importSpreadsheet } from '../src/utils/commands/importSpreadsheet';
import { withWriteHandle } from '../src/utils/importExport/fileHandles';
import { createTestContext } from './createTestContext';
import { seedCollection } from './recordFixtures';

export function readSpreadsheetFixture(fileName: string) {
  return readFileSync(path.join(__dirname, 'fixtures', 'spreadsheets', fileName));
}

/** A cell is a value or a SheetJS cell object. */
export function createWorkbookBytes(
  rowsBySheetName: Record<string, unknown[][]>,
  editWorkbook?: (workbook: WorkBook) => void,
) {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  }
  editWorkbook?.(workbook);
  return new Uint8Array(write(workbook, { type: 'array', compression: true }));
}

async function writeDocument({ fileStore }: CommandContext, content: string | Uint8Array) {
  const uri = fileStore.getFileUri('temporary', 'picked');
  await withWriteHandle(fileStore, uri, (handle) => handle.writeBytes(Buffer.from(content)));
  return { uri, fileName: 'plants.csv' };
}

/** Imports a file into an empty, unlocked collection with the proposed mapping. */
export async function importContent(content: string | Uint8Array, locale = 'en-US') {
  const context = await createTestContext();
  await seedCollection(context.database, { isUnlocked: true });
  return importSpreadsheet(context, await writeDocument(context, content), {
    locale,
    currency: 'USD',
  });
}

/** Imports `lines` as a UTF-8 file with a byte-order mark. */
export function importLines(...lines: string[]) {
  return importContent(`\ufeff${lines.join('\n')}`);
}

export async function importNames(...lines: string[]) {
  const { plants } = await importLines(...lines);
  return plants.map(({ name }) => name);
}
