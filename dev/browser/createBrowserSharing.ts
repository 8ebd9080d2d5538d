import type { FileStore } from '../../src/utils/services/FileStore';
import type { Sharing } from '../../src/utils/services/Sharing';

export function createBrowserSharing(fileStore: FileStore): Sharing {
  return { shareFile: async (uri) => void (await fileStore.getByteSize(uri)) };
}
