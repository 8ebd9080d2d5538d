import { collapseWhitespace } from '../../../common/text';
import type { CalendarDate } from '../../../domain/calendar/calendarDate';
import type { CellParser } from '../../cells/cellParsers';
import { hasTimeOfDay } from '../../cells/parseDateCell';
import type { ColumnField, SheetRow } from '../spreadsheet';

/** The columns of a sheet, by index. */
export interface SheetLayout {
  headers: string[];
  /** The cells of a row of units below the header, such as "€" or "weeks". Empty without one. */
  units: string[];
  fields: ColumnField[];
}

const TRAILING_COLON_PATTERN = /\s*[:：]$/;

export function getHeader({ headers, fields }: SheetLayout, field: ColumnField): string {
  return headers[fields.indexOf(field)] ?? '';
}

export function getHeaderWithUnit(layout: SheetLayout, field: ColumnField): string {
  return `${getHeader(layout, field)} ${layout.units[layout.fields.indexOf(field)] ?? ''}`;
}

/** Reads a row by field, and tracks which cells are consumed so that the rest go into the notes. */
export class RowReader {
  /** A consumed cell is empty. */
  private readonly cells: string[];

  constructor(
    private readonly layout: SheetLayout,
    private readonly row: SheetRow,
  ) {
    this.cells = row.cells.map((cell, index) => (layout.fields[index] === 'ignored' ? '' : cell));
  }

  /** Does not consume the cell. */
  peekText(field: ColumnField): string {
    const index = this.layout.fields.indexOf(field);
    return index === -1 ? '' : (this.cells[index] ?? '');
  }

  /** Consumes the cell unless `parseCell` returns `null`. `number` is a workbook's exact value. */
  consumeValue<Value>(
    field: ColumnField,
    parseCell: (text: string, number?: number) => Value | null,
  ): Value | null {
    const index = this.layout.fields.indexOf(field);
    const text = index === -1 ? '' : this.cells[index];
    if (!text) return null;
    const value = parseCell(text, this.row.numbers?.[index]);
    if (value !== null) this.cells[index] = '';
    return value;
  }

  /** A record holds no time of day, so a cell that has one is read but not consumed. */
  consumeDate(field: ColumnField, parseDate: CellParser<CalendarDate>): CalendarDate | null {
    const text = this.peekText(field);
    if (!text) return null;
    return hasTimeOfDay(text) ? parseDate(text) : this.consumeValue(field, parseDate);
  }

  /** Returns whether the cell was consumed. */
  consumeIf(field: ColumnField, predicate: (text: string) => boolean): boolean {
    const text = this.peekText(field);
    const isConsumed = text !== '' && predicate(text);
    if (isConsumed) this.consumeCell(field);
    return isConsumed;
  }

  /** `field` must have a column. */
  consumeCell(field: ColumnField): void {
    this.cells[this.layout.fields.indexOf(field)] = '';
  }

  /** Consumes the cell of every column that has `field`, and joins them. `null` if all are empty. */
  consumeText(field: ColumnField, separator = ' '): string | null {
    const { fields } = this.layout;
    let joinedText: string | null = null;
    for (
      let index = fields.indexOf(field);
      index !== -1;
      index = fields.indexOf(field, index + 1)
    ) {
      const text = this.cells[index];
      if (!text) continue;
      joinedText = joinedText === null ? text : joinedText + separator + text;
      this.cells[index] = '';
    }
    return joinedText;
  }

  /** Like `consumeText`, for a field without line breaks. */
  consumeLine(field: ColumnField, separator = ' '): string | null {
    const text = this.consumeText(field, separator);
    return text && collapseWhitespace(text);
  }

  /** Returns the notes cell, then a "Header: value" line for each cell that is not consumed. */
  consumeNotes(): string | null {
    const lines = [this.consumeText('notes')];
    this.cells.forEach((cell, index) => {
      if (!cell) return;
      const header = this.layout.headers[index]?.replace(TRAILING_COLON_PATTERN, '');
      lines.push(header ? `${header}: ${cell}` : cell);
    });
    return lines.filter(Boolean).join('\n') || null;
  }
}
