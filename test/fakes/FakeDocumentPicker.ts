import { randomUUID } from 'node:crypto';

import type {
  DocumentPicker,
  DocumentSelection,
  PickedDocument,
} from '../../src/utils/services/DocumentPicker';
import { withWriteHandle } from '../../src/utils/services/fileHandles';
import type { FileStore } from '../../src/utils/services/FileStore';

export class FakeDocumentPicker implements DocumentPicker {
  /** The file that the user picks; `null` cancels the picker. */
  selectedFile: { fileName: string; bytes: Uint8Array } | null = null;

  constructor(private readonly fileStore: FileStore) {}

  async pickDocument(
    validateSelection: (selection: DocumentSelection) => void,
  ): Promise<PickedDocument | null> {
    if (!this.selectedFile) return null;
    const { fileName, bytes } = this.selectedFile;
    validateSelection({ fileName, byteSize: bytes.length });
    const uri = this.fileStore.getFileUri('temporary', randomUUID());
    await withWriteHandle(this.fileStore, uri, (handle) => handle.writeBytes(bytes));
    return { uri, fileName };
  }
}
