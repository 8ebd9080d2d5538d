import CRC32 from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';

import { STORED_COMPRESSION_METHOD } from '../../../constants/archive';
import { FILE_CHUNK_BYTE_SIZE, type WriteHandle } from '../../services/FileStore';

interface ZipEntryWriter {
  writeBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Writes uncompressed entries, one at a time. */
export interface ZipWriter {
  /** Pass `knownCrc32` where possible: calculating it is 99% of the time on an interpreter. */
  openEntry(entryName: string, knownCrc32?: number): ZipEntryWriter;
  /** Writes the central directory. */
  close(): Promise<void>;
}

// fflate 0.8.4 omits the data-descriptor bit from the central directory, which 7-Zip reports as
// "Headers Error". It shifts `flag` left by one, so 4 sets that bit. Remove once fflate sets it.
const DATA_DESCRIPTOR_FLAG = 4 as ZipInputFile['flag'];

// A ZIP header cannot hold other years, and a phone with a reset clock reports 1970.
const MIN_ZIP_TIME = Date.UTC(1980, 0, 2);
const MAX_ZIP_TIME = Date.UTC(2099, 11, 30);

export function createZipWriter(handle: WriteHandle, modifiedAt: Date): ZipWriter {
  const mtime = Math.min(Math.max(modifiedAt.getTime(), MIN_ZIP_TIME), MAX_ZIP_TIME);
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      for (let byteOffset = 0; byteOffset < chunk.length; byteOffset += FILE_CHUNK_BYTE_SIZE) {
        await handle.writeBytes(chunk.subarray(byteOffset, byteOffset + FILE_CHUNK_BYTE_SIZE));
      }
    }
  }

  function openEntry(entryName: string, knownCrc32?: number): ZipEntryWriter {
    const file: ZipInputFile = {
      filename: entryName,
      size: 0,
      crc: knownCrc32 ?? 0,
      compression: STORED_COMPRESSION_METHOD,
      flag: DATA_DESCRIPTOR_FLAG,
      mtime,
    };
    zip.add(file);
    return {
      writeBytes(bytes) {
        file.size += bytes.length;
        file.crc = knownCrc32 ?? CRC32.buf(bytes, file.crc);
        file.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, false);
        return flushChunks();
      },
      close() {
        file.ondata?.(null, new Uint8Array(0), true);
        return flushChunks();
      },
    };
  }

  return {
    openEntry,
    close() {
      zip.end();
      return flushChunks();
    },
  };
}
