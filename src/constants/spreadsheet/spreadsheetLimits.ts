export const MAX_SPREADSHEET_MEBIBYTES = 20;

/** Of the XML entries. Pictures are never inflated. */
export const MAX_EXPANDED_WORKBOOK_MEBIBYTES = 50;

/** Per sheet, without empty rows, title rows and the header. */
export const MAX_SPREADSHEET_ROW_COUNT = 100_000;

/** Per sheet: its non-empty rows times its non-empty columns. */
export const MAX_SPREADSHEET_CELL_COUNT = 3_000_000;

/** The header is among this many leading rows that are not empty. */
export const HEADER_SEARCH_ROW_COUNT = 30;
