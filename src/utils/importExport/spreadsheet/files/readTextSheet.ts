import { ImportRefusalError } from '../../ImportRefusalError';
import { parseRows } from '../../tables/delimitedRows';
import type { Sheet, SheetRow } from '../spreadsheet';
import { cleanCell } from './cleanCell';
import { assertCellCount, assertSheetRowCount } from './sheetLimits';

// The start of a PDF, RTF, HTML, XML or JSON file.
const OTHER_FORMAT_PATTERN = /^\s*(?:%PDF|\{\\rtf|<[!?a-z]|(?:\[\s*)?\{\s*")/i;
const CONTROL_CHARACTER_PATTERN = /[\0-\x08]/g;
const FORMAT_SAMPLE_LENGTH = 1024;
const MAX_CONTROL_CHARACTER_COUNT = 3;

function isDelimitedText(text: string): boolean {
  const sample = text.slice(0, FORMAT_SAMPLE_LENGTH);
  const controlCharacterCount = sample.match(CONTROL_CHARACTER_PATTERN)?.length ?? 0;
  return controlCharacterCount <= MAX_CONTROL_CHARACTER_COUNT && !OTHER_FORMAT_PATTERN.test(sample);
}

/** Reads the decoded text of a CSV or TSV file. */
export function readTextSheet(text: string): Sheet {
  if (!isDelimitedText(text)) {
    throw new ImportRefusalError(
      'spreadsheetUnreadable',
      `The first ${FORMAT_SAMPLE_LENGTH} characters are not delimited text`,
    );
  }
  const rows: SheetRow[] = [];
  let columnCount = 0;
  for (const row of parseRows(text, { allowsDittoMarks: true })) {
    // Excel pads each row with empty cells up to the last column that was ever formatted.
    const cells = row.cells.slice(0, row.cells.findLastIndex(Boolean) + 1).map(cleanCell);
    if (cells.some(Boolean)) rows.push({ rowNumber: row.rowNumber, cells });
    columnCount = Math.max(columnCount, cells.length);
    assertSheetRowCount(rows.length);
    assertCellCount(rows.length * columnCount);
  }
  return { name: null, rows };
}
