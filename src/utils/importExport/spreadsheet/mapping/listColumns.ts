import { getDataRows, getHeaders, type Sheet } from '../spreadsheet';

export interface Column {
  index: number;
  /** Empty when the column has none. */
  header: string;
  /** The first distinct values. Empty only when the whole column is. */
  samples: string[];
}

const SAMPLE_COUNT = 20;
const ALPHABET_LENGTH = 26;

/** Returns the letters by which a spreadsheet app names the column: A, B, … Z, AA. */
export function getColumnLetters(columnIndex: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (columnIndex % ALPHABET_LENGTH));
  const prefixIndex = Math.floor(columnIndex / ALPHABET_LENGTH) - 1;
  return prefixIndex < 0 ? letter : getColumnLetters(prefixIndex) + letter;
}

export function matchesMostSamples(
  { samples }: Column,
  predicate: (text: string) => boolean,
): boolean {
  return samples.filter(predicate).length >= samples.length / 2;
}

export function listColumns(sheet: Sheet, headerIndex: number | null): Column[] {
  const columns = getHeaders(sheet, headerIndex).map((header, index): Column => ({
    index,
    header,
    samples: [],
  }));
  for (const { cells } of getDataRows(sheet, headerIndex)) {
    cells.forEach((cell, index) => {
      const { samples } = (columns[index] ??= { index, header: '', samples: [] });
      if (cell && samples.length < SAMPLE_COUNT && !samples.includes(cell)) samples.push(cell);
    });
  }
  return columns;
}
