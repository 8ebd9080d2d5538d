import type { TextEncoding } from '../../../../constants/tables/textEncodings';
import { readBytesInChunks } from '../../../services/fileHandles';
import type { ReadHandle } from '../../../services/FileStore';
import { assertSpreadsheetSize, hasZipSignature } from '../../importFileType';
import { ImportRefusalError } from '../../ImportRefusalError';
import { decodeText } from '../../tables/decodeText';
import { findHeaderIndex } from '../mapping/findHeaderIndex';
import { getDataRows, type Sheet, type Spreadsheet } from '../spreadsheet';
import { expandWorkbook } from './expandWorkbook';
import { readTextSheet } from './readTextSheet';
import type * as WorkbookModule from './readWorkbookSheets';
import { assertDataRowCount } from './sheetLimits';

interface FileContents extends Pick<Spreadsheet, 'encodingAmbiguity'> {
  sheets: Sheet[];
}

async function readWorkbook(
  handle: ReadHandle,
  legacyEncoding: TextEncoding,
): Promise<FileContents> {
  const workbook = await expandWorkbook(handle, legacyEncoding);
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- loads SheetJS on demand
  const { readWorkbookSheets }: typeof WorkbookModule = require('./readWorkbookSheets');
  return { sheets: readWorkbookSheets(workbook), encodingAmbiguity: null };
}

async function readTextFile(
  handle: ReadHandle,
  legacyEncoding: TextEncoding,
): Promise<FileContents> {
  const bytes = await readBytesInChunks(handle, 0, handle.byteSize);
  const { text, encodingAmbiguity } = decodeText(bytes, legacyEncoding);
  return { sheets: [readTextSheet(text)], encodingAmbiguity };
}

async function readContents(
  handle: ReadHandle,
  legacyEncoding: TextEncoding,
): Promise<FileContents> {
  const readFile = (await hasZipSignature(handle)) ? readWorkbook : readTextFile;
  try {
    return await readFile(handle, legacyEncoding);
  } catch (cause) {
    if (cause instanceof ImportRefusalError) throw cause;
    throw new ImportRefusalError(
      'spreadsheetUnreadable',
      `Cannot parse a file of ${handle.byteSize} bytes: ${String(cause)}`,
      { cause },
    );
  }
}

/** Reads a CSV, TSV or .xlsx file, whatever its extension. Rejects with `ImportRefusalError`. */
export async function readSpreadsheet(
  handle: ReadHandle,
  fileName: string,
  legacyEncoding: TextEncoding,
): Promise<Spreadsheet> {
  assertSpreadsheetSize(handle.byteSize);
  const { sheets, encodingAmbiguity } = await readContents(handle, legacyEncoding);
  const [firstSheet, ...otherSheets] = sheets.filter((sheet) => {
    const dataRowCount = getDataRows(sheet, findHeaderIndex(sheet)).length;
    assertDataRowCount(dataRowCount);
    return dataRowCount > 0;
  });
  if (!firstSheet) throw new ImportRefusalError('noRows', `"${fileName}" has no data rows`);
  return { fileName, sheets: [firstSheet, ...otherSheets], encodingAmbiguity };
}
