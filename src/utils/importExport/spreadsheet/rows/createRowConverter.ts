import { DATE_FIELDS } from '../../../../constants/spreadsheet/columnFields';
import type { CalendarDate } from '../../../domain/calendar/calendarDate';
import type { SkipReason } from '../../importPlan';
import { type DateOrderInference, inferDateOrder } from '../../tables/dateOrder';
import type { DateOrder } from '../../tables/parseDateCell';
import type { CompletedRow } from './completeRows';
import { isNameTooLong, readName, truncateName } from './readName';
import { createPlantReader, type SheetPlant } from './readPlant';
import { inferPriceFormat } from './readPrice';
import { isRepeatedHeader, isTotalsLabel } from './rowKinds';
import { getHeader, RowReader } from './RowReader';
import {
  type ColumnField,
  type ColumnMapping,
  getDataRows,
  getHeaders,
  hasLetter,
  type Sheet,
} from '../spreadsheet';

/** A sheet, and every choice about how to read it. */
export interface SheetImport {
  fileName: string;
  sheet: Sheet;
  mapping: ColumnMapping;
  dateOrder: DateOrder;
  /** The currency of prices when the sheet names none. */
  defaultCurrency: string;
}

/** A `heading` is not reported, because its genus becomes part of the names below it. */
type RowExclusion = SkipReason | 'heading';

const FAMILY_PATTERN = /^[a-z]+aceae$/i;

function listCells(sheet: Sheet, mapping: ColumnMapping, field: ColumnField): string[] {
  const columnIndex = mapping.fields.indexOf(field);
  if (columnIndex === -1) return [];
  return getDataRows(sheet, mapping.headerIndex)
    .map(({ cells }) => cells[columnIndex] ?? '')
    .filter(Boolean);
}

export function inferSheetDateOrder(
  sheet: Sheet,
  mapping: ColumnMapping,
  localeDateOrder: DateOrder,
): DateOrderInference {
  return inferDateOrder(
    DATE_FIELDS.flatMap((field) => listCells(sheet, mapping, field)),
    localeDateOrder,
  );
}

function findExclusion(row: CompletedRow, name: string, headers: string[]): RowExclusion | null {
  const { cells } = row;
  if (isTotalsLabel(name || (cells.find(hasLetter) ?? ''))) return 'totalsRow';
  const hasOneCell = cells.filter(Boolean).length === 1;
  if (row.isGenusHeading) return 'heading';
  const isFamilyHeading = hasOneCell && FAMILY_PATTERN.test(name);
  if (name === '' || isFamilyHeading || isRepeatedHeader(cells, headers)) return 'plantNameMissing';
  // Long text alone in a row of a wider table is a footnote.
  const isFootnote = isNameTooLong(name) && headers.length > 1 && hasOneCell;
  return isFootnote ? 'plantNameTooLong' : null;
}

export function createRowConverter(
  { sheet, mapping, dateOrder, defaultCurrency }: SheetImport,
  today: CalendarDate,
): (row: CompletedRow) => SheetPlant | RowExclusion {
  const layout = { headers: getHeaders(sheet, mapping.headerIndex), fields: mapping.fields };
  const priceFormat = inferPriceFormat(
    getHeader(layout, 'priceAmount'),
    listCells(sheet, mapping, 'priceAmount'),
    defaultCurrency,
  );
  const readPlant = createPlantReader(layout, { dateOrder, priceFormat, today });

  return (row) => {
    const reader = new RowReader(layout, row);
    const name = readName(reader);
    return findExclusion(row, name, layout.headers) ?? readPlant(reader, truncateName(name));
  };
}
