import type { TextEncoding } from '../../../constants/tables/textEncodings';
import type { TaskControl } from '../../common/taskControl';
import { selectPlants } from '../../database/plantQueries';
import { selectSettings } from '../../database/settingsQueries';
import { excludePlants } from '../../importExport/excludePlants';
import type { ImportMode, ImportPlan, ImportResult } from '../../importExport/importPlan';
import { type SheetImport } from '../../importExport/spreadsheet/createRowConverter';
import { listOwnedPlants } from '../../importExport/spreadsheet/listOwnedPlants';
import { planSheetImport, type SheetPreview } from '../../importExport/spreadsheet/planSheetImport';
import { readSpreadsheet } from '../../importExport/spreadsheet/readSpreadsheet';
import type { Spreadsheet } from '../../importExport/spreadsheet/spreadsheet';
import { readClock } from '../../services/Clock';
import type { PickedDocument } from '../../services/DocumentPicker';
import { withReadHandle } from '../../services/fileHandles';
import type { CommandContext } from '../CommandContext';
import { commitImportPlan } from './commitImportPlan';

export interface ImportSheetInput extends SheetImport {
  mode: ImportMode;
}

/** Reads the file into memory and changes nothing. */
export function openSpreadsheet(
  { fileStore }: CommandContext,
  document: PickedDocument,
  legacyEncoding: TextEncoding,
): Promise<Spreadsheet> {
  return withReadHandle(fileStore, document.uri, (handle) =>
    readSpreadsheet(handle, document.fileName, legacyEncoding),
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
