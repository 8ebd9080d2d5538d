import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { Platform } from 'react-native';

import {
  createNativeError,
  DEVICE_DIRECTORIES,
  fakeDevice,
  isDocumentUri,
  toDevicePath,
  toDeviceUri,
  writeWithinFreeSpace,
} from './fakeDevice';

const MIME_TYPES = {
  '.jpg': 'image/jpeg',
  '.pdf': 'application/pdf',
  '.txt': 'text/plain',
  '.zip': 'application/zip',
};

class FileSystemPath {
  constructor(protected location: string) {}

  get filePath(): string {
    return toDevicePath(this.location);
  }

  get stats(): fs.Stats | undefined {
    return fs.statSync(this.filePath, { throwIfNoEntry: false });
  }

  get modificationTime(): number | null {
    return this.stats ? Math.floor(this.stats.mtimeMs) : null;
  }

  get lastModified(): number | null {
    return this.modificationTime;
  }

  validatePath(): void {}

  delete(): void {
    if (!this.stats) throw createNativeError('ERR_UNABLE_TO_DELETE', 'path does not exist');
    fs.rmSync(this.filePath, { recursive: true });
  }

  async move(destination: FileSystemPath, options?): Promise<void> {
    this.moveSync(destination, options);
  }

  moveSync(destination: FileSystemPath, options?): void {
    const targetPath = this.prepareTarget(destination, options);
    fs.renameSync(this.filePath, targetPath);
    this.location = toDeviceUri(targetPath);
  }

  rename(newName: string): void {
    this.assertLocalPath('rename');
    const targetPath = path.join(path.dirname(this.filePath), newName);
    this.moveSync(new FileSystemFile(toDeviceUri(targetPath)));
  }

  protected assertLocalPath(methodName: string): void {
    if (isDocumentUri(this.location)) {
      throw createNativeError('ERR_UNEXPECTED', `${methodName} cannot use "${this.location}"`);
    }
  }

  /** Returns the path that a copy or move to `destination` writes. */
  protected prepareTarget(destination: FileSystemPath, { overwrite = false } = {}): string {
    const targetPath =
      destination instanceof FileSystemDirectory && destination.exists
        ? path.join(destination.filePath, path.basename(this.filePath))
        : destination.filePath;
    const isFileToMissingDirectory =
      this instanceof FileSystemFile &&
      destination instanceof FileSystemDirectory &&
      !destination.exists;
    if (isFileToMissingDirectory || !fs.existsSync(path.dirname(targetPath))) {
      throw createRelocationError('ERR_DESTINATION_DOES_NOT_EXIST', targetPath);
    }
    if (fs.existsSync(targetPath)) {
      if (!overwrite) throw createRelocationError('ERR_DESTINATION_ALREADY_EXISTS', targetPath);
      fs.rmSync(targetPath, { recursive: true });
    }
    return targetPath;
  }
}

/** iOS rethrows the error of `FileManager`, which has no code of its own. */
function createRelocationError(androidCode: string, targetPath: string): Error {
  const code = Platform.OS === 'android' ? androidCode : 'ERR_UNEXPECTED';
  return createNativeError(code, `Cannot copy or move to "${targetPath}"`);
}

class FileSystemFile extends FileSystemPath {
  get uri(): string {
    return this.location.replace(/\/$/, '');
  }

  get exists(): boolean {
    return this.stats?.isFile() ?? false;
  }

  get size(): number | null {
    return this.stats?.size ?? null;
  }

  get type(): string | null {
    return MIME_TYPES[path.extname(this.filePath)] ?? null;
  }

  get md5(): string | null {
    return this.exists
      ? createHash('md5').update(fs.readFileSync(this.filePath)).digest('hex')
      : null;
  }

  create({ intermediates = false, overwrite = false } = {}): void {
    this.assertLocalPath('create');
    if (this.stats && !overwrite) {
      throw createNativeError('ERR_UNABLE_TO_CREATE', 'it already exists');
    }
    if (intermediates) fs.mkdirSync(path.dirname(this.filePath), { recursive: true });
    fs.rmSync(this.filePath, { force: true });
    fs.writeFileSync(this.filePath, '');
  }

  write(content: string | Uint8Array, { append = false } = {}): void {
    writeWithinFreeSpace(Buffer.from(content), (bytes) =>
      fs.writeFileSync(this.filePath, bytes, { flag: append ? 'a' : 'w' }),
    );
  }

  async text(): Promise<string> {
    return this.textSync();
  }

  textSync(): string {
    return fs.readFileSync(this.filePath, 'utf8');
  }

  async copy(destination: FileSystemPath, options?): Promise<void> {
    this.copySync(destination, options);
  }

  /** A failure leaves the partial target. */
  copySync(destination: FileSystemPath, options?): void {
    const targetPath = this.prepareTarget(destination, options);
    writeWithinFreeSpace(fs.readFileSync(this.filePath), (bytes) =>
      fs.writeFileSync(targetPath, bytes),
    );
    fakeDevice.onCopy?.(targetPath);
  }

  open(mode = 'rw'): FileSystemFileHandle {
    // Android accepts a document URI, but does not retain the descriptor.
    this.assertLocalPath('open');
    // iOS throws for a missing file.
    if (Platform.OS === 'android' && mode !== 'r' && !this.exists) this.create();
    return new FileSystemFileHandle(fs.openSync(this.filePath, mode === 'r' ? 'r' : 'r+'), mode);
  }
}

class FileSystemFileHandle {
  offset = 0;

  constructor(
    private readonly descriptor: number,
    private readonly mode: string,
  ) {
    if (mode === 'wt') fs.ftruncateSync(descriptor);
    if (mode === 'wa') this.offset = this.size;
  }

  get size(): number {
    return fs.fstatSync(this.descriptor).size;
  }

  readBytes(byteCount: number): Uint8Array {
    if (!this.mode.includes('r')) {
      throw createNativeError('ERR_UNABLE_TO_READ_HANDLE', 'File opened write-only');
    }
    const bytes = new Uint8Array(Math.max(0, Math.min(byteCount, this.size - this.offset)));
    this.offset += fs.readSync(this.descriptor, bytes, 0, bytes.length, this.offset);
    return bytes;
  }

  writeBytes(bytes: Uint8Array): void {
    writeWithinFreeSpace(bytes, (fittingBytes) => {
      this.offset += fs.writeSync(this.descriptor, fittingBytes, { position: this.offset });
    });
  }

  close(): void {
    fs.closeSync(this.descriptor);
  }
}

class FileSystemDirectory extends FileSystemPath {
  get uri(): string {
    return this.location.replace(/\/?$/, '/');
  }

  get exists(): boolean {
    return this.stats?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}): void {
    this.assertLocalPath('create');
    if (this.exists && idempotent) return;
    if (this.stats) throw createNativeError('ERR_UNABLE_TO_CREATE', 'it already exists');
    fs.mkdirSync(this.filePath, { recursive: intermediates });
  }

  listAsRecords(): { isDirectory: boolean; uri: string }[] {
    // iOS throws for a missing directory.
    if (Platform.OS === 'android' && !this.exists) return [];
    return Array.from(fs.readdirSync(this.filePath, { withFileTypes: true }), (entry) => ({
      isDirectory: entry.isDirectory(),
      uri: toDeviceUri(path.join(this.filePath, entry.name)),
    }));
  }
}

/**
 * The native half of expo-file-system 57 on real files, written from its Swift and Kotlin sources.
 * The library's own `File`, `Directory` and `Paths` run on top of it.
 */
export const fakeFileSystemModule = {
  FileSystemFile,
  FileSystemDirectory,
  get documentDirectory() {
    return toDeviceUri(DEVICE_DIRECTORIES.document);
  },
  get cacheDirectory() {
    return toDeviceUri(DEVICE_DIRECTORIES.cache);
  },
  get availableDiskSpace() {
    return fakeDevice.availableByteCount;
  },
  async pickDirectoryAsync() {
    if (fakeDevice.pickedPath === null) {
      const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
      throw createNativeError(code, 'The picker was cancelled');
    }
    return new FileSystemDirectory(toDeviceUri(fakeDevice.pickedPath));
  },
};
