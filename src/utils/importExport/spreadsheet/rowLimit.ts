import {
  HEADER_SEARCH_ROW_COUNT,
  MAX_SPREADSHEET_ROW_COUNT,
} from '../../../constants/spreadsheet/spreadsheetLimits';
import { ImportRefusalError } from '../importPlan';
import { forEachDelimitedRow } from '../tables/delimitedRows';

export function assertDataRowCount(dataRowCount: number): void {
  const limit = MAX_SPREADSHEET_ROW_COUNT;
  if (dataRowCount > limit) {
    throw new ImportRefusalError('tooManyRows', `dataRowCount ${dataRowCount} exceeds ${limit}`, {
      limit,
    });
  }
}

/** Stops at the first row that exceeds the limit wherever the header is. */
export function assertTextRowCount(text: string): void {
  let rowCount = 0;
  forEachDelimitedRow(text, () => {
    rowCount += 1;
    assertDataRowCount(rowCount - HEADER_SEARCH_ROW_COUNT);
  });
}
