import { getBOMEncoding } from '@exodus/bytes/encoding.js';
import { TEXT_ENCODINGS } from '../../../constants/spreadsheet/textEncodings';
import { decodeText, detectEncoding } from './decodeText';

export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

/** A cell that reads differently in different encodings, for the user to decide on. */
export interface EncodingAmbiguity {
  /** The cell in the current encoding. */
  text: string;
  readings: { encoding: TextEncoding; text: string }[];
}

const MAX_EXAMPLE_BYTE_COUNT = 4096;
const MAX_EXAMPLE_LENGTH = 40;
const MAX_ASCII_PREFIX_LENGTH = 20;
// No supported encoding uses these bytes inside a multi-byte character.
const CELL_BOUNDARY_BYTES = [...'\t\n\r",;'].map((character) => character.charCodeAt(0));
const UNDECODABLE_PATTERN = /[\u0080-\u009f\ufffd]/;

/** Returns the first cell that is not ASCII, or `null` when there is none. */
function findExampleBytes(bytes: Uint8Array): Uint8Array | null {
  const byteOffset = bytes.findIndex((byte) => byte > 0x7f);
  if (byteOffset === -1) return null;
  const isInCell = (index: number): boolean =>
    index >= 0 && index < bytes.length && !CELL_BOUNDARY_BYTES.includes(bytes[index] ?? 0);
  let start = byteOffset;
  let end = byteOffset;
  while (byteOffset - start < MAX_ASCII_PREFIX_LENGTH && isInCell(start - 1)) start -= 1;
  while (end - byteOffset < MAX_EXAMPLE_BYTE_COUNT && isInCell(end)) end += 1;
  return bytes.subarray(start, end);
}

/** Returns `null` for ASCII text, which every encoding reads alike. */
function findEncodingAmbiguity(
  bytes: Uint8Array,
  currentEncoding: string,
): EncodingAmbiguity | null {
  const exampleBytes = findExampleBytes(bytes);
  if (!exampleBytes) return null;
  const decodeExample = (encoding: string): string =>
    decodeText(exampleBytes, encoding).slice(0, MAX_EXAMPLE_LENGTH);
  const readings = TEXT_ENCODINGS.map((encoding) => ({ encoding, text: decodeExample(encoding) }))
    .filter(({ text }) => !UNDECODABLE_PATTERN.test(text))
    .filter(({ text }, index, all) => all.findIndex((other) => other.text === text) === index);
  return { text: decodeExample(currentEncoding), readings };
}

export interface DecodedTable {
  text: string;
  encodingAmbiguity: EncodingAmbiguity | null;
}

/** Decodes a table, with an example for the user to check unless the encoding is certain. */
export function decodeTable(bytes: Uint8Array, chosenEncoding?: TextEncoding): DecodedTable {
  const encoding = chosenEncoding ?? detectEncoding(bytes);
  // Legacy text is almost never valid Unicode by accident. A byte-order mark overrides a choice.
  const isCertain = chosenEncoding ? getBOMEncoding(bytes) !== null : /^utf/i.test(encoding);
  return {
    text: decodeText(bytes, encoding),
    encodingAmbiguity: isCertain ? null : findEncodingAmbiguity(bytes, encoding),
  };
}
