import {
  assertSpreadsheetSize,
  detectImportFileType,
  hasSpreadsheetExtension,
  type ImportFileType,
} from '../../importExport/importFileType';
import type { PickedDocument } from '../../services/DocumentPicker';
import type { CommandContext } from '../CommandContext';

/** `archive` treats any file as an archive; `any` detects its type. */
export type ExpectedFileType = 'archive' | 'any';

export interface ImportFile {
  fileType: ImportFileType;
  document: PickedDocument;
}

/** Resolves to `null` when the user cancels. Refuses an oversized spreadsheet before copying it. */
export async function pickImportFile(
  { documentPicker, fileStore }: CommandContext,
  expectedFileType: ExpectedFileType,
): Promise<ImportFile | null> {
  const shouldDetectType = expectedFileType === 'any';
  const document = await documentPicker.pickDocument(({ fileName, byteSize }) => {
    if (shouldDetectType && hasSpreadsheetExtension(fileName)) assertSpreadsheetSize(byteSize ?? 0);
  });
  if (!document) return null;
  const fileType = shouldDetectType ? await detectImportFileType(fileStore, document) : 'archive';
  return { fileType, document };
}
