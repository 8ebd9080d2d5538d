import { getTableColumns } from 'drizzle-orm';

import { forEachInBatches } from '../../../common/forEachInBatches';
import type { TaskControl } from '../../../common/taskControl';
import type { ReadHandle } from '../../../services/FileStore';
import {
  type ArchiveRecord,
  type ArchiveTable,
  type CellReader,
  isRowRejection,
  listColumns,
  type ParsingContext,
  rejectRow,
  type RowRejection,
} from '../format/archiveTable';
import { isReferencedTable } from '../format/archiveTables';
import type { ArchiveContents } from './readArchive';
import { readRowBatches } from './readRows';

/** Everything that decides how a row is read. */
export interface RecordSource extends ArchiveContents {
  parsingContext: ParsingContext;
  /** Keyed by the `id` cells of `plants.csv`. False for a row that was rejected. */
  plantValidityById: ReadonlyMap<string, boolean>;
}

export interface ParsedRow<Row> {
  rowNumber: number;
  readCell: CellReader;
  /** A record still has the archive's ids. */
  outcome: Row | RowRejection;
}

function findOwnerRejection(
  { ownerSkipReasons }: ArchiveTable,
  readCell: CellReader,
  { plantValidityById }: RecordSource,
): RowRejection | null {
  if (!ownerSkipReasons) return null;
  const plantId = readCell('plantId');
  const isPlantValid = plantValidityById.get(plantId);
  if (isPlantValid === undefined) return rejectRow(ownerSkipReasons.unknown, plantId);
  return isPlantValid ? null : rejectRow(ownerSkipReasons.skipped);
}

function createRecordParser<Row extends ArchiveRecord>(
  table: ArchiveTable<Row>,
  context: ParsingContext,
): (readCell: CellReader) => Row | RowRejection {
  const columns = listColumns(table).map((column) => ({
    ...column,
    parseCell: column.createParser(context),
  }));
  // Copying one template is faster than adding each property to an empty object.
  const emptyRecord = Object.fromEntries(
    Object.keys(getTableColumns(table.databaseTable)).map((key) => [key, null]),
  );

  return (readCell) => {
    const values: Record<string, unknown> = { ...emptyRecord };
    for (const { name, parseCell, getDefault, ignoresInvalidCell } of columns) {
      const text = readCell(name);
      const value = text === '' ? null : parseCell(text);
      if (value !== null) {
        values[name] = value;
      } else if (getDefault && (text === '' || ignoresInvalidCell)) {
        values[name] = getDefault(context, readCell);
      } else {
        return table.rejectCell(name, readCell);
      }
    }
    const record = values as Row;
    return table.validateRecord?.(record, readCell, context) ?? record;
  };
}

/** Yields the outcome of each row. Two passes over one `source` yield equal outcomes. */
export async function* readRecordBatches<Row extends ArchiveRecord>(
  handle: ReadHandle,
  source: RecordSource,
  table: ArchiveTable<Row>,
  { signal }: TaskControl,
): AsyncGenerator<ParsedRow<Row>[]> {
  const scannedTable = source.scannedTables.get(table);
  if (!scannedTable) return;
  // Where nothing refers to a record, a row that was copied in a spreadsheet app may repeat an id.
  const acceptedIds = isReferencedTable(table) ? new Set<string>() : null;

  for await (const rows of readRowBatches(handle, table, scannedTable, { signal })) {
    // A parser memoizes cells, so one parser for the whole file would keep the file in memory.
    const parseRecord = createRecordParser(table, source.parsingContext);
    const parsedRows: ParsedRow<Row>[] = [];
    await forEachInBatches(rows, { signal }, ({ rowNumber, readCell, structureRejection }) => {
      const outcome =
        structureRejection ??
        findOwnerRejection(table, readCell, source) ??
        (acceptedIds?.has(readCell('id'))
          ? table.rejectCell('id', readCell)
          : parseRecord(readCell));
      if (!isRowRejection(outcome)) acceptedIds?.add(outcome.id);
      parsedRows.push({ rowNumber, readCell, outcome });
    });
    yield parsedRows;
  }
}
