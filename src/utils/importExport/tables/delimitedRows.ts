import Papa from 'papaparse';

import { detectDialect } from './detectDialect';
import { splitLeniently } from './splitLeniently';

export interface TableRow {
  /** 1-based, as a spreadsheet app shows it: empty rows count, line breaks in a cell do not. */
  rowNumber: number;
  /** Untrimmed. Rows of one table can differ in length. */
  cells: string[];
  /** The row has a quote that is not closed properly, which `cells` keep as text. */
  hasQuoteError: boolean;
}

// Excel reads this first line as the delimiter, and does not show it as a row.
const SEPARATOR_LINE_PATTERN = /^"?sep=(.)"?[,;\t]*(?:\r\n|\r|\n)/i;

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
  const { newline, delimiter: detectedDelimiter } = detectDialect(body);
  const delimiter = declaredDelimiter ?? detectedDelimiter;
  let rowNumber = 0;

  function emitRow(cells: string[], hasQuoteError: boolean): void {
    rowNumber += 1;
    if (!cells.some(hasText)) return;
    removeTrailingCarriageReturn(cells);
    onRow({ rowNumber, cells, hasQuoteError });
  }

  // Papa Parse takes quadratic time on quoted rows when the delimiter never occurs.
  if (delimiter === null) {
    splitLeniently(body, newline).forEach((cell) => emitRow([cell], false));
    return;
  }

  let rowOffset = 0;
  Papa.parse<string[]>(body, {
    delimiter,
    newline,
    step: ({ data: cells, errors, meta }) => {
      if (errors.length === 0) {
        emitRow(cells, false);
      } else {
        // After a stray quote, Papa Parse reads the following lines into the same cell.
        const lines = body.slice(rowOffset, meta.cursor).split(newline);
        if (lines.at(-1) === '') lines.pop();
        for (const line of lines) {
          const lineErrors = Papa.parse(line.trimEnd(), { delimiter, newline }).errors;
          emitRow(splitLeniently(line, delimiter), lineErrors.length > 0);
        }
      }
      rowOffset = meta.cursor;
    },
  });
}
