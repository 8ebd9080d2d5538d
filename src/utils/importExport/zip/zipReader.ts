import { Reader, ZipReader } from '@zip.js/zip.js';

import { MAX_ENTRY_COUNT } from '../../../constants/archive';
import { TaskCancelledError, type TaskControl, yieldIfDue } from '../../common/taskControl';
import { readBytesInChunks } from '../../services/fileHandles';
import type { ReadHandle } from '../../services/FileStore';
import { assertEntryCount } from '../archive/format/archiveLimits';
import { ImportRefusalError } from '../ImportRefusalError';
import type { ZipEntry } from './zipEntry';

/** The central directory is the largest single read. This allows 512 bytes for each entry. */
const MAX_READ_BYTE_COUNT = MAX_ENTRY_COUNT * 512;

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
    return readBytesInChunks(this.handle, byteOffset, length);
  }
}

/** Returns the file entries of the central directory. */
export async function listZipEntries(
  handle: ReadHandle,
  control: TaskControl = {},
): Promise<ZipEntry[]> {
  const entries: ZipEntry[] = [];
  let declaredEntryCount = 0;
  const entryGenerator = new ZipReader(new HandleReader(handle)).getEntriesGenerator({
    onprogress: (_entryNumber, entryCount) => {
      declaredEntryCount = entryCount;
    },
  });
  try {
    for await (const entry of entryGenerator) {
      assertEntryCount(declaredEntryCount);
      await yieldIfDue(control);
      if (entry.directory) continue;
      entries.push({
        name: entry.filename,
        byteOffset: entry.offset,
        compressedByteSize: entry.compressedSize,
        byteSize: entry.uncompressedSize,
        crc32: entry.signature,
        compressionMethod: entry.compressionMethod,
      });
    }
  } catch (cause) {
    if (cause instanceof ImportRefusalError || cause instanceof TaskCancelledError) throw cause;
    throw new ImportRefusalError(
      'notAnExport',
      `Cannot read the central directory of a file of ${handle.byteSize} bytes`,
      { cause },
    );
  }
  return entries;
}
