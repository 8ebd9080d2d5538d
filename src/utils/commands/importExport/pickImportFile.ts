import {
  assertSpreadsheetSize,
  detectImportFileType,
  hasSpreadsheetExtension,
  type ImportFileType,
} from '../../importExport/importFileType';
import type { PickedDocument } from '../../services/DocumentPicker';
import type { CommandContext } from '../CommandContext';

export interface ImportFile {
  fileType: ImportFileType;
  document: PickedDocument;
}

/** Resolves to `null` when the user cancels. Refuses an oversized spreadsheet before copying it. */
export async function pickImportFile(
  { documentPicker, fileStore }: CommandContext,
  expectedFileType: ImportFileType,
): Promise<ImportFile | null> {
  const document = await documentPicker.pickDocument(({ fileName, byteSize }) => {
    if (hasSpreadsheetExtension(fileName)) assertSpreadsheetSize(byteSize ?? 0);
  });
  if (!document) return null;
  return { fileType: await detectImportFileType(fileStore, document, expectedFileType), document };
}
