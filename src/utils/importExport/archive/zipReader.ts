import { configure, type FileEntry, Reader, ZipReader } from '@zip.js/zip.js';

import { MAX_ENTRY_COUNT } from '../../../constants/archive';
import { FILE_CHUNK_BYTE_SIZE, type ReadHandle } from '../../services/FileStore';
import { ImportRefusalError } from '../importPlan';
import { assertEntryCount } from './archiveLimits';

// Hermes has neither workers nor DecompressionStream.
configure({ useWebWorkers: false, useCompressionStream: false, chunkSize: FILE_CHUNK_BYTE_SIZE });

/** The central directory is the largest single read. This allows 512 bytes for each entry. */
const MAX_READ_BYTE_COUNT = MAX_ENTRY_COUNT * 512;

/** The entry's data is truncated, encrypted, undecodable or fails a checksum. */
export class DamagedEntryError extends Error {
  constructor(entryName: string, cause: unknown) {
    super(`Entry "${entryName}" is damaged: ${String(cause)}`, { cause });
    this.name = 'DamagedEntryError';
  }
}

class HandleReader extends Reader<ReadHandle> {
  constructor(private readonly handle: ReadHandle) {
    super(handle);
    this.size = handle.byteSize;
  }

  /** `byteOffset` and `byteCount` come from the archive's headers and are untrusted. */
  override async readUint8Array(byteOffset: number, byteCount: number): Promise<Uint8Array> {
    const length = Math.min(byteCount, this.size - byteOffset);
    if (byteOffset < 0 || length < 0 || length > MAX_READ_BYTE_COUNT) {
      throw new RangeError(`Cannot read ${byteCount} bytes at byteOffset ${byteOffset}`);
    }
    if (length <= FILE_CHUNK_BYTE_SIZE) {
      return this.handle.readBytes(byteOffset, length);
    }
    const bytes = new Uint8Array(length);
    for (let index = 0; index < length; index += FILE_CHUNK_BYTE_SIZE) {
      const chunkLength = Math.min(FILE_CHUNK_BYTE_SIZE, length - index);
      bytes.set(await this.handle.readBytes(byteOffset + index, chunkLength), index);
    }
    return bytes;
  }
}

/** Returns the file entries, which are readable until `handle` is closed. */
export async function listZipEntries(handle: ReadHandle): Promise<FileEntry[]> {
  const entries: FileEntry[] = [];
  let declaredEntryCount = 0;
  const entryGenerator = new ZipReader(new HandleReader(handle)).getEntriesGenerator({
    onprogress: (_entryNumber, entryCount) => {
      declaredEntryCount = entryCount;
    },
  });
  try {
    for await (const entry of entryGenerator) {
      assertEntryCount(declaredEntryCount);
      if (!entry.directory) entries.push(entry);
    }
  } catch (cause) {
    if (cause instanceof ImportRefusalError) throw cause;
    throw new ImportRefusalError('notAnExport', 'Cannot read the central directory', { cause });
  }
  return entries;
}

/**
 * Passes at most `entry.uncompressedSize` bytes to `writeChunk`. Rejects with the error of
 * `writeChunk` if it fails, and otherwise with `DamagedEntryError`.
 */
export async function streamZipEntry(
  entry: FileEntry,
  options: { shouldVerifyCrc32: boolean },
  writeChunk: (chunk: Uint8Array) => Promise<void> | void,
): Promise<void> {
  let writeError: unknown;
  const sink = new WritableStream<Uint8Array>({
    async write(chunk): Promise<void> {
      try {
        await writeChunk(chunk);
      } catch (error) {
        writeError = error;
        throw error;
      }
    },
  });
  try {
    await entry.getData(sink, { checkSignature: options.shouldVerifyCrc32 });
  } catch (error) {
    throw writeError ?? new DamagedEntryError(entry.filename, error);
  }
}

/** Allocates `entry.uncompressedSize` bytes, so the caller checks that size first. */
export async function readZipEntry(entry: FileEntry): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.uncompressedSize);
  let byteOffset = 0;
  await streamZipEntry(entry, { shouldVerifyCrc32: true }, (chunk) => {
    bytes.set(chunk, byteOffset);
    byteOffset += chunk.length;
  });
  return bytes;
}
