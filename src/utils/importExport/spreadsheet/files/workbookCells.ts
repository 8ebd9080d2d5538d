import { type CellObject, SSF } from '@e965/xlsx';
import { replaceLoneSurrogates } from '../../../common/text';

import { cleanCell } from './cleanCell';

// Literal text and bracketed locales or colours in a number format.
const FORMAT_LITERAL_PATTERN = /"[^"]*"|\[[^\]]*\]|\\./g;

function getFormatTokens({ z: format = '' }: CellObject): string {
  return String(format).replace(FORMAT_LITERAL_PATTERN, '').toLowerCase();
}

/** False for a time of day or a duration. */
function hasDateFormat(cell: CellObject): boolean {
  return /[dy]/.test(getFormatTokens(cell));
}

/** Returns an ISO date with any time that the cell shows, or `null` when it holds only a month. */
function formatDateCell(cell: CellObject, date1904: boolean): string | null {
  const formatValue = (format: string): string => SSF.format(format, cell.v, { date1904 });
  const formatTokens = getFormatTokens(cell);
  if (Number(cell.v) < 1) return formatValue('hh:mm');
  // A spreadsheet app stores a typed "May 2024" as the first of that month.
  if (!formatTokens.includes('d') && formatValue('d') === '1') return null;
  return formatValue(formatTokens.includes('h') ? 'yyyy-mm-dd hh:mm' : 'yyyy-mm-dd');
}

export function getCellText(cell: CellObject, date1904: boolean): string {
  if (cell.t === 's') return cleanCell(replaceLoneSurrogates(String(cell.v ?? '')));
  const dateText = cell.t === 'n' && hasDateFormat(cell) && formatDateCell(cell, date1904);
  if (dateText) return dateText;
  // The General format shows a long label number in scientific notation.
  if (cell.t === 'n' && cell.z === 'General' && Number.isInteger(cell.v)) return String(cell.v);
  return (cell.w ?? String(cell.v ?? '')).trim();
}

/** Returns the exact value of a numeric cell that is not a date. */
export function getCellNumber(cell: CellObject): number | undefined {
  return cell.t === 'n' && !hasDateFormat(cell) ? Number(cell.v) : undefined;
}
