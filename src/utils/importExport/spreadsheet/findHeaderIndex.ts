import { HEADER_SEARCH_ROW_COUNT } from '../../../constants/spreadsheet/spreadsheetLimits';
import { type HeaderMatch, isNameField, MATCH_SCORES, matchHeader } from './matchHeader';
import { hasLetter, type Sheet } from './spreadsheet';
import { startsWithGenus } from './startsWithGenus';

const MAX_SCORED_CELL_COUNT = 100;

function isDataCell(cell: string): boolean {
  return startsWithGenus(cell) || (/\d/.test(cell) && !hasLetter(cell));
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

/** Finds a header without known words: a first row of several text cells, above rows of data. */
function findHeaderIndexByShape(rows: string[][]): number | null {
  const index = rows.findIndex((cells) => cells.length > 1);
  if (index === -1 || rows[index]?.some(isDataCell)) return null;
  const followingRows = rows.slice(index + 1);
  const dataRowCount = followingRows.filter((cells) => cells.some(isDataCell)).length;
  return dataRowCount > followingRows.length / 2 ? index : null;
}

/** Returns the index of the header in `sheet.rows`, or `null` when the sheet has none. */
export function findHeaderIndex(sheet: Sheet): number | null {
  const rows = sheet.rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(({ cells }) => cells.filter(Boolean).slice(0, MAX_SCORED_CELL_COUNT));
  // One row that starts with a genus can be a title. From the second on, the rows are plants.
  const [, secondPlantRow] = rows.filter((cells) => cells.some(startsWithGenus));
  const candidateRows = secondPlantRow ? rows.slice(0, rows.indexOf(secondPlantRow)) : rows;
  const scores = candidateRows.map(scoreHeaderRow);
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? scores.indexOf(bestScore) : findHeaderIndexByShape(rows);
}
