import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '../../src/utils/services/DocumentPicker';
import { withWriteHandle } from '../../src/utils/services/fileHandles';
import { FILE_CHUNK_BYTE_SIZE, type FileStore } from '../../src/utils/services/FileStore';

/** Copies the file from the browser's file input into `fileStore`. */
export function createBrowserDocumentPicker(fileStore: FileStore): DocumentPicker {
  return {
    async pickDocument(validateSelection) {
      const file = (await getDocumentAsync()).assets?.[0]?.file;
      if (!file) return null;
      validateSelection({ fileName: file.name, byteSize: file.size });

      const uri = fileStore.getFileUri('temporary', randomUUID());
      await withWriteHandle(fileStore, uri, async (handle) => {
        for (let byteOffset = 0; byteOffset < file.size; byteOffset += FILE_CHUNK_BYTE_SIZE) {
          const chunk = file.slice(byteOffset, byteOffset + FILE_CHUNK_BYTE_SIZE);
          await handle.writeBytes(new Uint8Array(await chunk.arrayBuffer()));
        }
      });
      return { uri, fileName: file.name };
    },
  };
}
