import { detectDelimiter } from './detectDelimiter';
import { isCellBoundary, type ScannedRow, scanRow } from './scanRow';

export interface TableRow {
  /** 1-based, as a spreadsheet app shows it: empty rows count, line breaks in a cell do not. */
  rowNumber: number;
  /** Untrimmed. Rows of one table can differ in length. */
  cells: string[];
  /** The row has a quote that is not closed properly, which `cells` keep as text. */
  hasQuoteError: boolean;
}

interface RowParserOptions {
  /** When absent, it is detected from the first chunk. The text's own `sep=` line overrides it. */
  delimiter?: string;
  /** The text may be typed by hand, with an unescaped `"` as a ditto or inch mark. */
  allowsDittoMarks?: boolean;
  /** Receives the length of each row, an unfinished one included, and throws to refuse it. */
  assertRowLength?: (rowLength: number) => void;
}

/** Yields the non-empty rows that `chunk` completes. Consume them before the next call. */
export type RowParser = (chunk: string, isLastChunk: boolean) => Generator<TableRow>;

// Excel reads this first line as the delimiter, and does not show it as a row.
const SEPARATOR_LINE_PATTERN = /^"?sep=(.)"?[,;\t]*(?:\r\n|\r|\n)/i;
const LINE_BREAK_PATTERN = /[\r\n]/;

export function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

/**
 * Two ditto marks are valid CSV for one cell that starts and ends with a cell boundary. Such a cell
 * is implausible in a row of the wrong width, or when it has a line break and an outer delimiter.
 */
function hasPairedDittoMarks(
  cells: string[],
  delimiter: string | null,
  columnCount: number,
): boolean {
  return cells.some((cell) => {
    if (cell === '' || !isCellBoundary(cell[0], delimiter)) return false;
    if (!isCellBoundary(cell.at(-1), delimiter)) return false;
    const hasOuterDelimiter = cell[0] === delimiter || cell.at(-1) === delimiter;
    return cells.length !== columnCount || (hasOuterDelimiter && LINE_BREAK_PATTERN.test(cell));
  });
}

/**
 * A stray quote or a ditto mark, and an inch mark some rows below it, are valid CSV for one cell.
 * It encloses rows when it is implausible as a cell, and each of its lines has the table's width.
 */
function hasEnclosedRows(
  rowText: string,
  cells: string[],
  delimiter: string | null,
  columnCount: number,
): boolean {
  const multilineCell = cells.find((cell) => LINE_BREAK_PATTERN.test(cell));
  if (multilineCell === undefined) return false;
  if (cells.length === columnCount && !isCellBoundary(multilineCell[0], delimiter)) return false;
  const lines = rowText.split(LINE_BREAK_PATTERN).filter(Boolean);
  return lines.every((line) => scanRow(line, 0, { delimiter }).cells.length === columnCount);
}

/** Creates a parser for one CSV or TSV text that arrives in chunks. */
export function createRowParser(options: RowParserOptions = {}): RowParser {
  let delimiter: string | null = null;
  let unparsedText: string | undefined;
  let rowNumber = 0;
  let columnCount = 0;

  /** Returns `firstChunk` without its `sep=` line. */
  function initializeDelimiter(firstChunk: string): string {
    const [separatorLine = '', declaredDelimiter] = SEPARATOR_LINE_PATTERN.exec(firstChunk) ?? [];
    const text = firstChunk.slice(separatorLine.length);
    delimiter = declaredDelimiter ?? options.delimiter ?? detectDelimiter(text);
    return text;
  }

  function readRow(text: string, offset: number): ScannedRow {
    const row = scanRow(text, offset, { delimiter });
    if (!options.allowsDittoMarks || columnCount === 0) return row;
    const rowText = text.slice(offset, row.endOffset);
    if (!rowText.includes('"')) return row;
    const isLoneQuoteText = hasPairedDittoMarks(row.cells, delimiter, columnCount);
    const isSingleLine = hasEnclosedRows(rowText, row.cells, delimiter, columnCount);
    return isLoneQuoteText || isSingleLine
      ? scanRow(text, offset, { delimiter, isLoneQuoteText, isSingleLine })
      : row;
  }

  return function* parseChunk(chunk, isLastChunk) {
    const text = unparsedText === undefined ? initializeDelimiter(chunk) : unparsedText + chunk;
    let offset = 0;
    while (offset < text.length) {
      const { cells, hasQuoteError, endOffset, isComplete } = readRow(text, offset);
      if (!isComplete && !isLastChunk) break;
      options.assertRowLength?.(endOffset - offset);
      offset = endOffset;
      rowNumber += 1;
      if (!cells.some(hasText)) continue;
      columnCount = Math.max(columnCount, cells.length);
      yield { rowNumber, cells, hasQuoteError };
    }
    unparsedText = text.slice(offset);
    options.assertRowLength?.(unparsedText.length);
  };
}

/** Yields the non-empty rows of a whole CSV or TSV text. */
export function parseRows(text: string, options?: RowParserOptions): Generator<TableRow> {
  return createRowParser(options)(text, true);
}
