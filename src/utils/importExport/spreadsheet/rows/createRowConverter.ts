import { DATE_FIELDS, NAME_FIELDS } from '../../../../constants/spreadsheet/columnFields';
import { hasLetter } from '../../../common/text';
import type { CalendarDate } from '../../../domain/calendar/calendarDate';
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
import { inferPriceFormat } from './readPrice';
import { isTotalsLabel, isWishlistStatus } from './rowKinds';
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
  { sheet, mapping, dateOrder, defaultCurrency }: SheetImport,
  today: CalendarDate,
): (row: CompletedRow) => SheetPlant | ImportSkipReason {
  const layout = createLayout(sheet, mapping);
  const priceFormat = inferPriceFormat(
    getHeaderWithUnit(layout, 'priceAmount'),
    listCells(sheet, mapping, 'priceAmount'),
    defaultCurrency,
  );
  const readPlant = createPlantReader(layout, { dateOrder, priceFormat, today });

  return (row) => {
    if (row.skipReason) return row.skipReason;
    const reader = new RowReader(layout, row);
    if (isWishlistStatus(reader.peekText('status'))) return 'wishlistRow';
    const name = readName(reader);
    return findSkipReason(row.cells, name, layout.headers) ?? readPlant(reader, truncateName(name));
  };
}
