import { forEachInBatches } from '../../common/forEachInBatches';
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
import type { JpegOptions } from '../../services/ImageProcessor';
import { outputDocument, type PrintOutput } from '../../services/Printer';
import type { CommandContext } from '../CommandContext';
import { encodePhotoDataUri } from '../photos/encodePhotoDataUri';

export interface PrintSitterSheetInput extends SheetOptions {
  plan: TripPlan;
  output: PrintOutput;
}

/** Returns data URIs by file name. */
async function encodePhotos(
  context: CommandContext,
  optionsByFileName: Map<string, JpegOptions>,
  control: TaskControl,
): Promise<Map<string, string>> {
  const photoUris = new Map<string, string>();
  try {
    await forEachInBatches([...optionsByFileName], control, async ([fileName, options]) => {
      const dataUri = await encodePhotoDataUri(context, fileName, options);
      if (dataUri !== null) photoUris.set(fileName, dataUri);
    });
  } finally {
    await context.imageProcessor.clearCache();
  }
  return photoUris;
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
  const photoUris = await encodePhotos(context, listSheetPhotos(sections), control);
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
