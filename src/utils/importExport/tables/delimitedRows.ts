import Papa from 'papaparse';

import { detectDialect } from './detectDialect';

export interface TableRow {
  /** 1-based, as a spreadsheet app shows it: empty rows count, line breaks in a cell do not. */
  rowNumber: number;
  /** Untrimmed. Rows of one table can differ in length. */
  cells: string[];
  /** A quoted cell is not closed properly, so it may contain the text of following rows. */
  hasQuoteError: boolean;
}

// Excel reads this first line as the delimiter, and does not show it as a row.
const SEPARATOR_LINE_PATTERN = /^"?sep=(.)"?[,;\t]*(?:\r\n|\r|\n)/i;

// Papa Parse searches the remaining input for the delimiter after each quoted row. Chunks keep
// that linear when the delimiter never occurs.
const SINGLE_COLUMN_CONFIG = { delimiter: Papa.UNIT_SEP, chunkSize: 64 * 1024 };

function removeTrailingCarriageReturn(cells: string[]): void {
  const lastCell = cells[cells.length - 1];
  if (lastCell?.endsWith('\r')) cells[cells.length - 1] = lastCell.slice(0, -1);
}

export function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

/** Calls `onRow` for each row of CSV or TSV `text` that is not empty. `onRow` may throw to stop. */
export function forEachDelimitedRow(text: string, onRow: (row: TableRow) => void): void {
  const [separatorLine = '', declaredDelimiter] = SEPARATOR_LINE_PATTERN.exec(text) ?? [];
  const body = text.slice(separatorLine.length);
  const dialect = detectDialect(body);
  const delimiter = declaredDelimiter ?? dialect.delimiter;
  let rowNumber = 0;

  Papa.parse<string[]>(body, {
    ...(delimiter === null ? SINGLE_COLUMN_CONFIG : { delimiter }),
    newline: dialect.newline,
    step: ({ data: cells, errors }) => {
      rowNumber += 1;
      if (!cells.some(hasText)) return;
      removeTrailingCarriageReturn(cells);
      onRow({ rowNumber, cells, hasQuoteError: errors.length > 0 });
    },
  });
}

export function readDelimitedRows(text: string): TableRow[] {
  const rows: TableRow[] = [];
  forEachDelimitedRow(text, (row) => rows.push(row));
  return rows;
}
