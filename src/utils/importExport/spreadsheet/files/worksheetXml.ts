import { parseColumnLetters } from '../columnLetters';

interface WorksheetSize {
  /** The rows that have a value. */
  rowCount: number;
  /** The cells of those rows from column A to their last cell, empty ones included. */
  denseCellCount: number;
}

const ADDRESS_ATTRIBUTE = ' r="';
const COLUMN_LETTERS_PATTERN = /^ r="([A-Z]+)/;
/** The end of `</row>`, with any namespace prefix. */
const ROW_TAG_END = 'row>';

/** Returns the 1-based column number of the row's last cell, or 0 when cells have no address. */
function getLastColumnNumber(rowXml: string): number {
  const lastCellXml = rowXml.slice(rowXml.lastIndexOf(ADDRESS_ATTRIBUTE));
  return parseColumnLetters(COLUMN_LETTERS_PATTERN.exec(lastCellXml)?.[1] ?? '');
}

/** Takes a fraction of the time that parsing does. */
export function measureWorksheet(xml: string): WorksheetSize {
  const valueEndPattern = /[^>]<\/(?:\w+:)?[vt]>/g;
  const size = { rowCount: 0, denseCellCount: 0 };
  let rowOffset = 0;
  while (valueEndPattern.test(xml)) {
    const rowEndOffset = xml.indexOf(ROW_TAG_END, valueEndPattern.lastIndex);
    if (rowEndOffset === -1) break;
    size.rowCount += 1;
    size.denseCellCount += getLastColumnNumber(xml.slice(rowOffset, rowEndOffset));
    rowOffset = rowEndOffset;
    valueEndPattern.lastIndex = rowEndOffset;
  }
  return size;
}
