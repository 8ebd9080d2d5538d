/**
 * `photos` and `queuedPhotos` are permanent. The system may purge `thumbnails` and `temporary` at
 * any time, and the app empties `temporary` at launch.
 */
export type StorageDirectory = 'photos' | 'queuedPhotos' | 'thumbnails' | 'temporary';

export interface ReadHandle {
  byteSize: number;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes(byteOffset: number, byteCount: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface WriteHandle {
  /** Appends `bytes`. */
  writeBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * Local files, addressed by URI. A write to a full disk rejects with the `storageFull` AppError.
 * Handle I/O blocks the JavaScript thread on a phone: callers pass at most `FILE_CHUNK_BYTE_SIZE`
 * bytes per call, and the native adapter yields to the event loop between calls.
 */
export interface FileStore {
  getFileUri(directory: StorageDirectory, fileName: string): string;
  /** Returns a URI that image views and the image processor can load; `null` for a missing file. */
  resolveImageUri(uri: string): Promise<string | null>;
  listFileNames(directory: StorageDirectory): Promise<string[]>;
  /** Returns `null` for a missing file. */
  getByteSize(uri: string): Promise<number | null>;
  getAvailableByteCount(): Promise<number>;
  /** Returns the lowercase hexadecimal digest. */
  calculateMd5(uri: string): Promise<string>;
  openForReading(uri: string): Promise<ReadHandle>;
  /** Creates the file, or truncates an existing one. */
  openForWriting(uri: string): Promise<WriteHandle>;
  /** Rejects when `targetUri` exists. */
  moveFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Does nothing for a missing file. */
  deleteFile(uri: string): Promise<void>;
}

export const FILE_CHUNK_BYTE_SIZE = 1024 * 1024;

/** With less free space than this, a failed write counts as a full disk. */
export const LOW_SPACE_BYTE_COUNT = 16 * 1024 * 1024;
