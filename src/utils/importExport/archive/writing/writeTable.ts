import { strToU8 } from 'fflate';
import Papa from 'papaparse';

import { TABLE_CHUNK_BYTE_SIZE } from '../../../../constants/archive';
import type { ZipWriter } from '../../zip/zipWriter';
import { assertEntrySize, assertRowLength } from '../format/archiveLimits';
import type { ArchiveColumn, ArchiveRecord, ArchiveTable } from '../format/archiveTable';
import { escapeFormula } from '../format/formulaEscape';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';

function serializeCell(column: ArchiveColumn<unknown> | null, value: unknown): string {
  if (value === null || value === undefined) return '';
  if (column?.serializeValue) return column.serializeValue(value);
  return typeof value === 'string' ? escapeFormula(value) : String(value);
}

function serializeRows(rows: string[][]): string {
  return Papa.unparse(rows, { quotes: true, newline: LINE_BREAK }) + LINE_BREAK;
}

/** Yields the records' cells in groups of bounded length. A longer row is a group of its own. */
function* groupRows(table: ArchiveTable, records: ArchiveRecord[]): Generator<string[][]> {
  const columns = Object.entries(table.columns).map(([name, column]) => ({
    name: name as keyof ArchiveRecord,
    column,
  }));
  let rows: string[][] = [];
  let groupLength = 0;
  for (const record of records) {
    const cells = columns.map(({ name, column }) => serializeCell(column, record[name]));
    const rowLength = cells.reduce((sum, cell) => sum + cell.length, 0);
    if (rows.length > 0 && groupLength + rowLength > TABLE_CHUNK_BYTE_SIZE) {
      yield rows;
      rows = [];
      groupLength = 0;
    }
    rows.push(cells);
    groupLength += rowLength;
  }
  if (rows.length > 0) yield rows;
}

/** Writes one CSV entry in chunks, and awaits `onRowsWritten` after each. */
export async function writeTable(
  zipWriter: ZipWriter,
  table: ArchiveTable,
  recordPages: AsyncIterable<ArchiveRecord[]> | Iterable<ArchiveRecord[]>,
  onRowsWritten: (rowCount: number) => Promise<void>,
): Promise<void> {
  const { fileName } = table;
  const entry = zipWriter.openEntry(fileName);
  let byteSize = 0;

  function writeText(text: string): Promise<void> {
    assertRowLength(fileName, text.length);
    const bytes = strToU8(text);
    byteSize += bytes.length;
    assertEntrySize(fileName, byteSize, table.maxMebibytes);
    return entry.writeBytes(bytes);
  }

  await writeText(BYTE_ORDER_MARK + serializeRows([Object.keys(table.columns)]));
  for await (const records of recordPages) {
    for (const rows of groupRows(table, records)) {
      await writeText(serializeRows(rows));
      await onRowsWritten(rows.length);
    }
  }
  await entry.close();
}
