import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { AppError } from '../../src/utils/domain/errors';
import type {
  FileStore,
  ReadHandle,
  StorageDirectory,
  WriteHandle,
} from '../../src/utils/services/FileStore';

const STORAGE_DIRECTORIES: StorageDirectory[] = [
  'photos',
  'queuedPhotos',
  'thumbnails',
  'temporary',
];
const FILE_URI_PREFIX = 'file://';
const hashBuffer = new Uint8Array(64 * 1024);

export function toFileUri(filePath: string): string {
  return FILE_URI_PREFIX + filePath;
}

export function toFilePath(uri: string): string {
  return uri.slice(FILE_URI_PREFIX.length);
}

/** Real files under `rootDirectory`, with injectable write failures. */
export class NodeFileStore implements FileStore {
  /** The number of file creations, chunk writes and moves so far. */
  writeCount = 0;
  /** The write with this zero-based index fails with `storageFull`. */
  failingWriteIndex: number | null = null;
  availableByteCount = 64 * 1024 ** 3;

  constructor(readonly rootDirectory: string) {
    for (const directory of STORAGE_DIRECTORIES) {
      fs.mkdirSync(path.join(rootDirectory, directory), { recursive: true });
    }
  }

  getFileUri(directory: StorageDirectory, fileName: string): string {
    return toFileUri(path.join(this.rootDirectory, directory, fileName));
  }

  async resolveImageUri(uri: string): Promise<string | null> {
    return fs.existsSync(toFilePath(uri)) ? uri : null;
  }

  async listFileNames(directory: StorageDirectory): Promise<string[]> {
    return [...fs.readdirSync(path.join(this.rootDirectory, directory))];
  }

  async getByteSize(uri: string): Promise<number | null> {
    return fs.statSync(toFilePath(uri), { throwIfNoEntry: false })?.size ?? null;
  }

  async getAvailableByteCount(): Promise<number> {
    return this.availableByteCount;
  }

  async calculateMd5(uri: string): Promise<string> {
    const hash = createHash('md5');
    const descriptor = fs.openSync(toFilePath(uri), 'r');
    let byteCount = 0;
    while ((byteCount = fs.readSync(descriptor, hashBuffer)) > 0) {
      hash.update(hashBuffer.subarray(0, byteCount));
    }
    fs.closeSync(descriptor);
    return hash.digest('hex');
  }

  async openForReading(uri: string): Promise<ReadHandle> {
    const descriptor = fs.openSync(toFilePath(uri), 'r');
    const byteSize = fs.fstatSync(descriptor).size;
    return {
      byteSize,
      readBytes: async (byteOffset, byteCount) => {
        const bytes = new Uint8Array(Math.max(0, Math.min(byteCount, byteSize - byteOffset)));
        fs.readSync(descriptor, bytes, 0, bytes.length, byteOffset);
        return bytes;
      },
      close: async () => fs.closeSync(descriptor),
    };
  }

  async openForWriting(uri: string): Promise<WriteHandle> {
    this.recordWrite(uri);
    const descriptor = fs.openSync(toFilePath(uri), 'w');
    return {
      writeBytes: async (bytes) => {
        this.recordWrite(uri);
        fs.writeFileSync(descriptor, bytes);
      },
      close: async () => fs.closeSync(descriptor),
    };
  }

  async moveFile(sourceUri: string, targetUri: string): Promise<void> {
    this.recordWrite(targetUri);
    if (fs.existsSync(toFilePath(targetUri))) {
      throw new Error(`targetUri "${targetUri}" already exists`);
    }
    fs.renameSync(toFilePath(sourceUri), toFilePath(targetUri));
  }

  async deleteFile(uri: string): Promise<void> {
    fs.rmSync(toFilePath(uri), { force: true });
  }

  private recordWrite(uri: string): void {
    const writeIndex = this.writeCount;
    this.writeCount += 1;
    if (writeIndex === this.failingWriteIndex) {
      throw new AppError('storageFull', `Injected failure of write ${writeIndex} to "${uri}"`);
    }
  }
}
