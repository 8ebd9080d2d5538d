import type { CommandContext } from '../src/utils/commands/CommandContext';
import {
  importSheet,
  openSpreadsheet,
  previewSheet,
} from '../src/utils/commands/importExport/importSpreadsheet';
import { getLocaleDateOrder } from '../src/utils/importExport/cells/dateOrder';
import type { ImportResult } from '../src/utils/importExport/importPlan';
import { startsWithGenus } from '../src/utils/importExport/spreadsheet/botanicalWords';
import { findHeaderIndex } from '../src/utils/importExport/spreadsheet/mapping/findHeaderIndex';
import { listColumns } from '../src/utils/importExport/spreadsheet/mapping/listColumns';
import { matchColumns } from '../src/utils/importExport/spreadsheet/mapping/matchColumns';
import { proposeMapping } from '../src/utils/importExport/spreadsheet/mapping/proposeMapping';
import {
  inferSheetDateOrder,
  type SheetImport,
} from '../src/utils/importExport/spreadsheet/rows/createRowConverter';
import type { Sheet, Spreadsheet } from '../src/utils/importExport/spreadsheet/spreadsheet';
import { getLegacyEncoding } from '../src/utils/importExport/tables/decodeText';
import type { PickedDocument } from '../src/utils/services/DocumentPicker';

interface DeviceDefaults {
  /** A BCP 47 tag, which decides the legacy encoding and the order of ambiguous dates. */
  locale: string;
  /** ISO 4217 code. */
  currency: string;
}

/** Counts the rows that name a genus, and the columns whose header names a field. */
function scoreSheet(sheet: Sheet): number {
  const plantRows = sheet.rows.filter(({ cells }) => cells.some(startsWithGenus));
  const headerFields = matchColumns(listColumns(sheet, findHeaderIndex(sheet)));
  return plantRows.length + headerFields.filter((field) => field !== 'unmapped').length;
}

/** Returns the sheet that most resembles a plant list, and on a tie the first. */
function proposeSheet({ sheets }: Spreadsheet): Sheet {
  if (sheets.length === 1) return sheets[0];
  const scores = sheets.map(scoreSheet);
  return sheets[scores.indexOf(Math.max(...scores))] ?? sheets[0];
}

/** Returns the choices of a user who accepts every proposal. */
export async function proposeSheetImport(
  context: CommandContext,
  document: PickedDocument,
  { locale, currency }: DeviceDefaults,
): Promise<SheetImport> {
  const sheet = proposeSheet(await openSpreadsheet(context, document, getLegacyEncoding(locale)));
  const mapping = proposeMapping(sheet);
  const { dateOrder } = inferSheetDateOrder(sheet, mapping, getLocaleDateOrder(locale));
  return { fileName: document.fileName, sheet, mapping, dateOrder, defaultCurrency: currency };
}

export async function importSpreadsheet(
  context: CommandContext,
  document: PickedDocument,
  defaults: DeviceDefaults,
): Promise<ImportResult> {
  const sheetImport = await proposeSheetImport(context, document, defaults);
  const preview = await previewSheet(context, sheetImport);
  return importSheet(context, { ...preview, mode: 'all' });
}
