import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

import { TABLE_CHUNK_BYTE_SIZE } from '../../../../constants/archive';
import type { TextEncoding } from '../../../../constants/tables/textEncodings';
import { type TaskControl, yieldIfDue } from '../../../common/taskControl';
import type { ReadHandle } from '../../../services/FileStore';
import { type EncodingAmbiguity, findEncodingAmbiguity } from '../../tables/encodingAmbiguity';
import { readEntryChunks, type ZipEntry } from '../../zip/zipEntry';

export interface TextEntry {
  entry: ZipEntry;
  /** A WHATWG encoding label. */
  encoding: string;
  /** `null` for Unicode text. */
  encodingAmbiguity: EncodingAmbiguity | null;
}

const CARRIAGE_RETURN = 0x0d;
const LINE_FEED = 0x0a;

async function* readTableChunks(
  handle: ReadHandle,
  entry: ZipEntry,
  options: { shouldVerifyCrc32: boolean },
  control: TaskControl,
): AsyncGenerator<Uint8Array> {
  for await (const chunk of readEntryChunks(handle, entry, options)) {
    for (let byteOffset = 0; byteOffset < chunk.length; byteOffset += TABLE_CHUNK_BYTE_SIZE) {
      await yieldIfDue(control);
      yield chunk.subarray(byteOffset, byteOffset + TABLE_CHUNK_BYTE_SIZE);
    }
  }
}

function isUtf8ContinuationByte(byte: number): boolean {
  return byte >= 0x80 && byte < 0xc0;
}

/** Returns the offset of the last line break, or else of the last UTF-8 character. */
function findSplitOffset(bytes: Uint8Array): number {
  const lineBreakOffset = Math.max(
    bytes.lastIndexOf(LINE_FEED),
    bytes.lastIndexOf(CARRIAGE_RETURN),
  );
  if (lineBreakOffset > 0) return lineBreakOffset;
  const characterOffset = bytes.findLastIndex((byte) => !isUtf8ContinuationByte(byte));
  return characterOffset > 0 ? characterOffset : bytes.length;
}

function concatenateBytes(first: Uint8Array, second: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

/** Verifies the entry's CRC-32, and selects the encoding that `decodeText` would use for it. */
export async function verifyTextEntry(
  handle: ReadHandle,
  entry: ZipEntry,
  legacyEncoding: TextEncoding,
  control: TaskControl,
): Promise<TextEntry> {
  let bomEncoding: string | null | undefined;
  let encodingAmbiguity: EncodingAmbiguity | null = null;
  let uncheckedBytes: Uint8Array = new Uint8Array(0);

  for await (const chunk of readTableChunks(handle, entry, { shouldVerifyCrc32: true }, control)) {
    if (bomEncoding === undefined) bomEncoding = getBOMEncoding(chunk);
    if (bomEncoding || encodingAmbiguity) continue;
    const bytes = concatenateBytes(uncheckedBytes, chunk);
    const splitOffset = findSplitOffset(bytes);
    encodingAmbiguity = findEncodingAmbiguity(bytes.subarray(0, splitOffset), legacyEncoding);
    uncheckedBytes = bytes.subarray(splitOffset);
  }
  encodingAmbiguity ??= findEncodingAmbiguity(uncheckedBytes, legacyEncoding);
  const encoding = bomEncoding ?? (encodingAmbiguity ? legacyEncoding : 'utf-8');
  return { entry, encoding, encodingAmbiguity };
}

/** Yields the text without its byte-order mark. */
export async function* readTextChunks(
  handle: ReadHandle,
  { entry, encoding }: TextEntry,
  control: TaskControl,
): AsyncGenerator<{ text: string; isLastChunk: boolean }> {
  const decoder = new TextDecoder(encoding);
  let remainingByteCount = entry.byteSize;
  for await (const chunk of readTableChunks(handle, entry, { shouldVerifyCrc32: false }, control)) {
    remainingByteCount -= chunk.length;
    const isLastChunk = remainingByteCount === 0;
    yield { text: decoder.decode(chunk, { stream: !isLastChunk }), isLastChunk };
  }
}
