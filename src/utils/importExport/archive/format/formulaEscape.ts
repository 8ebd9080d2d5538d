const UNSAFE_START_PATTERN = /^[=+\-@\t\r']/;
const ESCAPED_START_PATTERN = /^'[=+\-@\t\r']/;

/** Prefixes an apostrophe to text that a spreadsheet app would evaluate, or that starts with one. */
export function escapeFormula(text: string): string {
  return UNSAFE_START_PATTERN.test(text) ? `'${text}` : text;
}

/** Removes only an apostrophe that `escapeFormula` can have added, so `'Lola'` is unchanged. */
export function unescapeFormula(cell: string): string {
  return cell[0] === "'" && ESCAPED_START_PATTERN.test(cell) ? cell.slice(1) : cell;
}
