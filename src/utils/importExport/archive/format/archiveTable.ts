import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { CalendarDate, Timestamp } from '../../../domain/calendar/calendarDate';
import type { CellParser } from '../../cells/cellParsers';
import type { DateOrder } from '../../cells/parseDateCell';
import type { SkippedRecord, ImportSkipReason } from '../../importPlan';
import type { RefusalCode } from '../../ImportRefusalError';

/** Fixed by the preview, so that the commit reads each row as the preview did. */
export interface ParsingContext {
  now: Timestamp;
  timeZone: string;
  dateOrder: DateOrder;
  defaultCurrency: string;
  maxLogDate: CalendarDate;
}

/** Returns the trimmed, unescaped cell; empty when the file lacks the column. */
export type CellReader = (columnName: string) => string;

export type RowRejection = Pick<SkippedRecord, 'reason' | 'value'>;

export interface ArchiveRecord {
  id: string;
  plantId?: string;
}

export interface ArchiveColumn<Value> {
  /** The parser receives only cells that are not empty, and returns `null` for an invalid one. */
  createParser(context: ParsingContext): CellParser<NonNullable<Value>>;
  /** Gives the value of an empty or absent cell. A column without it is required. */
  getDefault?(context: ParsingContext, readCell: CellReader): Value;
  /** An invalid cell gets the default instead of rejecting its row. */
  ignoresInvalidCell?: boolean;
  /** Defaults to `String`. */
  serializeValue?(value: NonNullable<Value>): string;
  /** The cells take part in inferring the order of day and month. */
  hasDates?: boolean;
  /** The cells are ids in this table, and are remapped on import. */
  referencedTable?: SQLiteTable;
}

/** Describes one CSV file and the database table that it holds. */
export interface ArchiveTable<Row extends ArchiveRecord = ArchiveRecord> {
  fileName: string;
  databaseTable: SQLiteTable & { $inferSelect: Row };
  /** An archive without the file is refused. */
  isRequired: boolean;
  /** In export order. A `null` column is written empty and ignored on import. */
  columns: { [Key in keyof Row]: ArchiveColumn<Row[Key]> } & Record<
    string,
    ArchiveColumn<unknown> | null
  >;
  /** For records that belong to the plant in `plantId`, and are skipped without it. */
  ownerSkipReasons?: { unknown: ImportSkipReason; skipped: ImportSkipReason };
  /** Explains an invalid cell, an empty required cell or a repeated id. */
  rejectCell(columnName: string, readCell: CellReader): RowRejection;
  /** Applies the rules that concern the whole record. */
  validateRecord?(record: Row, readCell: CellReader, context: ParsingContext): Row | RowRejection;
  /** For the size estimate, with any ZIP headers that a row causes. */
  typicalRowByteSize: number;
  maxRowCount: number;
  rowLimitCode: RefusalCode;
  maxMebibytes: number;
}

const MAX_REPORTED_VALUE_LENGTH = 120;

/** A cell is a substring, which keeps its whole chunk of the file in memory. The copy does not. */
export function copyCell(text: string): string {
  return text.split('').join('');
}

export function rejectRow(reason: ImportSkipReason, value = ''): RowRejection {
  return { reason, value: copyCell(value.slice(0, MAX_REPORTED_VALUE_LENGTH)) || null };
}

/** Returns a `rejectCell` that reports the column's name and its cell under `reason`. */
export function createCellRejecter(reason: ImportSkipReason): ArchiveTable['rejectCell'] {
  return (columnName, readCell) => rejectRow(reason, `${columnName}: ${readCell(columnName)}`);
}

export function isRowRejection(outcome: ArchiveRecord | RowRejection): outcome is RowRejection {
  return !('id' in outcome);
}

/** Returns the columns that import reads, in export order. */
export function listColumns(table: ArchiveTable): (ArchiveColumn<unknown> & { name: string })[] {
  return Object.entries(table.columns).flatMap(([name, column]) =>
    column ? [{ ...column, name }] : [],
  );
}
