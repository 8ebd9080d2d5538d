import type { TaskControl } from '../../common/taskControl';
import { selectPlants } from '../../database/plantQueries';
import { selectSettings } from '../../database/settingsQueries';
import type { ImportMode } from '../../importExport/archive/narrowPlan';
import { excludePlants } from '../../importExport/excludePlants';
import type { ImportPlan, ImportResult } from '../../importExport/importPlan';
import {
  inferSheetDateOrder,
  type SheetImport,
} from '../../importExport/spreadsheet/createRowConverter';
import { listOwnedPlants } from '../../importExport/spreadsheet/listOwnedPlants';
import { planSheetImport, type SheetPreview } from '../../importExport/spreadsheet/planSheetImport';
import { proposeMapping, proposeSheet } from '../../importExport/spreadsheet/proposeMapping';
import { readSpreadsheet } from '../../importExport/spreadsheet/readSpreadsheet';
import type { Spreadsheet } from '../../importExport/spreadsheet/spreadsheet';
import { getLocaleDateOrder } from '../../importExport/tables/dateOrder';
import type { TextEncoding } from '../../importExport/tables/encodingAmbiguity';
import { readClock } from '../../services/Clock';
import type { PickedDocument } from '../../services/DocumentPicker';
import { withReadHandle } from '../../services/fileHandles';
import type { CommandContext } from '../CommandContext';
import { commitImportPlan } from './commitImportPlan';

export interface ImportSheetInput extends SheetImport {
  mode: ImportMode;
}

export interface ImportLocaleOptions {
  /** A BCP 47 tag, which decides the order of ambiguous dates. */
  locale: string;
  /** ISO 4217 code. */
  currency: string;
}

/** Reads the file into memory and changes nothing. `encoding` replaces the detected one. */
export function openSpreadsheet(
  { fileStore }: CommandContext,
  document: PickedDocument,
  encoding?: TextEncoding,
): Promise<Spreadsheet> {
  return withReadHandle(fileStore, document.uri, (handle) =>
    readSpreadsheet(handle, document.fileName, encoding),
  );
}

async function createPlan(
  { database, clock, generateId }: CommandContext,
  sheetImport: SheetImport,
  control: TaskControl,
): Promise<ImportPlan> {
  const seasonConfig = await database.runRead(selectSettings);
  return planSheetImport({ ...readClock(clock), seasonConfig, generateId }, sheetImport, control);
}

/** Returns what `importSheet` would add, and changes nothing. */
export async function previewSheet(
  context: CommandContext,
  sheetImport: SheetImport,
  control: TaskControl = {},
): Promise<SheetPreview> {
  const plan = await createPlan(context, sheetImport, control);
  const existingPlants = await context.database.runRead(selectPlants);
  const ownedPlants = await listOwnedPlants(plan, existingPlants, { signal: control.signal });
  return { plan, ownedPlants };
}

export async function importSheet(
  context: CommandContext,
  { mode, ...sheetImport }: ImportSheetInput,
  control: TaskControl = {},
): Promise<ImportResult> {
  if (mode === 'all') {
    return commitImportPlan(context, await createPlan(context, sheetImport, control));
  }
  const { plan, ownedPlants } = await previewSheet(context, sheetImport, control);
  return commitImportPlan(context, excludePlants(plan, ownedPlants, 'plantAlreadyPresent'));
}

/** Imports a file as a user does who accepts every proposal. */
export async function importSpreadsheet(
  context: CommandContext,
  document: PickedDocument,
  { locale, currency }: ImportLocaleOptions,
): Promise<ImportResult> {
  const sheet = proposeSheet(await openSpreadsheet(context, document));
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
