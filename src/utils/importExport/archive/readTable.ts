import { MAX_CSV_MEBIBYTES, PLANTS_TABLE } from '../../../constants/archive';
import type { TextEncoding } from '../../../constants/tables/textEncodings';
import type { ReadHandle } from '../../services/FileStore';
import { ImportRefusalError } from '../importPlan';
import { parseRows, type TableRow } from '../tables/delimitedRows';
import {
  type DecodedTable,
  decodeTable,
  type EncodingAmbiguity,
} from '../tables/encodingAmbiguity';
import { normalizeHeader } from '../tables/normalizeHeader';
import { readEntryBytes } from '../zip/zipEntry';
import type { ArchiveEntries } from './archiveEntries';
import { assertEntrySize, assertRowCount } from './archiveLimits';
import type { TableFormat } from './tableFormat';

export interface ArchiveTable<Column extends string> {
  format: TableFormat<Column>;
  /** The header's cells after `normalizeHeader`. */
  headerKeys: string[];
  /** The rows below the header. */
  rows: TableRow[];
  encodingAmbiguity: EncodingAmbiguity | null;
}

/** Numbers writes the table's name above the header, and people add titles. */
const MAX_TITLE_ROW_COUNT = 20;

const DELIMITERS = [',', ';', '\t'];
const FIRST_LINE_PATTERN = /^.{0,4096}/;

async function readTableText(
  handle: ReadHandle,
  entries: ArchiveEntries,
  fileName: string,
  legacyEncoding: TextEncoding,
): Promise<DecodedTable> {
  const entry = entries.get(fileName);
  if (!entry) {
    throw new ImportRefusalError('tableUnreadable', `No entry is "${fileName}"`, { fileName });
  }
  assertEntrySize(fileName, entry.byteSize, MAX_CSV_MEBIBYTES);
  try {
    return decodeTable(await readEntryBytes(handle, entry), legacyEncoding);
  } catch (cause) {
    const message = `Cannot decode "${fileName}"`;
    throw new ImportRefusalError('tableUnreadable', message, { fileName, cause });
  }
}

function listMissingColumns(format: TableFormat<string>, cells: string[]): string[] {
  const keys = cells.map(normalizeHeader);
  return format.requiredColumns.filter((column) => !keys.includes(normalizeHeader(column)));
}

/**
 * Returns the delimiter of the first line when that is the header. Detection from the rows is
 * statistical, and notes full of semicolons and line breaks can mislead it.
 */
function findHeaderDelimiter(format: TableFormat<string>, text: string): string | undefined {
  const [firstLine = ''] = FIRST_LINE_PATTERN.exec(text) ?? [];
  return DELIMITERS.find(
    (candidate) => listMissingColumns(format, firstLine.split(candidate)).length === 0,
  );
}

function createHeaderError(format: TableFormat<string>, rows: string[][]): ImportRefusalError {
  const { fileName, requiredColumns } = format;
  const [columnName = requiredColumns[0]] = listMissingColumns(format, rows.flat());
  const message = `"${fileName}" has no header with column "${columnName}"`;
  return new ImportRefusalError('columnMissing', message, { fileName, columnName });
}

export function createEmptyTable<Column extends string>(
  format: TableFormat<Column>,
): ArchiveTable<Column> {
  return { format, headerKeys: [], rows: [], encodingAmbiguity: null };
}

/** The header is the first row that has every required column. Logs and photos may be blank. */
export async function readTable<Column extends string>(
  handle: ReadHandle,
  entries: ArchiveEntries,
  format: TableFormat<Column>,
  legacyEncoding: TextEncoding,
): Promise<ArchiveTable<Column>> {
  const { text, encodingAmbiguity } = await readTableText(
    handle,
    entries,
    format.fileName,
    legacyEncoding,
  );
  const table = { ...createEmptyTable(format), encodingAmbiguity };
  const titleRows: string[][] = [];
  for (const row of parseRows(text, { delimiter: findHeaderDelimiter(format, text) })) {
    const { cells } = row;
    if (table.headerKeys.length > 0) {
      assertRowCount(format, table.rows.length + 1);
      table.rows.push(row);
    } else if (listMissingColumns(format, cells).length === 0) {
      table.headerKeys = cells.map(normalizeHeader);
    } else if (titleRows.length < MAX_TITLE_ROW_COUNT) {
      titleRows.push(cells);
    } else {
      throw createHeaderError(format, titleRows);
    }
  }
  const isClearedTable = titleRows.length === 0 && format.fileName !== PLANTS_TABLE.fileName;
  if (table.headerKeys.length === 0 && !isClearedTable) throw createHeaderError(format, titleRows);
  return table;
}

/** Returns -1 when the table lacks `column`. */
export function getColumnIndex(table: ArchiveTable<string>, column: string): number {
  return table.headerKeys.indexOf(normalizeHeader(column));
}
