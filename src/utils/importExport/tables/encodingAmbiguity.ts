import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import isUtf8 from 'isutf8';

import { TEXT_ENCODINGS, type TextEncoding } from '../../../constants/tables/textEncodings';
import { parseRows } from './delimitedRows';

/** One cell of a file that is not Unicode, for the user to check. */
export interface EncodingAmbiguity extends CellReading {
  /** The cell in each encoding that can decode it. */
  readings: CellReading[];
}

interface CellReading {
  encoding: TextEncoding;
  text: string;
}

const NON_ASCII_PATTERN = /[\x80-\xff]/;
const UNDECODABLE_PATTERN = /[\x80-\x9f\ufffd]/;

/** Returns the first cell that is not UTF-8. Latin-1 maps each byte to one character and back. */
function findExampleCell(bytes: Uint8Array): Uint8Array | undefined {
  for (const { cells } of parseRows(latin1toString(bytes))) {
    const exampleCell = cells
      .filter((cell) => NON_ASCII_PATTERN.test(cell))
      .map((cell) => latin1fromString(cell))
      .find((cellBytes) => !isUtf8(cellBytes));
    if (exampleCell) return exampleCell;
  }
  return undefined;
}

/** Returns `null` for a Unicode table. */
export function findEncodingAmbiguity(
  bytes: Uint8Array,
  legacyEncoding: TextEncoding,
): EncodingAmbiguity | null {
  const isUnicode = getBOMEncoding(bytes) !== null || isUtf8(bytes);
  const exampleCell = isUnicode ? undefined : findExampleCell(bytes);
  if (!exampleCell) return null;
  const readCell = (encoding: TextEncoding): CellReading => ({
    encoding,
    text: legacyHookDecode(exampleCell, encoding).trim(),
  });
  // UTF-8 never decodes the example, but is right for a UTF-8 file with one damaged cell.
  const readings = TEXT_ENCODINGS.map(readCell).filter(
    ({ encoding, text }) => encoding === 'utf-8' || !UNDECODABLE_PATTERN.test(text),
  );
  return { ...readCell(legacyEncoding), readings };
}
