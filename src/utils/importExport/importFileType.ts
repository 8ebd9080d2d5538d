import { BYTES_PER_MEBIBYTE } from '../../constants/archive';
import { MAX_SPREADSHEET_MEBIBYTES } from '../../constants/spreadsheet/spreadsheetLimits';
import type { PickedDocument } from '../services/DocumentPicker';
import { withReadHandle } from '../services/fileHandles';
import type { FileStore, ReadHandle } from '../services/FileStore';
import { ImportRefusalError } from './importPlan';

export type ImportFileType = 'archive' | 'spreadsheet';

const SPREADSHEET_EXTENSION_PATTERN = /\.(csv|tsv|txt|xls[xmb]?|ods|numbers)$/i;
const ARCHIVE_EXTENSION_PATTERN = /\.zip$/i;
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

/** The extension comes first because a workbook is a ZIP file too. Some apps drop the extension. */
export async function detectImportFileType(
  fileStore: FileStore,
  { uri, fileName }: PickedDocument,
): Promise<ImportFileType> {
  if (hasSpreadsheetExtension(fileName)) return 'spreadsheet';
  if (ARCHIVE_EXTENSION_PATTERN.test(fileName)) return 'archive';
  const isZip = await withReadHandle(fileStore, uri, hasZipSignature);
  return isZip ? 'archive' : 'spreadsheet';
}
