import { BYTES_PER_MEBIBYTE } from '../../constants/archive';
import { MAX_SPREADSHEET_MEBIBYTES } from '../../constants/spreadsheet/spreadsheetLimits';
import { reportError } from '../common/reportError';
import type { PickedDocument } from '../services/DocumentPicker';
import { withReadHandle } from '../services/fileHandles';
import type { FileStore, ReadHandle } from '../services/FileStore';
import { ImportRefusalError } from './ImportRefusalError';
import type { ZipEntry } from './zip/zipEntry';
import { listZipEntries } from './zip/zipReader';

export type ImportFileType = 'archive' | 'spreadsheet';

const SPREADSHEET_EXTENSION_PATTERN = /\.(csv|tsv|txt|xls[xmb]?|ods|numbers)$/i;
const ARCHIVE_EXTENSION_PATTERN = /\.zip$/i;
const WORKBOOK_ENTRY_PATTERN = /^xl[/\\]workbook\.xml$/i;
const PLANT_TABLE_ENTRY_PATTERN = /(?:^|[/\\])plants\.csv$/i;
const ZIP_SIGNATURE = 'PK\x03\x04';

export function hasSpreadsheetExtension(fileName: string): boolean {
  return SPREADSHEET_EXTENSION_PATTERN.test(fileName);
}

export async function hasZipSignature(handle: ReadHandle): Promise<boolean> {
  const leadingBytes = await handle.readBytes(0, ZIP_SIGNATURE.length);
  return String.fromCharCode(...leadingBytes) === ZIP_SIGNATURE;
}

export function assertSpreadsheetSize(byteSize: number): void {
  const limit = MAX_SPREADSHEET_MEBIBYTES;
  if (byteSize > limit * BYTES_PER_MEBIBYTE) {
    const message = `byteSize ${byteSize} exceeds ${limit} MiB`;
    throw new ImportRefusalError('spreadsheetTooLarge', message, { limit });
  }
}

export function isWorkbookEntry({ name }: ZipEntry): boolean {
  return WORKBOOK_ENTRY_PATTERN.test(name);
}

/** Returns `null` when the ZIP's entries do not decide its type. */
async function detectZipType(handle: ReadHandle): Promise<ImportFileType | null> {
  // Listing a large backup takes seconds.
  if (handle.byteSize > MAX_SPREADSHEET_MEBIBYTES * BYTES_PER_MEBIBYTE) return null;
  try {
    const entries = await listZipEntries(handle);
    if (entries.some(isWorkbookEntry)) return 'spreadsheet';
    return entries.some(({ name }) => PLANT_TABLE_ENTRY_PATTERN.test(name)) ? 'archive' : null;
  } catch (error) {
    reportError(error);
    return null;
  }
}

/**
 * The content comes first, because some apps drop or replace the extension. A file of any other
 * kind gets `expectedFileType`, whose screen refuses it.
 */
export async function detectImportFileType(
  fileStore: FileStore,
  { uri, fileName }: PickedDocument,
  expectedFileType: ImportFileType,
): Promise<ImportFileType> {
  return withReadHandle(fileStore, uri, async (handle) => {
    const isZip = await hasZipSignature(handle);
    const zipType = isZip ? await detectZipType(handle) : null;
    if (zipType) return zipType;
    if (hasSpreadsheetExtension(fileName)) return 'spreadsheet';
    if (isZip || ARCHIVE_EXTENSION_PATTERN.test(fileName)) return 'archive';
    return fileName.includes('.') ? expectedFileType : 'spreadsheet';
  });
}
