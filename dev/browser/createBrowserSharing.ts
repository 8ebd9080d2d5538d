import { withReadHandle } from '../../src/utils/services/fileHandles';
import type { FileStore } from '../../src/utils/services/FileStore';
import type { Sharing } from '../../src/utils/services/Sharing';

/** A download stands in for both the share sheet and the directory picker. */
export function createBrowserSharing(fileStore: FileStore): Sharing {
  async function downloadFile(uri: string): Promise<void> {
    const bytes = await withReadHandle(fileStore, uri, (handle) =>
      handle.readBytes(0, handle.byteSize),
    );
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>]));
    link.download = uri.slice(uri.lastIndexOf('/') + 1);
    link.click();
    URL.revokeObjectURL(link.href);
  }

  return {
    shareFile: downloadFile,
    async saveToDirectory(uri) {
      await downloadFile(uri);
      return true;
    },
  };
}
