import { HEADER_SEARCH_ROW_COUNT } from '../../../../constants/spreadsheet/spreadsheetLimits';
import { hasLetter } from '../../../common/text';
import { startsWithGenus } from '../botanicalWords';
import { isWishlistTitle } from '../rows/rowKinds';
import { countFilledCells, type Sheet } from '../spreadsheet';
import { type HeaderMatch, isNameField, MATCH_SCORES, matchHeader } from './matchHeader';

const MAX_SCORED_CELL_COUNT = 100;

function isNumeric(cell: string): boolean {
  return /\d/.test(cell) && !hasLetter(cell);
}

function isDataCell(cell: string): boolean {
  return startsWithGenus(cell) || isNumeric(cell);
}

/** Matches only a cell that is a header phrase and nothing else: "Shelf", but not "Shelf 2". */
function matchWholeCell(cell: string): HeaderMatch | undefined {
  if (/\d/.test(cell)) return undefined;
  return matchHeader(cell).find(({ score }) => score !== MATCH_SCORES.partial);
}

function isExactNameHeader(cell: string): boolean {
  const match = matchWholeCell(cell);
  return match?.score === MATCH_SCORES.exact && isNameField(match.field);
}

function countMatchedFields(cells: string[]): number {
  return new Set(cells.flatMap((cell) => matchHeader(cell)[0]?.field ?? [])).size;
}

/** Omits each cell whose column holds mostly header words, such as "Shop" among "Nursery". */
function omitValueCells(cells: string[], rows: string[][]): string[] {
  return cells.filter((_cell, columnIndex) => {
    const values = rows.flatMap((row) => (row === cells ? [] : row[columnIndex] || []));
    return values.filter(matchWholeCell).length <= values.length / 2;
  });
}

function isNameHeader(cell: string): boolean {
  const field = matchWholeCell(cell)?.field;
  return field !== undefined && (isNameField(field) || field === 'variety');
}

function matchesMultipleFields(cells: string[]): boolean {
  return cells.some(matchWholeCell) && countMatchedFields(cells) > 1 && !cells.some(isNumeric);
}

/** True for "Species" in a column of "Species" and "Hybrid". A repeated header does not count. */
function isRepeatedValue(cells: string[], columnIndex: number, rows: string[][]): boolean {
  return rows.some((row) => {
    if (row[columnIndex] !== cells[columnIndex]) return false;
    const equalCells = row.filter((cell, index) => cell !== '' && cell === cells[index]);
    return equalCells.length <= countFilledCells(row) / 2;
  });
}

function isPlausibleHeader(cells: string[], rowIndex: number, rows: string[][]): boolean {
  if (cells.some(startsWithGenus)) return false;
  const cellCount = countFilledCells(cells);
  if (cellCount === 1) return cells.some(isExactNameHeader);
  if (cells.some(isNameHeader) && cells.filter(matchWholeCell).length === cellCount) return true;

  // The row has a cell that can be a plant's name. Narrower rows above it are titles, not plants.
  const isWiderThanPreviousRows = rows
    .slice(0, rowIndex)
    .every((row) => countFilledCells(row) < cellCount);
  const nameHeaders = cells.filter(
    (cell, columnIndex) => isNameHeader(cell) && !isRepeatedValue(cells, columnIndex, rows),
  );
  if (nameHeaders.some(isExactNameHeader))
    return isWiderThanPreviousRows || matchesMultipleFields(cells);
  if (!isWiderThanPreviousRows) return false;
  const titles = omitValueCells(cells, rows);
  return titles.some((cell) => nameHeaders.includes(cell)) || matchesMultipleFields(titles);
}

/** Returns the first plausible row, or a wider one below it that matches more fields. */
function findHeaderByWords(rows: string[][]): string[] | undefined {
  const firstRow = rows.find(isPlausibleHeader);
  if (!firstRow) return undefined;
  const widerRow = rows.find(
    (cells, rowIndex) =>
      countFilledCells(cells) > countFilledCells(firstRow) &&
      cells.some(isExactNameHeader) &&
      countMatchedFields(cells) > countMatchedFields(firstRow) &&
      isPlausibleHeader(cells, rowIndex, rows),
  );
  return widerRow ?? firstRow;
}

/** Finds a header without known words: a first row of text, one cell of it above numbers. */
function findHeaderByShape(rows: string[][]): string[] | undefined {
  const headers = rows.find((cells) => countFilledCells(cells) > 1);
  if (!headers || headers.some(isDataCell)) return undefined;
  const dataRows = rows.slice(rows.indexOf(headers) + 1);
  const hasNumericColumn = headers.some((header, columnIndex) => {
    const numericRows = dataRows.filter((cells) => isNumeric(cells[columnIndex] ?? ''));
    return hasLetter(header) && numericRows.length > dataRows.length / 2;
  });
  return hasNumericColumn ? headers : undefined;
}

/** Finds a first row such as "My plants". Further down, the same words are a row of the list. */
function findListTitle([cells = []]: string[][]): string[] | undefined {
  const hasTitle = cells.some((cell) => isNameHeader(cell) || isWishlistTitle(cell));
  return countFilledCells(cells) === 1 && hasTitle ? cells : undefined;
}

/** Returns the index of the header in `sheet.rows`, or `null` when the sheet has none. */
export function findHeaderIndex(sheet: Sheet): number | null {
  const rows = sheet.rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(({ cells }) => cells.slice(0, MAX_SCORED_CELL_COUNT));
  const headers = findHeaderByWords(rows) ?? findHeaderByShape(rows) ?? findListTitle(rows);
  if (!headers) return null;
  const headerIndex = rows.indexOf(headers);
  // One row that starts with a genus can be a title. Two are plants.
  const genusRows = rows.slice(0, headerIndex).filter((cells) => cells.some(startsWithGenus));
  return genusRows.length < 2 ? headerIndex : null;
}
