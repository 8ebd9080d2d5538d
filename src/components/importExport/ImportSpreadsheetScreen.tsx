export function ImportSpreadsheetScreen(): null {
  return null;
}
