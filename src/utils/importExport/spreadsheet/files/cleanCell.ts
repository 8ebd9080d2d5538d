// SQLite can truncate text at NUL. The others come with text copied from a web page.
const INVISIBLE_PATTERN = /[\0\u200b\ufeff]/g;
// Exporters write ="007" so that Excel keeps the leading zeros.
const TEXT_FORMULA_PATTERN = /^="(.*)"$/;

/** Returns the text that a spreadsheet app shows for `cell`. */
export function cleanCell(cell: string): string {
  const text = cell.replace(INVISIBLE_PATTERN, '').trim();
  return text.startsWith('=') ? text.replace(TEXT_FORMULA_PATTERN, '$1').trim() : text;
}
