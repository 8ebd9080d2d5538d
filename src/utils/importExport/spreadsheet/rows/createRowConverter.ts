import { DATE_FIELDS, NAME_FIELDS } from '../../../../constants/spreadsheet/columnFields';
import { hasLetter } from '../../../common/text';
import type { CalendarDate } from '../../../domain/calendar/calendarDate';
import type { WishlistItemFields } from '../../../domain/wishlist/wishlistItem';
import { type DateOrderInference, inferDateOrder } from '../../cells/dateOrder';
import type { DateOrder } from '../../cells/parseDateCell';
import type { ImportSkipReason } from '../../importPlan';
import {
  type ColumnField,
  type ColumnMapping,
  countFilledCells,
  getDataRows,
  getHeaders,
  type Sheet,
} from '../spreadsheet';
import type { CompletedRow } from './createRowCompleter';
import { isNameTooLong, readName, truncateName } from './readName';
import { createPlantReader, type SheetPlant } from './readPlant';
import { inferPriceFormat, type PriceFormat } from './readPrice';
import { isWishlistSheet, readIsWish, readWish } from './readWish';
import { isTotalsLabel } from './rowKinds';
import { getHeaderWithUnit, RowReader, type SheetLayout } from './RowReader';

/** A sheet, and every choice about how to read it. */
export interface SheetImport {
  fileName: string;
  sheet: Sheet;
  mapping: ColumnMapping;
  dateOrder: DateOrder;
  /** The currency of prices when the sheet names none. */
  defaultCurrency: string;
}

type ConvertedRow =
  { plant: SheetPlant } | { wish: WishlistItemFields } | { skipReason: ImportSkipReason };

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

function createLayout(sheet: Sheet, { headerIndex, fields }: ColumnMapping): SheetLayout {
  const firstCells = getDataRows(sheet, headerIndex)[0]?.cells ?? [];
  const hasName = NAME_FIELDS.some((field) => firstCells[fields.indexOf(field)]);
  const isUnitRow = !hasName && !firstCells.some((cell) => /\d/.test(cell));
  return { headers: getHeaders(sheet, headerIndex), units: isUnitRow ? firstCells : [], fields };
}

function findSkipReason(cells: string[], name: string, headers: string[]): ImportSkipReason | null {
  if (name === '')
    return isTotalsLabel(cells.find(hasLetter) ?? '') ? 'totalsRow' : 'plantNameMissing';
  if (isTotalsLabel(name)) return 'totalsRow';
  const hasOneCell = countFilledCells(cells) === 1;
  if (hasOneCell && FAMILY_PATTERN.test(name)) return 'headingRow';
  // Long text alone in a row of a wider table is a footnote.
  const isFootnote = isNameTooLong(name) && headers.length > 1 && hasOneCell;
  return isFootnote ? 'plantNameTooLong' : null;
}

export function createRowConverter(
  { fileName, sheet, mapping, dateOrder, defaultCurrency }: SheetImport,
  today: CalendarDate,
): (row: CompletedRow) => ConvertedRow {
  const layout = createLayout(sheet, mapping);
  const inferFormat = (field: ColumnField, currency: string): PriceFormat =>
    inferPriceFormat(getHeaderWithUnit(layout, field), listCells(sheet, mapping, field), currency);
  const priceFormat = inferFormat('priceAmount', defaultCurrency);
  const salePriceFormat = inferFormat('salePriceAmount', priceFormat.currency);
  const readPlant = createPlantReader(layout, { dateOrder, priceFormat, salePriceFormat, today });
  const isWishByDefault = isWishlistSheet(fileName, sheet);

  return (row) => {
    const reader = new RowReader(layout, row);
    const name = readName(reader);
    const skipReason = row.skipReason ?? findSkipReason(row.cells, name, layout.headers);
    if (skipReason) return { skipReason };
    return readIsWish(reader, isWishByDefault)
      ? { wish: readWish(reader, truncateName(name)) }
      : { plant: readPlant(reader, truncateName(name)) };
  };
}
