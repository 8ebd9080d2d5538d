import { type TaskControl, yieldToEventLoop } from '../../common/taskControl';
import type { CalendarDate, Timestamp } from '../../domain/calendar/calendarDate';
import type { PlannedRecord, SkippedRecord, SkipReason } from '../importPlan';
import { hasText, type TableRow } from '../tables/delimitedRows';
import { unescapeFormula } from './formulaEscape';
import { type ArchiveTable, getColumnIndex } from './readTable';

/** What the three tables share while their rows become records. */
export interface PlanningContext {
  generateId: () => string;
  now: Timestamp;
  timeZone: string;
  defaultCurrency: string;
  maxLogDate: CalendarDate;
  parseDate: (text: string) => CalendarDate | null;
  parseTimestamp: (text: string) => Timestamp | null;
  control: TaskControl;
  /** Receives each rejected row. */
  skippedRecords: SkippedRecord[];
}

/** Returns the trimmed, unescaped cell; empty when the table lacks `column`. */
export type CellReader<Column extends string> = (column: Column) => string;

export type RowRejection = Pick<SkippedRecord, 'reason' | 'value'>;

const ROWS_PER_YIELD = 5000;
const MAX_REPORTED_VALUE_LENGTH = 120;

export function rejectRow(reason: SkipReason, value = ''): RowRejection {
  return { reason, value: value.slice(0, MAX_REPORTED_VALUE_LENGTH) || null };
}

/** In either case the cells have shifted, so none of them can be trusted. */
function findStructureError(row: TableRow, columnCount: number): RowRejection | null {
  if (row.hasQuoteError) return rejectRow('rowQuoteInvalid');
  if (row.cells.length <= columnCount) return null;
  const extraCell = row.cells.slice(columnCount).find(hasText);
  return extraCell === undefined ? null : rejectRow('rowTooLong', extraCell);
}

/** Converts each row with `parseRow`, and appends rejected rows to `context.skippedRecords`. */
export async function planRows<Column extends string, Value extends { id: string }>(
  table: ArchiveTable<Column>,
  context: PlanningContext,
  parseRow: (readCell: CellReader<Column>) => Value | RowRejection,
): Promise<PlannedRecord<Value>[]> {
  const { fileName, columns } = table.format;
  const columnIndexes = new Map(columns.map((column) => [column, getColumnIndex(table, column)]));
  const plannedRecords: PlannedRecord<Value>[] = [];

  function planRow(row: TableRow): void {
    const { cells, rowNumber } = row;
    const outcome =
      findStructureError(row, table.headerKeys.length) ??
      parseRow((column) => unescapeFormula(cells[columnIndexes.get(column) ?? -1]?.trim() ?? ''));
    if ('id' in outcome) {
      plannedRecords.push({ fileName, rowNumber, record: outcome });
    } else {
      context.skippedRecords.push({ fileName, rowNumber, ...outcome });
    }
  }

  for (let startIndex = 0; startIndex < table.rows.length; startIndex += ROWS_PER_YIELD) {
    if (startIndex > 0) await yieldToEventLoop(context.control);
    table.rows.slice(startIndex, startIndex + ROWS_PER_YIELD).forEach(planRow);
  }
  return plannedRecords;
}
