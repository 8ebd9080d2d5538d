import type { TaskControl } from '../../../common/taskControl';
import type { ReadHandle } from '../../../services/FileStore';
import { ImportRefusalError } from '../../ImportRefusalError';
import {
  createRowParser,
  hasText,
  type RowParser,
  type TableRow,
} from '../../tables/delimitedRows';
import { normalizeHeader } from '../../tables/normalizeHeader';
import { assertRowLength } from '../format/archiveLimits';
import {
  type ArchiveTable,
  type CellReader,
  listColumns,
  rejectRow,
  type RowRejection,
} from '../format/archiveTable';
import { unescapeFormula } from '../format/formulaEscape';
import { PLANTS_TABLE } from '../format/plantsTable';
import { readTextChunks, type TextEntry } from './entryText';

interface ArchiveRow {
  rowNumber: number;
  readCell: CellReader;
  /** Set when the cells have shifted, so that none of them can be trusted. */
  structureRejection: RowRejection | null;
}

/** Numbers writes the table's name above the header, and people add titles. */
const MAX_TITLE_ROW_COUNT = 20;

const DELIMITERS = [',', ';', '\t'];
const FIRST_LINE_PATTERN = /^.{0,4096}/;

function listRequiredColumnNames(table: ArchiveTable): string[] {
  return listColumns(table).flatMap(({ name, getDefault }) => (getDefault ? [] : [name]));
}

function listMissingColumnNames(table: ArchiveTable, cells: string[]): string[] {
  const headerKeys = cells.map(normalizeHeader);
  return listRequiredColumnNames(table).filter(
    (name) => !headerKeys.includes(normalizeHeader(name)),
  );
}

function isHeader(table: ArchiveTable, cells: string[]): boolean {
  return listMissingColumnNames(table, cells).length === 0;
}

function createHeaderError(table: ArchiveTable, titleRows: string[][]): ImportRefusalError {
  const { fileName } = table;
  const [columnName = listRequiredColumnNames(table)[0]] = listMissingColumnNames(
    table,
    titleRows.flat(),
  );
  const message = `"${fileName}" has no header with column "${columnName}"`;
  return new ImportRefusalError('columnMissing', message, { fileName, columnName });
}

/**
 * Takes the delimiter from the first line when that is the header. Detection from the rows is
 * statistical, and notes full of semicolons and line breaks can mislead it.
 */
function createTableParser(table: ArchiveTable, firstChunk: string): RowParser {
  const [firstLine = ''] = FIRST_LINE_PATTERN.exec(firstChunk) ?? [];
  return createRowParser({
    delimiter: DELIMITERS.find((delimiter) => isHeader(table, firstLine.split(delimiter))),
    assertRowLength: (rowLength) => assertRowLength(table.fileName, rowLength),
  });
}

function findStructureRejection(row: TableRow, columnCount: number): RowRejection | null {
  if (row.hasQuoteError) return rejectRow('rowQuoteInvalid');
  if (row.cells.length <= columnCount) return null;
  const extraCell = row.cells.slice(columnCount).find(hasText);
  return extraCell === undefined ? null : rejectRow('rowTooLong', extraCell);
}

function createRowMapper(
  table: ArchiveTable,
  headerCells: string[],
): (row: TableRow) => ArchiveRow {
  const headerKeys = headerCells.map(normalizeHeader);
  const columnIndexesByName = new Map(
    listColumns(table).map(({ name }) => [name, headerKeys.indexOf(normalizeHeader(name))]),
  );
  return (row) => ({
    rowNumber: row.rowNumber,
    readCell: (columnName) => {
      const columnIndex = columnIndexesByName.get(columnName) ?? -1;
      return columnIndex === -1 ? '' : unescapeFormula(row.cells[columnIndex]?.trim() ?? '');
    },
    structureRejection: findStructureRejection(row, headerKeys.length),
  });
}

/**
 * Yields the rows below the header, which is the first row that has every required column. Any
 * table but the plants may be blank.
 */
export async function* readRowBatches(
  handle: ReadHandle,
  table: ArchiveTable,
  textEntry: TextEntry,
  control: TaskControl,
): AsyncGenerator<ArchiveRow[]> {
  const titleRows: string[][] = [];
  let parseChunk: RowParser | undefined;
  let mapRow: ((row: TableRow) => ArchiveRow) | undefined;

  for await (const { text, isLastChunk } of readTextChunks(handle, textEntry, control)) {
    parseChunk ??= createTableParser(table, text);
    const rows: ArchiveRow[] = [];
    for (const row of parseChunk(text, isLastChunk)) {
      if (mapRow) rows.push(mapRow(row));
      else if (isHeader(table, row.cells)) mapRow = createRowMapper(table, row.cells);
      else if (titleRows.length < MAX_TITLE_ROW_COUNT) titleRows.push(row.cells);
      else throw createHeaderError(table, titleRows);
    }
    yield rows;
  }
  const isClearedTable = titleRows.length === 0 && table !== PLANTS_TABLE;
  if (!mapRow && !isClearedTable) throw createHeaderError(table, titleRows);
}
