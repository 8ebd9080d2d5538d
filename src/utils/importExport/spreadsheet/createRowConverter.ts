import { DATE_FIELDS } from '../../../constants/spreadsheet/columnFields';
import { TOTALS_WORDS } from '../../../constants/spreadsheet/valueWords';
import type { CalendarDate } from '../../domain/calendarDate';
import { foldText } from '../../domain/text';
import type { SkipReason } from '../importPlan';
import { type DateOrderInference, inferDateOrder } from '../tables/dateOrder';
import type { DateOrder } from '../tables/parseDateCell';
import { isNameTooLong, readName, resolveGenus, truncateName } from './readName';
import { readPlant, type SheetPlant } from './readPlant';
import { inferPriceFormat } from './readPrice';
import { RowReader } from './RowReader';
import {
  collapseWhitespace,
  type ColumnField,
  type ColumnMapping,
  getDataRows,
  getHeaders,
  hasLetter,
  type Sheet,
  type SheetRow,
} from './spreadsheet';

/** A sheet, and every choice about how to read it. */
export interface SheetImport {
  fileName: string;
  sheet: Sheet;
  mapping: ColumnMapping;
  dateOrder: DateOrder;
  /** The currency of prices when the sheet names none. */
  defaultCurrency: string;
}

const TOTALS_PATTERN = new RegExp(`^(?:${foldText(TOTALS_WORDS)})(?: ?:.*|\\P{L}*)$`, 'u');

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

function findSkipReason({ cells }: SheetRow, name: string, headers: string[]): SkipReason | null {
  if (TOTALS_PATTERN.test(foldText(name || (cells.find(hasLetter) ?? '')))) return 'totalsRow';
  const repeatsHeader = cells.every(
    (cell, index) => collapseWhitespace(cell) === (headers[index] ?? ''),
  );
  if (name === '' || repeatsHeader) return 'plantNameMissing';
  // Long text alone in a row of a wider table is a footnote.
  const isFootnote =
    isNameTooLong(name) && headers.length > 1 && cells.filter(Boolean).length === 1;
  return isFootnote ? 'plantNameTooLong' : null;
}

/** Returns a function to call with each data row in order, since a row can continue a genus. */
export function createRowConverter(
  { sheet, mapping, dateOrder, defaultCurrency }: SheetImport,
  today: CalendarDate,
): (row: SheetRow) => SheetPlant | SkipReason {
  const { fields } = mapping;
  const headers = getHeaders(sheet, mapping.headerIndex);
  const priceHeader = headers[fields.indexOf('priceAmount')] ?? '';
  const priceFormat = inferPriceFormat(
    priceHeader,
    listCells(sheet, mapping, 'priceAmount'),
    defaultCurrency,
  );
  let previousGenus = '';

  return (row) => {
    const reader = new RowReader({ headers, fields }, row);
    const genus = resolveGenus(reader, previousGenus);
    const name = readName(reader, genus);
    const skipReason = findSkipReason(row, name, headers);
    if (skipReason) return skipReason;
    previousGenus = genus || previousGenus;
    return readPlant(reader, truncateName(name), { dateOrder, priceFormat, today });
  };
}
