import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { yieldIfDue } from '../../common/taskControl';
import type { FileStore, StorageDirectory } from '../../services/FileStore';
import { runFileWrite } from '../runFileWrite';

const PURGEABLE_DIRECTORIES: StorageDirectory[] = ['thumbnails', 'temporary'];

const directoryUris = new Map<StorageDirectory, string>();

function getDirectoryUri(directory: StorageDirectory): string {
  const uri =
    directoryUris.get(directory) ??
    new Directory(
      PURGEABLE_DIRECTORIES.includes(directory) ? Paths.cache : Paths.document,
      directory,
    ).uri;
  directoryUris.set(directory, uri);
  return uri;
}

/** The system can purge a cache directory while the app is running. */
function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export const nativeFileStore: FileStore = {
  getFileUri: (directory, fileName) => Paths.join(getDirectoryUri(directory), fileName),

  resolveImageUri: async (uri) => (new File(uri).exists ? uri : null),

  async listFileNames(directoryName) {
    const directory = new Directory(getDirectoryUri(directoryName));
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  async getByteSize(uri) {
    await yieldIfDue();
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  getAvailableByteCount: async () => Paths.availableDiskSpace,

  async calculateMd5(uri) {
    await yieldIfDue();
    const { md5 } = new File(uri);
    if (md5 === null) {
      throw new Error(`Cannot read "${uri}" to calculate its MD5`);
    }
    return md5;
  },

  async openForReading(uri) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    const byteSize = file.size;
    return {
      byteSize,
      async readBytes(byteOffset, byteCount) {
        await yieldIfDue();
        if (byteOffset >= byteSize) return new Uint8Array(0);
        handle.offset = byteOffset;
        return handle.readBytes(Math.min(byteCount, byteSize - byteOffset));
      },
      close: async () => handle.close(),
    };
  },

  async openForWriting(uri) {
    const file = new File(uri);
    const handle = await runFileWrite(() => {
      createParentDirectory(file);
      file.create({ overwrite: true });
      return file.open(FileMode.WriteOnly);
    });
    return {
      async writeBytes(bytes) {
        await runFileWrite(() => handle.writeBytes(bytes));
        await yieldIfDue();
      },
      close: async () => handle.close(),
    };
  },

  moveFile: (sourceUri, targetUri) =>
    runFileWrite(() => {
      const targetFile = new File(targetUri);
      createParentDirectory(targetFile);
      return new File(sourceUri).move(targetFile);
    }),

  async deleteFile(uri) {
    await yieldIfDue();
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
