import type { TextEncoding } from '../../../constants/tables/textEncodings';
import { createIdSequence } from '../../common/createIdSequence';
import type { TaskControl } from '../../common/taskControl';
import { selectPlants } from '../../database/queries/plantQueries';
import { selectSettings } from '../../database/queries/settingsQueries';
import { selectWishes } from '../../database/queries/wishlistQueries';
import { excludePlants, excludePresentWishes } from '../../importExport/excludeRecords';
import type { ImportMode, ImportPlan, ImportResult } from '../../importExport/importPlan';
import { readSpreadsheet } from '../../importExport/spreadsheet/files/readSpreadsheet';
import { listOwnedRows, type OwnedRow } from '../../importExport/spreadsheet/listOwnedRows';
import { planSheetImport } from '../../importExport/spreadsheet/planSheetImport';
import type { SheetImport } from '../../importExport/spreadsheet/rows/createRowConverter';
import type { Spreadsheet } from '../../importExport/spreadsheet/spreadsheet';
import { readClock } from '../../services/Clock';
import type { PickedDocument } from '../../services/DocumentPicker';
import { withReadHandle } from '../../services/fileHandles';
import type { CommandContext } from '../CommandContext';
import { commitImportPlan } from './commitImportPlan';

export interface SheetPreview {
  /** Before the plant limit is applied. */
  plan: ImportPlan;
  /** Those of `plan.plants` that match a plant in the collection. */
  ownedRows: OwnedRow[];
}

export interface ImportSheetInput extends SheetPreview {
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

/** Converts the sheet's rows into records, and changes nothing. */
export async function previewSheet(
  { database, clock, generateId }: CommandContext,
  sheetImport: SheetImport,
  control: TaskControl = {},
): Promise<SheetPreview> {
  const seasonConfig = await database.runRead(selectSettings);
  const existingPlants = await database.runRead(selectPlants);
  const tagsInUse = existingPlants.flatMap(({ tags }) => tags);
  const planningContext = {
    ...readClock(clock),
    seasonConfig,
    tagsInUse,
    generateId: createIdSequence(generateId()),
  };
  const plan = excludePresentWishes(
    await planSheetImport(planningContext, sheetImport, control),
    await database.runRead(selectWishes),
  );
  const ownedRows = await listOwnedRows(plan.plants, existingPlants, { signal: control.signal });
  return { plan, ownedRows };
}

/** Commits the records of `previewSheet`. */
export function importSheet(
  context: CommandContext,
  { plan, ownedRows, mode }: ImportSheetInput,
  control: TaskControl = {},
): Promise<ImportResult> {
  const excludedRows = mode === 'onlyNew' ? ownedRows : [];
  const selectedPlan = excludePlants(plan, excludedRows, 'plantAlreadyPresent');
  return commitImportPlan(context, selectedPlan, control);
}
