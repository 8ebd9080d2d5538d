import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { z } from 'zod';

import type { CalendarDate, Timestamp } from '../../../domain/calendar/calendarDate';
import { serializePriceAmount } from '../../../domain/plants/price';
import { createEnumParser, memoizeCellParser } from '../../cells/cellParsers';
import { parseBooleanCell } from '../../cells/parseBooleanCell';
import { parseDateCell } from '../../cells/parseDateCell';
import { parseIntervalCell } from '../../cells/parseIntervalCell';
import { parseCurrencyColumnCell, parsePriceCell } from '../../cells/parsePriceCell';
import { parseTimestampCell } from '../../cells/parseTimestampCell';
import type { ArchiveColumn, CellReader, ParsingContext } from './archiveTable';
import { escapeFormula } from './formulaEscape';

/** `1.234` has either a third decimal or a grouping separator. */
const AMBIGUOUS_PRICE_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const INTEGER_PATTERN = /^\d{1,15}$/;
const DECIMAL_PATTERN = /^\d+([.,]\d+)?(e[+-]?\d+)?$/i;
const EMPTY_TEXT_MARKER = '(none)';

function hasOnlyMarkers(text: string): boolean {
  return text.replaceAll(EMPTY_TEXT_MARKER, '') === '';
}

function parsePrice(text: string): number | null {
  return AMBIGUOUS_PRICE_PATTERN.test(text) ? null : (parsePriceCell(text)?.priceAmount ?? null);
}

/** Also reads `1,200`, `1.200` and `40.0`, as a spreadsheet app can write a whole number. */
function parseCount(text: string): number | null {
  const amount = parsePriceCell(text);
  return amount?.currency === null && amount.priceAmount % 100 === 0
    ? amount.priceAmount / 100
    : null;
}

export const TEXT: ArchiveColumn<string> = { createParser: () => (text) => text };

/**
 * An empty cell means `null`, so empty text is written as a marker. Text that consists of markers
 * gets one more, which keeps every value distinct.
 */
export const POSSIBLY_EMPTY_TEXT: ArchiveColumn<string> = {
  createParser: () => (text) =>
    hasOnlyMarkers(text) ? text.slice(EMPTY_TEXT_MARKER.length) : text,
  serializeValue: (text) => (hasOnlyMarkers(text) ? EMPTY_TEXT_MARKER + text : escapeFormula(text)),
};

export const INTEGER: ArchiveColumn<number> = {
  createParser: () => (text) => (INTEGER_PATTERN.test(text) ? Number(text) : null),
};

export const COUNT: ArchiveColumn<number> = { createParser: () => memoizeCellParser(parseCount) };

export const DECIMAL: ArchiveColumn<number> = {
  createParser: () => (text) =>
    DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : null,
};

export const BOOLEAN: ArchiveColumn<boolean> = { createParser: () => parseBooleanCell };

export const DAY_COUNT: ArchiveColumn<number> = {
  createParser: () => memoizeCellParser(parseIntervalCell),
};

export const PRICE: ArchiveColumn<number> = {
  createParser: () => memoizeCellParser(parsePrice),
  serializeValue: serializePriceAmount,
};

export const CURRENCY: ArchiveColumn<string> = {
  createParser: ({ defaultCurrency }) =>
    memoizeCellParser((text) => parseCurrencyColumnCell(text, defaultCurrency)),
};

export const DATE: ArchiveColumn<CalendarDate> = {
  createParser: ({ dateOrder }) => memoizeCellParser((text) => parseDateCell(text, dateOrder)),
  hasDates: true,
};

export const TIMESTAMP: ArchiveColumn<Timestamp> = {
  createParser: ({ dateOrder }) => memoizeCellParser((text) => parseTimestampCell(text, dateOrder)),
  getDefault: ({ now }) => now,
  ignoresInvalidCell: true,
  hasDates: true,
};

/** Returns the value that a `TIMESTAMP` column gives `text`, for a default that depends on it. */
export function readTimestamp(text: string, { dateOrder, now }: ParsingContext): Timestamp {
  return (text && parseTimestampCell(text, dateOrder)) || now;
}

export function createEnumColumn<Value extends string>(
  values: readonly Value[],
): ArchiveColumn<Value> {
  const parseCell = createEnumParser(values);
  return { createParser: () => parseCell };
}

export function createReferenceColumn(referencedTable: SQLiteTable): ArchiveColumn<string> {
  return { ...TEXT, referencedTable };
}

/** Treats a cell whose value `schema` rejects as invalid. */
export function withSchema<Value>(
  column: ArchiveColumn<Value>,
  schema: z.ZodType,
): ArchiveColumn<Value> {
  return {
    ...column,
    createParser(context) {
      const parseCell = column.createParser(context);
      return (text) => {
        const value = parseCell(text);
        return schema.safeParse(value).success ? value : null;
      };
    },
  };
}

export function withDefault<Value>(
  column: ArchiveColumn<Value>,
  getDefault: (context: ParsingContext, readCell: CellReader) => NoInfer<Value>,
): ArchiveColumn<Value> {
  return { ...column, getDefault };
}

export function allowNull<Value>(column: ArchiveColumn<Value>): ArchiveColumn<Value | null> {
  return { ...column, getDefault: () => null };
}
