import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

/** Pass the whole file: a sample that is all ASCII garbles later accents. */
export function detectEncoding(bytes: Uint8Array): string {
  return getBOMEncoding(bytes) ?? detect(bytes) ?? 'utf-8';
}

/**
 * A byte-order mark overrides `encoding`. Throws a `RangeError` for an encoding outside the WHATWG
 * standard, such as UTF-32.
 */
export function decodeText(bytes: Uint8Array, encoding = detectEncoding(bytes)): string {
  return legacyHookDecode(bytes, encoding);
}
