import { type TaskControl, throwIfCancelled } from '../../common/taskControl';
import { selectSitterSheet, upsertSettings } from '../../database/queries/settingsQueries';
import {
  createSections,
  listSheetPhotos,
  type SheetOptions,
} from '../../documents/sitterSheet/sheetSections';
import { createSitterDocument } from '../../documents/sitterSheet/sitterDocument';
import { AppError } from '../../domain/errors';
import type { SitterSheet } from '../../domain/trip/trip';
import {
  countSheetEntries,
  countSitterPlants,
  createSitterSheet,
  isSheetTooLarge,
  type TripPlan,
} from '../../domain/trip/tripPlan';
import { outputDocument, type PrintOutput } from '../../services/Printer';
import type { CommandContext } from '../CommandContext';
import { encodePhotoDataUris } from '../photos/encodePhotoDataUris';

export interface PrintSitterSheetInput extends SheetOptions {
  plan: TripPlan;
  output: PrintOutput;
}

/** Returns the previous sheet. */
function replaceSitterSheet(
  { database }: CommandContext,
  sitterSheet: SitterSheet | null,
): Promise<SitterSheet | null> {
  return database.runTransaction(async (session) => {
    const previousSheet = await selectSitterSheet(session);
    await upsertSettings(session, { sitterSheet });
    return previousSheet;
  });
}

/** Prints or shares the sheet of `plan`, and stores its waterings for `logSitterSheet`. */
export async function printSitterSheet(
  context: CommandContext,
  { plan, output, ...options }: PrintSitterSheetInput,
  control: TaskControl,
): Promise<void> {
  if (isSheetTooLarge(plan)) {
    throw new AppError(
      'sheetTooLarge',
      `The sheet has ${countSheetEntries(plan)} entries and ${countSitterPlants(plan)} watered plants`,
    );
  }
  const sections = createSections(plan, options);
  const photoUris = await encodePhotoDataUris(context, listSheetPhotos(sections), control);
  const document = await createSitterDocument({ plan, sections, photoUris }, options, {
    signal: control.signal,
  });
  throwIfCancelled(control);

  // The system can end the process while its dialog is open, so the sheet is stored first.
  const previousSheet = await replaceSitterSheet(context, createSitterSheet(plan));
  try {
    await outputDocument(context.printer, document, output);
  } catch (error) {
    await replaceSitterSheet(context, previousSheet);
    throw error;
  }
}
