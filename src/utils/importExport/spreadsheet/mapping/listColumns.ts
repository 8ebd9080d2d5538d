import { getColumnLetters } from '../columnLetters';
import { getDataRows, getHeaders, type Sheet } from '../spreadsheet';

export interface Column {
  /** An index into `SheetRow.cells`. */
  index: number;
  /** The column's name in a spreadsheet app. */
  letters: string;
  /** Empty when the column has none. */
  header: string;
  /** The first distinct values. Empty only when the whole column is. */
  samples: string[];
  /** The number of non-empty cells. */
  valueCount: number;
}

const SAMPLE_COUNT = 20;

export function matchesMostSamples(
  { samples }: Column,
  predicate: (text: string) => boolean,
): boolean {
  return samples.filter(predicate).length >= samples.length / 2;
}

export function listColumns(sheet: Sheet, headerIndex: number | null): Column[] {
  function createColumn(header: string, index: number): Column {
    const letters = getColumnLetters(sheet.sourceColumnIndexes?.[index] ?? index);
    return { index, letters, header, samples: [], valueCount: 0 };
  }

  const columns = getHeaders(sheet, headerIndex).map(createColumn);
  for (const { cells } of getDataRows(sheet, headerIndex)) {
    cells.forEach((cell, index) => {
      const column = (columns[index] ??= createColumn('', index));
      if (!cell) return;
      column.valueCount += 1;
      const { samples } = column;
      if (samples.length < SAMPLE_COUNT && !samples.includes(cell)) samples.push(cell);
    });
  }
  return columns;
}
