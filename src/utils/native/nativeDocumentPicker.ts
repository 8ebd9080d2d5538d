import type { DocumentPicker } from '../services/DocumentPicker';

export const nativeDocumentPicker: DocumentPicker = { pickDocument: async () => null };
