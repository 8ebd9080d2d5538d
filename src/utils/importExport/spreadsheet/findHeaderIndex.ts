import { HEADER_SEARCH_ROW_COUNT } from '../../../constants/spreadsheet/spreadsheetLimits';
import { startsWithGenus } from './botanicalWords';
import { type HeaderMatch, isNameField, MATCH_SCORES, matchHeader } from './matchHeader';
import { hasLetter, type Sheet } from './spreadsheet';

const MAX_SCORED_CELL_COUNT = 100;

function isNumeric(cell: string): boolean {
  return /\d/.test(cell) && !hasLetter(cell);
}

function isDataCell(cell: string): boolean {
  return startsWithGenus(cell) || isNumeric(cell);
}

function isNameHeader({ field, score }: HeaderMatch): boolean {
  return (isNameField(field) || field === 'variety') && score !== MATCH_SCORES.partial;
}

/** Returns 0 for a row that is not a header. */
function scoreHeaderRow(cells: string[]): number {
  const matches = cells.flatMap((cell) => matchHeader(cell).slice(0, 1));
  const scoresByField = new Map(matches.map(({ field, score }) => [field, score]));
  // Values such as "Nursery" and "Winter" are header words too.
  const isHeader = matches.some(isNameHeader)
    ? !cells.some(startsWithGenus)
    : scoresByField.size > 1 && !cells.some(isDataCell);
  if (!isHeader) return 0;
  return [...scoresByField.values()].reduce((sum, score) => sum + MATCH_SCORES.exact + score, 0);
}

/** Finds a header without known words: a first row of text, one cell of it above numbers. */
function findHeaderIndexByShape(rows: string[][]): number | null {
  const rowIndex = rows.findIndex((cells) => cells.filter(Boolean).length > 1);
  const headers = rows[rowIndex];
  if (!headers || headers.some(isDataCell)) return null;
  const dataRows = rows.slice(rowIndex + 1);
  const hasNumericColumn = headers.some((header, columnIndex) => {
    const numericRows = dataRows.filter((cells) => isNumeric(cells[columnIndex] ?? ''));
    return hasLetter(header) && numericRows.length > dataRows.length / 2;
  });
  return hasNumericColumn ? rowIndex : null;
}

/** Returns the index of the header in `sheet.rows`, or `null` when the sheet has none. */
export function findHeaderIndex(sheet: Sheet): number | null {
  const rows = sheet.rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(({ cells }) => cells.slice(0, MAX_SCORED_CELL_COUNT));
  // One row that starts with a genus can be a title. From the second on, the rows are plants.
  const [, secondPlantRow] = rows.filter((cells) => cells.some(startsWithGenus));
  const candidateRows = secondPlantRow ? rows.slice(0, rows.indexOf(secondPlantRow)) : rows;
  const scores = candidateRows.map(scoreHeaderRow);
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? scores.indexOf(bestScore) : findHeaderIndexByShape(rows);
}
