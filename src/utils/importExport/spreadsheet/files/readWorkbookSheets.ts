import { type CellObject, read, utils, type WorkSheet } from '@e965/xlsx';

import type { Sheet, SheetRow } from '../spreadsheet';
import type { ExpandedWorkbook } from './expandWorkbook';
import { assertCellCount } from './sheetLimits';
import { getCellNumber, getCellText } from './workbookCells';

/** A row's non-empty cells by column index. */
type SparseRow = Map<number, CellObject>;
/** The non-empty rows by row index. */
type SparseGrid = Map<number, SparseRow>;

function createSparseGrid(worksheet: WorkSheet): SparseGrid {
  const grid: SparseGrid = new Map();

  function addCell(cell: CellObject, rowIndex: number, columnIndex: number): void {
    if (cell.v === undefined || cell.v === '') return;
    grid.set(rowIndex, (grid.get(rowIndex) ?? new Map()).set(columnIndex, cell));
  }

  // A dense worksheet has its cells in `!data`, and a sparse one under their addresses.
  worksheet['!data']?.forEach((cells, rowIndex) =>
    cells.forEach((cell, columnIndex) => addCell(cell, rowIndex, columnIndex)),
  );
  for (const address of Object.keys(worksheet).filter((key) => !key.startsWith('!'))) {
    const { r: rowIndex, c: columnIndex } = utils.decode_cell(address);
    addCell(worksheet[address], rowIndex, columnIndex);
  }
  return grid;
}

/** A cell merged down several rows, such as a genus beside its species, applies to each. */
function fillMergedCells(worksheet: WorkSheet, grid: SparseGrid): void {
  for (const { s: startAddress, e: endAddress } of worksheet['!merges'] ?? []) {
    const cell = grid.get(startAddress.r)?.get(startAddress.c);
    if (!cell) continue;
    for (let rowIndex = startAddress.r + 1; rowIndex <= endAddress.r; rowIndex += 1) {
      grid.get(rowIndex)?.set(startAddress.c, cell);
    }
  }
}

function listColumnIndexes(grid: SparseGrid): number[] {
  const columnIndexes = new Set<number>();
  grid.forEach((row) => row.forEach((_cell, columnIndex) => columnIndexes.add(columnIndex)));
  return [...columnIndexes].sort((first, second) => first - second);
}

function readSheet(name: string, worksheet: WorkSheet, date1904: boolean): Sheet {
  const grid = createSparseGrid(worksheet);
  const sourceColumnIndexes = listColumnIndexes(grid);
  assertCellCount(grid.size * sourceColumnIndexes.length);
  fillMergedCells(worksheet, grid);

  const rows = Array.from(grid, ([rowIndex, sparseRow]): SheetRow => {
    const cells = sourceColumnIndexes.map((columnIndex) => sparseRow.get(columnIndex));
    return {
      rowNumber: rowIndex + 1,
      cells: cells.map((cell) => (cell ? getCellText(cell, date1904) : '')),
      numbers: cells.map((cell) => cell && getCellNumber(cell)),
    };
  });
  return { name, rows: rows.filter(({ cells }) => cells.some(Boolean)), sourceColumnIndexes };
}

/** Reads the visible sheets of an .xlsx file. A formula gives its last calculated value. */
export function readWorkbookSheets({ zipBytes, isSparse }: ExpandedWorkbook): Sheet[] {
  // Sparse mode stores a property per cell, and Hermes allows an object only 196,607.
  const dense = !isSparse;
  const workbook = read(zipBytes, { dense, cellNF: true, cellFormula: false, cellHTML: false });
  const date1904 = Boolean(workbook.Workbook?.WBProps?.date1904);
  return workbook.SheetNames.flatMap((name, sheetIndex) => {
    if (workbook.Workbook?.Sheets?.[sheetIndex]?.Hidden) return [];
    const worksheet = workbook.Sheets[name];
    // SheetJS omits a sheet that it fails to parse.
    if (!worksheet) throw new Error(`Cannot parse sheet "${name}"`);
    return [readSheet(name, worksheet, date1904)];
  });
}
