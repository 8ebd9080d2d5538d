import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { zipSync } from 'fflate';

import { BYTES_PER_MEBIBYTE } from '../../../../constants/archive';
import {
  MAX_EXPANDED_WORKBOOK_MEBIBYTES,
  MAX_SPREADSHEET_CELL_COUNT,
} from '../../../../constants/spreadsheet/spreadsheetLimits';
import type { TextEncoding } from '../../../../constants/tables/textEncodings';
import type { ReadHandle } from '../../../services/FileStore';
import { isWorkbookEntry } from '../../importFileType';
import { ImportRefusalError } from '../../ImportRefusalError';
import { readEntryBytes, type ZipEntry } from '../../zip/zipEntry';
import { listZipEntries } from '../../zip/zipReader';
import { defineEastAsianFormats } from './defineEastAsianFormats';
import { assertSheetRowCount } from './sheetLimits';
import { measureWorksheet } from './worksheetXml';

export interface ExpandedWorkbook {
  /** The workbook's XML entries as an uncompressed ZIP. */
  zipBytes: Uint8Array;
  /** So many rows have a cell far to the right that one array per row would exhaust the heap. */
  isSparse: boolean;
}

const XML_ENTRY_PATTERN = /\.(?:xml|rels)$/i;
const WORKSHEET_ENTRY_PATTERN = /^xl[/\\]worksheets[/\\].*\.xml$/i;
const STYLES_ENTRY_PATTERN = /^xl[/\\]styles\.xml$/i;

async function listXmlEntries(handle: ReadHandle): Promise<ZipEntry[]> {
  const entries = await listZipEntries(handle).catch((cause: unknown) => {
    throw new ImportRefusalError(
      'spreadsheetUnreadable',
      `Cannot list the entries of a ZIP file of ${handle.byteSize} bytes`,
      { cause },
    );
  });
  if (!entries.some(isWorkbookEntry)) {
    throw new ImportRefusalError(
      'spreadsheetUnreadable',
      `None of the ${entries.length} ZIP entries is "xl/workbook.xml"`,
    );
  }
  return entries.filter(({ name }) => XML_ENTRY_PATTERN.test(name));
}

function assertExpandedSize(entries: ZipEntry[]): void {
  const byteCount = entries.reduce((sum, entry) => sum + entry.byteSize, 0);
  const limit = MAX_EXPANDED_WORKBOOK_MEBIBYTES;
  if (byteCount > limit * BYTES_PER_MEBIBYTE) {
    const message = `Expanded byteCount ${byteCount} exceeds ${limit} MiB`;
    throw new ImportRefusalError('workbookTooLarge', message, { limit });
  }
}

/**
 * Inflates a workbook and checks its limits before any cell is parsed. SheetJS would inflate every
 * entry, pictures included, without a size limit or a checksum.
 */
export async function expandWorkbook(
  handle: ReadHandle,
  legacyEncoding: TextEncoding,
): Promise<ExpandedWorkbook> {
  const entries = await listXmlEntries(handle);
  assertExpandedSize(entries);

  const bytesByName: Record<string, Uint8Array> = {};
  let denseCellCount = 0;
  for (const entry of entries) {
    // Only ASCII markup is inspected, and Latin-1 preserves every other byte.
    let bytes = await readEntryBytes(handle, entry);
    if (WORKSHEET_ENTRY_PATTERN.test(entry.name)) {
      const size = measureWorksheet(latin1toString(bytes));
      assertSheetRowCount(size.rowCount);
      denseCellCount += size.denseCellCount;
    } else if (STYLES_ENTRY_PATTERN.test(entry.name)) {
      bytes = latin1fromString(defineEastAsianFormats(latin1toString(bytes), legacyEncoding));
    }
    bytesByName[entry.name] = bytes;
  }
  return {
    zipBytes: zipSync(bytesByName, { level: 0 }),
    isSparse: denseCellCount > MAX_SPREADSHEET_CELL_COUNT,
  };
}
