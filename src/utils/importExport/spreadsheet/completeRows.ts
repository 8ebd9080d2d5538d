import { DITTO_MARKS, EMPTY_CELL_MARKS } from '../../../constants/spreadsheet/valueWords';
import { isGenus, startsWithEpithet, startsWithGenus } from './botanicalWords';
import { isRepeatedHeader, isTotalsLabel } from './rowKinds';
import {
  type ColumnField,
  type ColumnMapping,
  getDataRows,
  getHeaders,
  type Sheet,
  type SheetRow,
} from './spreadsheet';

export interface CompletedRow extends SheetRow {
  /** The row holds only the genus of the rows below it. */
  isGenusHeading?: boolean;
}

interface InheritedGenus {
  genus: string;
  /** A heading shows that the list omits genera, so a row below it needs less evidence. */
  isFromHeading: boolean;
}

const LOWERCASE_OR_QUOTE_PATTERN = /^[a-z×'"‘“„]/;
const CAPITALIZED_WORD_PATTERN = /^[A-Z][A-Za-z]+(?=[\s:]|$)/;
const ABBREVIATED_GENUS_PATTERN = /^([A-Z][a-z]*)\. ?(.+)/s;

const dittoMarks = new Set(DITTO_MARKS.split('|'));
const emptyCellMarks = new Set(EMPTY_CELL_MARKS.split('|'));

/** Converts "REBUTIA" to "Rebutia". */
function normalizeCase(genus: string): string {
  return genus.replace(/[A-Z]{2,}/, (word) => word.charAt(0) + word.slice(1).toLowerCase());
}

function replaceMarks(cells: string[], previousCells: string[]): string[] {
  return cells.map((cell, index) => {
    if (emptyCellMarks.has(cell)) return '';
    return dittoMarks.has(cell.toLowerCase()) ? (previousCells[index] ?? '') : cell;
  });
}

/** Returns `name` with the genus that it omits, or `null` when it omits none. */
function completeName(name: string, { genus, isFromHeading }: InheritedGenus): string | null {
  if (!isFromHeading) return startsWithEpithet(name) ? `${genus} ${name}` : null;
  const [, abbreviation, epithet] = ABBREVIATED_GENUS_PATTERN.exec(name) ?? [];
  if (abbreviation && genus.startsWith(abbreviation)) return `${genus} ${epithet}`;
  return LOWERCASE_OR_QUOTE_PATTERN.test(name) && !startsWithGenus(name)
    ? `${genus} ${name}`
    : null;
}

/**
 * Returns the data rows with what they take from the rows above written out: a cell with a ditto
 * mark, and a genus or a species that the list gives once.
 */
export function completeRows(sheet: Sheet, { headerIndex, fields }: ColumnMapping): CompletedRow[] {
  const headers = getHeaders(sheet, headerIndex);
  const rows = getDataRows(sheet, headerIndex);
  const hasGenusColumn = fields.includes('genus');
  const genusIndex = fields.indexOf(hasGenusColumn ? 'genus' : 'name');
  const speciesIndex = fields.indexOf('species');

  function getCell(cells: string[], field: ColumnField): string {
    return cells[fields.indexOf(field)] ?? '';
  }

  function findOwnGenus(cells: string[], { isFromHeading }: InheritedGenus): string {
    if (hasGenusColumn) return getCell(cells, 'genus');
    // In a list typed in lower case, nothing tells an epithet from a common name.
    const [firstWord = ''] = CAPITALIZED_WORD_PATTERN.exec(getCell(cells, 'name')) ?? [];
    return isFromHeading || isGenus(firstWord) ? normalizeCase(firstWord) : '';
  }

  /** Returns the cell at `genusIndex` with its genus, or `null` when the row omits none. */
  function completeGenusCell(cells: string[], inherited: InheritedGenus): string | null {
    if (!inherited.genus) return null;
    if (!hasGenusColumn) return completeName(getCell(cells, 'name'), inherited);
    if (cells[genusIndex]) return null;
    const text = getCell(cells, 'species') || getCell(cells, 'name') || getCell(cells, 'variety');
    if (!text || startsWithGenus(text)) return null;
    const isEpithet = cells[speciesIndex]
      ? LOWERCASE_OR_QUOTE_PATTERN.test(text)
      : startsWithEpithet(text);
    return inherited.isFromHeading || isEpithet ? inherited.genus : null;
  }

  function isGenusHeading(cells: string[], nextCells: string[], genus: string): boolean {
    if (cells.filter(Boolean).length > 1 || cells[genusIndex]?.includes(' ')) return false;
    // "Aloe" above "jade plant" is a plant.
    const nextName = getCell(nextCells, 'name');
    if (/^[a-z]/.test(nextName) && !startsWithEpithet(nextName)) return false;
    return completeGenusCell(nextCells, { genus, isFromHeading: true }) !== null;
  }

  let inherited: InheritedGenus = { genus: '', isFromHeading: false };
  let previousCells: string[] = [];

  return rows.map((row, rowIndex) => {
    const label = row.cells[genusIndex] || getCell(row.cells, 'species');
    if (isTotalsLabel(label) || isRepeatedHeader(row.cells, headers)) return row;

    const cells = replaceMarks(row.cells, previousCells);
    const omitsSpecies = speciesIndex !== -1 && !cells[genusIndex] && !cells[speciesIndex];
    if (omitsSpecies && getCell(cells, 'subspecies')) {
      cells[speciesIndex] = getCell(previousCells, 'species');
    }
    previousCells = cells;

    const completedCell = completeGenusCell(cells, inherited);
    if (completedCell !== null) cells[genusIndex] = completedCell;
    if (completedCell !== null || !cells[genusIndex]) return { ...row, cells };

    const genus = findOwnGenus(cells, inherited);
    const isFromHeading = isGenusHeading(cells, rows[rowIndex + 1]?.cells ?? [], genus);
    inherited = { genus: isFromHeading ? normalizeCase(genus) : genus, isFromHeading };
    return { ...row, cells, isGenusHeading: isFromHeading };
  });
}
