import { MAX_LISTED_PLANT_COUNT } from '../../../constants/paper';
import { type TaskControl, throwIfCancelled } from '../../common/taskControl';
import {
  createPlantListDocument,
  getGridFormat,
  type ListedPlant,
  type PlantListOptions,
} from '../../documents/plantList';
import { AppError } from '../../domain/errors';
import { readClock } from '../../services/Clock';
import { outputDocument, type PrintOutput } from '../../services/Printer';
import type { CommandContext } from '../CommandContext';
import { encodePhotoDataUris } from '../photos/encodePhotoDataUris';

export interface PrintPlantListInput extends PlantListOptions {
  plants: ListedPlant[];
  output: PrintOutput;
}

/** Prints or shares a list of `plants`, in their order. */
export async function printPlantList(
  context: CommandContext,
  { plants, output, ...options }: PrintPlantListInput,
  control: TaskControl,
): Promise<void> {
  if (plants.length > MAX_LISTED_PLANT_COUNT) {
    throw new AppError(
      'listTooLong',
      `The list has ${plants.length} plants, the limit is ${MAX_LISTED_PLANT_COUNT}`,
    );
  }
  const { today } = readClock(context.clock);
  const { jpegOptions } = getGridFormat(plants.length);
  const fileNames = plants.flatMap(({ coverFileName }) => coverFileName ?? []);
  const optionsByFileName = new Map(fileNames.map((fileName) => [fileName, jpegOptions]));
  const photoUris = await encodePhotoDataUris(context, optionsByFileName, control);
  const document = await createPlantListDocument({ plants, photoUris, today }, options, {
    signal: control.signal,
  });
  throwIfCancelled(control);
  await outputDocument(context.printer, document, output);
}
