export interface ScannedRow {
  cells: string[];
  /** A cell starts with a quote that does not enclose it. */
  hasQuoteError: boolean;
  /** The offset of the next row. */
  endOffset: number;
  /** False when text appended to the input could still belong to this row. */
  isComplete: boolean;
}

interface ScanOptions {
  /** `null` when the text has a single column. */
  delimiter: string | null;
  /** Reads a quote that stands alone between two cell boundaries as text. */
  isLoneQuoteText?: boolean;
  /** Reads a quote that does not close on its own line as text. */
  isSingleLine?: boolean;
}

const LINE_BREAK_PATTERN = /[\r\n]/g;

/** `character` is `undefined` at the end of the text. */
export function isCellBoundary(character: string | undefined, delimiter: string | null): boolean {
  return (
    character === delimiter || character === '\r' || character === '\n' || character === undefined
  );
}

function findLineEnd(text: string, offset: number): number {
  LINE_BREAK_PATTERN.lastIndex = offset;
  return LINE_BREAK_PATTERN.exec(text)?.index ?? text.length;
}

function findCellEnd(text: string, offset: number, delimiter: string | null): number {
  let index = offset;
  while (!isCellBoundary(text[index], delimiter)) index += 1;
  return index;
}

/** Returns the index of the quote that closes the one at `offset`, or -1. `""` is an escape. */
function findClosingQuote(text: string, offset: number, maxOffset: number): number {
  let index = text.indexOf('"', offset + 1);
  while (index !== -1 && text[index + 1] === '"') index = text.indexOf('"', index + 2);
  return index < maxOffset ? index : -1;
}

function skipLineBreak(text: string, lineEnd: number): number {
  return lineEnd + (text.startsWith('\r\n', lineEnd) ? 2 : 1);
}

function scanRowWithQuotes(
  text: string,
  rowOffset: number,
  { delimiter, isLoneQuoteText, isSingleLine }: ScanOptions,
): ScannedRow {
  const maxOffset = isSingleLine ? findLineEnd(text, rowOffset) : text.length;
  const cells: string[] = [];
  let hasQuoteError = false;
  let hasUnclosedQuote = false;
  let cellEnd = rowOffset - 1;
  do {
    const offset = cellEnd + 1;
    const opensQuote =
      text[offset] === '"' && !(isLoneQuoteText && isCellBoundary(text[offset + 1], delimiter));
    const quoteIndex = opensQuote ? findClosingQuote(text, offset, maxOffset) : -1;
    if (quoteIndex !== -1 && isCellBoundary(text[quoteIndex + 1], delimiter)) {
      cellEnd = quoteIndex + 1;
      cells.push(text.slice(offset + 1, quoteIndex).replaceAll('""', '"'));
    } else {
      cellEnd = findCellEnd(text, offset, delimiter);
      cells.push(text.slice(offset, cellEnd));
      hasQuoteError ||= opensQuote;
      hasUnclosedQuote ||= opensQuote && quoteIndex === -1;
    }
  } while (text[cellEnd] === delimiter);

  const endOffset = skipLineBreak(text, cellEnd);
  const isComplete = endOffset < text.length && !hasUnclosedQuote;
  return { cells, hasQuoteError, endOffset, isComplete };
}

/** Splits a line without quotes, or one whose only quotes enclose each cell, as in an export. */
function splitSimpleLine(
  line: string,
  { delimiter, isLoneQuoteText }: ScanOptions,
): string[] | null {
  if (!line.includes('"')) return delimiter === null ? [line] : line.split(delimiter);
  const isEnclosed = line.length > 1 && line.startsWith('"') && line.endsWith('"');
  if (!isEnclosed || delimiter === null || isLoneQuoteText) return null;
  const cells = line.slice(1, -1).split(`"${delimiter}"`);
  return cells.some((cell) => cell.includes('"')) ? null : cells;
}

/**
 * Reads the row that starts at `offset`. A quote that does not enclose a whole cell is text, and
 * CR, LF and CRLF each end a row. Papa Parse does neither: it takes one line ending per file, and
 * reads the rows after a stray quote into one cell.
 */
export function scanRow(text: string, offset: number, options: ScanOptions): ScannedRow {
  const lineEnd = findLineEnd(text, offset);
  const line = text.slice(offset, lineEnd);
  const cells = splitSimpleLine(line, options);
  if (cells === null) return scanRowWithQuotes(text, offset, options);

  const endOffset = skipLineBreak(text, lineEnd);
  return { cells, hasQuoteError: false, endOffset, isComplete: endOffset < text.length };
}
