import { DITTO_MARKS, EMPTY_CELL_MARKS } from '../../../../constants/spreadsheet/valueWords';
import type { ImportSkipReason } from '../../importPlan';
import {
  type ColumnMapping,
  getDataRows,
  getHeaders,
  type Sheet,
  type SheetRow,
} from '../spreadsheet';
import { createGenusCompleter } from './createGenusCompleter';
import { isRepeatedHeader, isTotalsLabel } from './rowKinds';

export interface CompletedRow extends SheetRow {
  /** Set for a row that structures the list and is not a plant. */
  skipReason?: ImportSkipReason;
}

const dittoMarks = new Set(DITTO_MARKS.split('|'));
const emptyCellMarks = new Set(EMPTY_CELL_MARKS.split('|'));
const MAX_MARK_LENGTH = Math.max(...[...dittoMarks, ...emptyCellMarks].map((mark) => mark.length));

function replaceMarks(cells: string[], previousCells: string[]): string[] {
  return cells.map((cell, index) => {
    if (cell.length > MAX_MARK_LENGTH) return cell;
    if (emptyCellMarks.has(cell)) return '';
    return dittoMarks.has(cell.toLowerCase()) ? (previousCells[index] ?? '') : cell;
  });
}

/**
 * The result writes out what a row takes from the rows above: a cell with a ditto mark, and a genus
 * or a species that the list gives once. Call it once per data row, in order.
 */
export function createRowCompleter(
  sheet: Sheet,
  { headerIndex, fields }: ColumnMapping,
): (row: SheetRow) => CompletedRow {
  const headers = getHeaders(sheet, headerIndex);
  const rows = getDataRows(sheet, headerIndex);
  const genusIndex = fields.indexOf(fields.includes('genus') ? 'genus' : 'name');
  const speciesIndex = fields.indexOf('species');
  const subspeciesIndex = fields.indexOf('subspecies');
  const completeGenus = createGenusCompleter(fields, genusIndex);
  let previousCells: string[] = [];
  let nextRowIndex = 0;

  return (row) => {
    nextRowIndex += 1;
    if (isRepeatedHeader(row.cells, headers)) return { ...row, skipReason: 'headingRow' };
    const label = row.cells[genusIndex] || row.cells[speciesIndex] || '';
    if (isTotalsLabel(label)) return { ...row, skipReason: 'totalsRow' };

    const cells = replaceMarks(row.cells, previousCells);
    const omitsSpecies = speciesIndex !== -1 && !cells[genusIndex] && !cells[speciesIndex];
    if (omitsSpecies && cells[subspeciesIndex]) {
      cells[speciesIndex] = previousCells[speciesIndex] ?? '';
    }
    previousCells = cells;

    const { genusCell, isHeading } = completeGenus(cells, rows[nextRowIndex]?.cells ?? []);
    if (isHeading) return { ...row, skipReason: 'headingRow' };
    if (genusCell) cells[genusIndex] = genusCell;
    return { rowNumber: row.rowNumber, numbers: row.numbers, cells };
  };
}
