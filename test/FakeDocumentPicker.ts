import type { DocumentPicker, PickedDocument } from '../src/utils/services/DocumentPicker';
import type { FileStore } from '../src/utils/services/FileStore';

export class FakeDocumentPicker implements DocumentPicker {
  constructor(private readonly fileStore: FileStore) {}

  async pickDocument(): Promise<PickedDocument | null> {
    return null;
  }
}
