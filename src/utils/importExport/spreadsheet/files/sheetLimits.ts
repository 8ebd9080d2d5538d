import {
  HEADER_SEARCH_ROW_COUNT,
  MAX_SPREADSHEET_CELL_COUNT,
  MAX_SPREADSHEET_ROW_COUNT,
} from '../../../../constants/spreadsheet/spreadsheetLimits';
import { ImportRefusalError } from '../../ImportRefusalError';

export function assertDataRowCount(dataRowCount: number): void {
  const limit = MAX_SPREADSHEET_ROW_COUNT;
  if (dataRowCount > limit) {
    const message = `dataRowCount ${dataRowCount} exceeds ${limit}`;
    throw new ImportRefusalError('tooManyRows', message, { limit });
  }
}

/** Throws when `rowCount` non-empty rows exceed the limit wherever the header is. */
export function assertSheetRowCount(rowCount: number): void {
  assertDataRowCount(rowCount - HEADER_SEARCH_ROW_COUNT);
}

export function assertCellCount(cellCount: number): void {
  const limit = MAX_SPREADSHEET_CELL_COUNT;
  if (cellCount > limit) {
    const message = `cellCount ${cellCount} exceeds ${limit}`;
    throw new ImportRefusalError('tooManyCells', message, { limit });
  }
}
