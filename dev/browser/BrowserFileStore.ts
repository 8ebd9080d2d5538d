import { md5 } from '@noble/hashes/legacy';
import { bytesToHex } from '@noble/hashes/utils';
import * as blobStore from 'idb-keyval';
import { AppError } from '../../src/utils/domain/errors';
import type {
  FileStore,
  ReadHandle,
  StorageDirectory,
  WriteHandle,
} from '../../src/utils/services/FileStore';

const URI_PREFIX = 'indexeddb://';

/** Reads a stored file, or a `blob:`, `data:` or `http:` URI from a picker or the bundler. */
async function findBlob(uri: string): Promise<Blob | undefined> {
  return uri.startsWith(URI_PREFIX) ? blobStore.get<Blob>(uri) : (await fetch(uri)).blob();
}

async function requireBlob(uri: string): Promise<Blob> {
  const blob = await findBlob(uri);
  if (!blob) {
    throw new Error(`"${uri}" does not exist`);
  }
  return blob;
}

/** Keeps files as blobs in IndexedDB, so that they survive a reload. */
export class BrowserFileStore implements FileStore {
  /** Makes every write fail. A move needs no space, as on a phone. */
  isFull = false;
  private readonly objectUrlsByUri = new Map<string, string>();

  getFileUri(directory: StorageDirectory, fileName: string): string {
    return `${URI_PREFIX}${directory}/${fileName}`;
  }

  async resolveImageUri(uri: string): Promise<string | null> {
    const blob = await findBlob(uri);
    if (!blob) return null;
    const objectUrl = this.objectUrlsByUri.get(uri) ?? URL.createObjectURL(blob);
    this.objectUrlsByUri.set(uri, objectUrl);
    return objectUrl;
  }

  async listFileNames(directory: StorageDirectory): Promise<string[]> {
    const prefix = this.getFileUri(directory, '');
    const uris = await blobStore.keys<string>();
    return uris.filter((uri) => uri.startsWith(prefix)).map((uri) => uri.slice(prefix.length));
  }

  async getByteSize(uri: string): Promise<number | null> {
    return (await findBlob(uri))?.size ?? null;
  }

  async getAvailableByteCount(): Promise<number> {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return this.isFull ? 0 : quota - usage;
  }

  async calculateMd5(uri: string): Promise<string> {
    const blob = await requireBlob(uri);
    return bytesToHex(md5(new Uint8Array(await blob.arrayBuffer())));
  }

  async openForReading(uri: string): Promise<ReadHandle> {
    const blob = await requireBlob(uri);
    return {
      byteSize: blob.size,
      readBytes: async (byteOffset, byteCount) =>
        new Uint8Array(await blob.slice(byteOffset, byteOffset + byteCount).arrayBuffer()),
      close: async () => undefined,
    };
  }

  async openForWriting(uri: string): Promise<WriteHandle> {
    await this.writeBlob(uri, new Blob());
    const chunks: Blob[] = [];
    return {
      writeBytes: async (bytes) => void chunks.push(new Blob([bytes.slice()])),
      close: () => this.writeBlob(uri, new Blob(chunks)),
    };
  }

  async moveFile(sourceUri: string, targetUri: string): Promise<void> {
    const blob = await requireBlob(sourceUri);
    // The image processor returns a `data:` URI, whose bytes are written only now.
    await (sourceUri.startsWith('data:')
      ? this.writeBlob(targetUri, blob)
      : blobStore.set(targetUri, blob));
    await this.deleteFile(sourceUri);
  }

  deleteFile(uri: string): Promise<void> {
    this.objectUrlsByUri.delete(uri);
    return blobStore.del(uri);
  }

  deleteAllFiles(): Promise<void> {
    return blobStore.clear();
  }

  private async writeBlob(uri: string, blob: Blob): Promise<void> {
    if (this.isFull) {
      throw new AppError('storageFull', `Cannot write "${uri}": isFull is set`);
    }
    await blobStore.set(uri, blob);
  }
}
