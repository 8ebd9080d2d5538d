import { NAME_FIELDS } from '../../../../constants/spreadsheet/columnFields';
import { hasLetter } from '../../../common/text';
import { isGenus, startsWithEpithet, startsWithGenus } from '../botanicalWords';
import { type ColumnField, countFilledCells, isOneOf } from '../spreadsheet';

interface GenusCompletion {
  /** The row's genus or name cell, with any genus that it omits or abbreviates written out. */
  genusCell: string;
  /** The row holds only the genus of the rows below it. */
  isHeading: boolean;
}

interface InheritedGenus {
  genus: string;
  isFromHeading: boolean;
}

const LOWERCASE_OR_QUOTE_PATTERN = /^[a-z×'"‘“„]/;
const CAPITALIZED_WORD_PATTERN = /^[A-Z][A-Za-z]+(?=[\s:]|$)/;
const ABBREVIATED_GENUS_PATTERN = /^([A-Z][a-z]*)\. ?(.*)/s;

/** Converts "REBUTIA" to "Rebutia". */
function normalizeCase(genus: string): string {
  return genus.replace(/[A-Z]{2,}/, (word) => word.charAt(0) + word.slice(1).toLowerCase());
}

/** Converts "R. muscula" to "Rebutia muscula". Returns `null` unless `text` abbreviates `genus`. */
function expandAbbreviation(text: string, genus: string): string | null {
  if (!text.includes('.')) return null;
  const [, abbreviation, epithet] = ABBREVIATED_GENUS_PATTERN.exec(text) ?? [];
  return abbreviation && genus.startsWith(abbreviation) ? `${genus} ${epithet}`.trim() : null;
}

/** Call the result once per row, in order. `genusIndex` is the genus column, or else the name's. */
export function createGenusCompleter(
  fields: ColumnField[],
  genusIndex: number,
): (cells: string[], nextCells: string[]) => GenusCompletion {
  const hasGenusColumn = fields[genusIndex] === 'genus';
  let inheritedGenus: InheritedGenus = { genus: '', isFromHeading: false };

  function getCell(cells: string[], field: ColumnField): string {
    return cells[fields.indexOf(field)] ?? '';
  }

  function findOwnGenus(genusCell: string): string {
    if (hasGenusColumn) return genusCell;
    const [firstWord = ''] = CAPITALIZED_WORD_PATTERN.exec(genusCell) ?? [];
    // In a list with headings, the next heading can be a genus that the app does not know.
    return inheritedGenus.isFromHeading || isGenus(firstWord) ? normalizeCase(firstWord) : '';
  }

  /** For a row with an empty cell in the genus column. */
  function omitsGenus(cells: string[], isBelowHeading: boolean): boolean {
    const species = getCell(cells, 'species');
    const name = getCell(cells, 'name');
    const text = species || name || getCell(cells, 'variety');
    if (!text || startsWithGenus(text)) return false;
    if (isBelowHeading) return true;
    if (species) return LOWERCASE_OR_QUOTE_PATTERN.test(species);
    return name ? startsWithEpithet(name) : !getCell(cells, 'commonName');
  }

  /** Returns `null` when the row does not inherit `genus`. */
  function inheritGenus(cells: string[], { genus, isFromHeading }: InheritedGenus): string | null {
    if (!genus) return null;
    const cell = cells[genusIndex] ?? '';
    const expandedCell = expandAbbreviation(cell, genus);
    if (expandedCell) return expandedCell;
    if (hasGenusColumn) return !cell && omitsGenus(cells, isFromHeading) ? genus : null;
    const isEpithet =
      isFromHeading && LOWERCASE_OR_QUOTE_PATTERN.test(cell) && !startsWithGenus(cell);
    return isEpithet ? `${genus} ${cell}` : null;
  }

  /** Distinguishes a genus that the app does not know from a plant such as "Lola". */
  function hasHeadingStyle(cell: string, nextCells: string[]): boolean {
    return cell === cell.toUpperCase() || cell.endsWith(':') || countFilledCells(nextCells) > 1;
  }

  /** A heading that is merged across the table is in its first column, whatever that holds. */
  function findLeadingHeading(cells: string[]): string | undefined {
    const columnIndex = cells.findIndex(Boolean);
    if (columnIndex >= genusIndex || countFilledCells(cells) > 1) return undefined;
    return isOneOf(fields[columnIndex] ?? '', NAME_FIELDS)
      ? undefined
      : cells.find((cell) => hasLetter(cell) && !/\d/.test(cell));
  }

  function isGenusHeading(cells: string[], nextCells: string[], genus: string): boolean {
    const cell = cells[genusIndex] ?? '';
    if (countFilledCells(cells) > 1 || cell.includes(' ')) return false;
    if (!hasGenusColumn && !isGenus(genus) && !hasHeadingStyle(cell, nextCells)) return false;
    // "Aloe" above "jade plant" is a plant.
    const nextName = getCell(nextCells, 'name');
    if (/^[a-z]/.test(nextName) && !startsWithEpithet(nextName)) return false;
    return inheritGenus(nextCells, { genus, isFromHeading: true }) !== null;
  }

  return (cells, nextCells) => {
    const leadingHeading = findLeadingHeading(cells);
    if (leadingHeading) {
      const genus = isGenus(leadingHeading) ? normalizeCase(leadingHeading) : '';
      inheritedGenus = { genus, isFromHeading: genus !== '' };
      return { genusCell: leadingHeading, isHeading: true };
    }

    const completedCell = inheritGenus(cells, inheritedGenus);
    const genusCell = completedCell ?? cells[genusIndex] ?? '';
    if (completedCell !== null || !genusCell) return { genusCell, isHeading: false };

    const genus = findOwnGenus(genusCell);
    const isHeading = isGenusHeading(cells, nextCells, genus);
    if (isHeading) inheritedGenus = { genus: normalizeCase(genus), isFromHeading: true };
    else if (genus !== inheritedGenus.genus) inheritedGenus = { genus, isFromHeading: false };
    return { genusCell, isHeading };
  };
}
