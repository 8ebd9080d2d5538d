import { type CellObject, read, SSF, type WorkSheet } from '@e965/xlsx';

import { createCalendarDate } from '../../domain/calendar/calendarDate';
import { hasText } from '../tables/delimitedRows';
import { cleanCell } from './cleanCell';
import type { Sheet, SheetRow } from './spreadsheet';

type CellGrid = (CellObject | undefined)[][];

// Literal text and bracketed locales or colours in a number format.
const FORMAT_LITERAL_PATTERN = /"[^"]*"|\[[^\]]*\]|\\./g;

/** False for a time of day or a duration. */
function hasDateFormat({ z: format }: CellObject): boolean {
  return typeof format === 'string' && /[dy]/i.test(format.replace(FORMAT_LITERAL_PATTERN, ''));
}

function getCellText(cell: CellObject | undefined, date1904: boolean): string {
  if (cell?.v === undefined) return '';
  if (cell.t === 's') return cleanCell(String(cell.v));
  const date = cell.t === 'n' && hasDateFormat(cell) && SSF.parse_date_code(cell.v, { date1904 });
  if (date) return createCalendarDate({ year: date.y, month: date.m, day: date.d });
  // The General format shows a long label number in scientific notation.
  if (cell.t === 'n' && cell.z === 'General' && Number.isInteger(cell.v)) return String(cell.v);
  return (cell.w ?? String(cell.v)).trim();
}

/** A cell merged down several rows, such as a genus beside its species, applies to each. */
function fillMergedCells(worksheet: WorkSheet, grid: CellGrid): void {
  for (const { s: start, e: end } of worksheet['!merges'] ?? []) {
    grid.slice(start.r + 1, end.r + 1).forEach((cells) => {
      cells[start.c] = grid[start.r]?.[start.c];
    });
  }
}

function readRows(worksheet: WorkSheet, date1904: boolean): SheetRow[] {
  // The grid is sparse, and `forEach` skips its holes.
  const grid: CellGrid = worksheet['!data'] ?? [];
  fillMergedCells(worksheet, grid);
  const rows: SheetRow[] = [];
  grid.forEach((cellObjects, rowIndex) => {
    const cells = Array.from(cellObjects, (cell) => getCellText(cell, date1904));
    const numbers: Record<number, number> = {};
    cellObjects.forEach((cell, columnIndex) => {
      if (cell?.t === 'n' && !hasDateFormat(cell)) numbers[columnIndex] = Number(cell.v);
    });
    if (cells.some(hasText)) rows.push({ rowNumber: rowIndex + 1, cells, numbers });
  });
  return rows;
}

/** Reads the visible sheets of an .xlsx file. A formula gives its last calculated value. */
export function readWorkbookSheets(bytes: Uint8Array): Sheet[] {
  const workbook = read(bytes, { dense: true, cellNF: true, cellFormula: false, cellHTML: false });
  const date1904 = Boolean(workbook.Workbook?.WBProps?.date1904);
  return workbook.SheetNames.flatMap((name, sheetIndex) => {
    if (workbook.Workbook?.Sheets?.[sheetIndex]?.Hidden) return [];
    const worksheet = workbook.Sheets[name];
    // SheetJS omits a sheet that it fails to parse.
    if (!worksheet) throw new Error(`Cannot parse sheet "${name}"`);
    return [{ name, rows: readRows(worksheet, date1904) }];
  });
}
