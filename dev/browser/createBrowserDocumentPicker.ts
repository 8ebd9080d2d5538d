import type { DocumentPicker } from '../../src/utils/services/DocumentPicker';
import type { FileStore } from '../../src/utils/services/FileStore';

export function createBrowserDocumentPicker(fileStore: FileStore): DocumentPicker {
  return { pickDocument: async () => fileStore && null };
}
