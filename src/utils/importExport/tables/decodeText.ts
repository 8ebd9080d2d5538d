import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

/**
 * Decodes a whole file. A byte-order mark overrides `encoding`, a WHATWG label that the user chose.
 * Throws a `RangeError` for an encoding outside the WHATWG standard, such as UTF-32.
 */
export function decodeText(bytes: Uint8Array, encoding?: string): string {
  return legacyHookDecode(bytes, encoding ?? getBOMEncoding(bytes) ?? detect(bytes) ?? 'utf-8');
}
