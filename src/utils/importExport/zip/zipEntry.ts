import CRC32 from 'crc-32';
import { Inflate } from 'fflate';

import { STORED_COMPRESSION_METHOD } from '../../../constants/archive';
import { FILE_CHUNK_BYTE_SIZE, type ReadHandle } from '../../services/FileStore';

// zip.js reads only the central directory. The inflater in its React Native build (2.8.36) loops
// forever when a damaged deflate stream ends early, and its streams cost more than copying a photo.

export interface ZipEntry {
  name: string;
  /** Of the local file header. */
  byteOffset: number;
  compressedByteSize: number;
  byteSize: number;
  crc32: number;
  compressionMethod: number;
}

type Chunks = AsyncGenerator<Uint8Array>;

// The layout of a local file header.
const LOCAL_HEADER_BYTE_SIZE = 30;
const NAME_LENGTH_OFFSET = 26;
const EXTRA_LENGTH_OFFSET = 28;

/** Deflate expands at most 1,032 times, so one chunk yields at most 33 MiB. */
const DEFLATE_CHUNK_BYTE_SIZE = 32 * 1024;

/** An uncompressed deflate block, at most 64 KiB, yields nothing until it is complete. */
const MAX_CHUNKS_WITHOUT_OUTPUT = 4;

/** The entry's data is truncated, encrypted, undecodable or fails a checksum. */
export class DamagedEntryError extends Error {
  constructor(entry: ZipEntry, cause: unknown) {
    super(`Entry "${entry.name}" is damaged: ${String(cause)}`, { cause });
    this.name = 'DamagedEntryError';
  }
}

async function* readRawChunks(handle: ReadHandle, entry: ZipEntry, chunkByteSize: number): Chunks {
  function readRange(byteOffset: number, byteCount: number): Promise<Uint8Array> {
    if (byteOffset < 0 || byteOffset + byteCount > handle.byteSize) {
      throw new DamagedEntryError(entry, `byteOffset ${byteOffset} is outside the archive`);
    }
    return handle.readBytes(byteOffset, byteCount);
  }

  const header = await readRange(entry.byteOffset, LOCAL_HEADER_BYTE_SIZE);
  const headerView = new DataView(header.buffer, header.byteOffset);
  const nameLength = headerView.getUint16(NAME_LENGTH_OFFSET, true);
  const extraLength = headerView.getUint16(EXTRA_LENGTH_OFFSET, true);
  const startOffset = entry.byteOffset + LOCAL_HEADER_BYTE_SIZE + nameLength + extraLength;
  const endOffset = startOffset + entry.compressedByteSize;
  for (let byteOffset = startOffset; byteOffset < endOffset; byteOffset += chunkByteSize) {
    yield await readRange(byteOffset, Math.min(chunkByteSize, endOffset - byteOffset));
  }
}

async function* readInflatedChunks(handle: ReadHandle, entry: ZipEntry): Chunks {
  const outputChunks: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => {
    if (chunk.length > 0) outputChunks.push(chunk);
  });
  let chunkCountWithoutOutput = 0;
  for await (const inputChunk of readRawChunks(handle, entry, DEFLATE_CHUNK_BYTE_SIZE)) {
    try {
      inflater.push(inputChunk);
    } catch (error) {
      throw new DamagedEntryError(entry, error);
    }
    // fflate would buffer all input that follows the end of the stream.
    chunkCountWithoutOutput = outputChunks.length > 0 ? 0 : chunkCountWithoutOutput + 1;
    if (chunkCountWithoutOutput > MAX_CHUNKS_WITHOUT_OUTPUT) return;
    yield* outputChunks.splice(0);
  }
}

/**
 * Yields exactly `entry.byteSize` bytes, or throws `DamagedEntryError`. Without
 * `shouldVerifyCrc32`, the caller verifies the bytes.
 */
export async function* readEntryChunks(
  handle: ReadHandle,
  entry: ZipEntry,
  { shouldVerifyCrc32 }: { shouldVerifyCrc32: boolean },
): Chunks {
  const chunks =
    entry.compressionMethod === STORED_COMPRESSION_METHOD
      ? readRawChunks(handle, entry, FILE_CHUNK_BYTE_SIZE)
      : readInflatedChunks(handle, entry);
  let byteSize = 0;
  let crc32 = 0;
  for await (const chunk of chunks) {
    byteSize += chunk.length;
    if (byteSize > entry.byteSize) break;
    if (shouldVerifyCrc32) crc32 = CRC32.buf(chunk, crc32) >>> 0;
    yield chunk;
  }
  if (byteSize !== entry.byteSize) {
    throw new DamagedEntryError(
      entry,
      `byteSize mismatch: expected ${entry.byteSize}, actual ${byteSize}`,
    );
  }
  if (shouldVerifyCrc32 && crc32 !== entry.crc32) {
    throw new DamagedEntryError(entry, `CRC-32 mismatch: expected ${entry.crc32}, actual ${crc32}`);
  }
}

/** Allocates `entry.byteSize` bytes, so the caller checks that size first. */
export async function readEntryBytes(handle: ReadHandle, entry: ZipEntry): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.byteSize);
  let byteOffset = 0;
  for await (const chunk of readEntryChunks(handle, entry, { shouldVerifyCrc32: true })) {
    bytes.set(chunk, byteOffset);
    byteOffset += chunk.length;
  }
  return bytes;
}
