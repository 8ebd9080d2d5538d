import { zipSync } from 'fflate';

import { BYTES_PER_MEBIBYTE } from '../../../constants/archive';
import { MAX_EXPANDED_WORKBOOK_MEBIBYTES } from '../../../constants/spreadsheet/spreadsheetLimits';
import type { ReadHandle } from '../../services/FileStore';
import { ImportRefusalError } from '../importPlan';
import { readEntryBytes } from '../zip/zipEntry';
import { listZipEntries } from '../zip/zipReader';

const WORKBOOK_ENTRY_PATTERN = /^xl[/\\]workbook\.xml$/i;
const XML_ENTRY_PATTERN = /\.(?:xml|rels)$/i;

/**
 * Returns the workbook's XML entries as an uncompressed ZIP. SheetJS would inflate every entry,
 * pictures included, without a size limit or a checksum.
 */
export async function expandWorkbook(handle: ReadHandle): Promise<Uint8Array> {
  const entries = await listZipEntries(handle).catch((cause: unknown) => {
    throw new ImportRefusalError('spreadsheetUnreadable', 'Cannot list the ZIP entries', { cause });
  });
  if (!entries.some(({ name }) => WORKBOOK_ENTRY_PATTERN.test(name))) {
    throw new ImportRefusalError('spreadsheetUnreadable', 'The ZIP has no xl/workbook.xml');
  }

  const byteCount = entries.reduce((sum, entry) => sum + entry.byteSize, 0);
  const limit = MAX_EXPANDED_WORKBOOK_MEBIBYTES;
  if (byteCount > limit * BYTES_PER_MEBIBYTE) {
    throw new ImportRefusalError(
      'workbookTooLarge',
      `Expanded byteCount ${byteCount} exceeds ${limit} MiB`,
      { limit },
    );
  }

  const bytesByName: Record<string, Uint8Array> = {};
  for (const entry of entries.filter(({ name }) => XML_ENTRY_PATTERN.test(name))) {
    bytesByName[entry.name] = await readEntryBytes(handle, entry);
  }
  return zipSync(bytesByName, { level: 0 });
}
