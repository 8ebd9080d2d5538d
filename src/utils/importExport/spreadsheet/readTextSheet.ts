import { HEADER_SEARCH_ROW_COUNT } from '../../../constants/spreadsheet/spreadsheetLimits';
import { ImportRefusalError } from '../importPlan';
import { forEachDelimitedRow } from '../tables/delimitedRows';
import { assertDataRowCount } from './rowLimit';
import type { Sheet, SheetRow } from './spreadsheet';

// Control characters mark a binary file. PDF, RTF, HTML, XML and JSON have a recognizable start.
const OTHER_FORMAT_PATTERN = /[\0-\x08]|^\s*(?:%PDF|\{\\rtf|<[!?a-z]|(?:\[\s*)?\{\s*")/i;
const FORMAT_SAMPLE_LENGTH = 1024;
// Exporters write ="007" so that Excel keeps the leading zeros.
const TEXT_FORMULA_PATTERN = /^="(.*)"$/;

function cleanCell(cell: string): string {
  const text = cell.trim();
  return text.startsWith('=') ? text.replace(TEXT_FORMULA_PATTERN, '$1') : text;
}

/** Reads the decoded text of a CSV or TSV file. */
export function readTextSheet(text: string): Sheet {
  if (OTHER_FORMAT_PATTERN.test(text.slice(0, FORMAT_SAMPLE_LENGTH))) {
    throw new ImportRefusalError('spreadsheetUnreadable', 'The file is not delimited text');
  }
  const rows: SheetRow[] = [];
  forEachDelimitedRow(text, ({ rowNumber, cells }) => {
    rows.push({ rowNumber, cells: cells.map(cleanCell) });
    assertDataRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
  });
  return { name: null, rows };
}
