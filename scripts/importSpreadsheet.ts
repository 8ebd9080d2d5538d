import type { CommandContext } from '../src/utils/commands/CommandContext';
import { importSheet, openSpreadsheet } from '../src/utils/commands/importExport/importSpreadsheet';
import type { ImportResult } from '../src/utils/importExport/importPlan';
import { inferSheetDateOrder } from '../src/utils/importExport/spreadsheet/rows/createRowConverter';
import { proposeMapping, proposeSheet } from '../src/utils/importExport/spreadsheet/mapping/proposeMapping';
import { getLocaleDateOrder } from '../src/utils/importExport/tables/dateOrder';
import { getLegacyEncoding } from '../src/utils/importExport/tables/decodeText';
import type { PickedDocument } from '../src/utils/services/DocumentPicker';

interface DeviceDefaults {
  /** A BCP 47 tag, which decides the legacy encoding and the order of ambiguous dates. */
  locale: string;
  /** ISO 4217 code. */
  currency: string;
}

/** Imports a file as a user does who accepts every proposal. */
export async function importSpreadsheet(
  context: CommandContext,
  document: PickedDocument,
  { locale, currency }: DeviceDefaults,
): Promise<ImportResult> {
  const sheet = proposeSheet(await openSpreadsheet(context, document, getLegacyEncoding(locale)));
  const mapping = proposeMapping(sheet);
  const { dateOrder } = inferSheetDateOrder(sheet, mapping, getLocaleDateOrder(locale));
  return importSheet(context, {
    fileName: document.fileName,
    sheet,
    mapping,
    dateOrder,
    defaultCurrency: currency,
    mode: 'all',
  });
}
