export const MAX_SPREADSHEET_MEBIBYTES = 20;
export const MAX_EXPANDED_WORKBOOK_MEBIBYTES = 200;

/** Per sheet, without empty rows, title rows and the header. */
export const MAX_SPREADSHEET_ROW_COUNT = 100_000;

/** The header is among this many leading rows that are not empty. */
export const HEADER_SEARCH_ROW_COUNT = 30;
