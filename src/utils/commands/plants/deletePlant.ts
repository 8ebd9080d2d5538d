import { reportError } from '../../common/reportError';
import { journalPlantFiles } from '../../database/queries/fileJournalQueries';
import { deletePlantRows, selectPlant } from '../../database/queries/plantQueries';
import { changeCollection } from '../changeCollection';
import type { CommandContext } from '../CommandContext';
import { deleteJournaledFiles } from '../photos/deleteJournaledFiles';
import { discardQueuedPhotos } from '../photos/photoQueue';
import { recordDeletedAccessionNumbers } from './recordDeletedAccessionNumbers';

/** Deletes the plant with its logs, photos and photo files. Its children remain. */
export async function deletePlant(context: CommandContext, plantId: string): Promise<void> {
  const fileNames = await changeCollection(context, async ({ session }) => {
    const plant = await selectPlant(session, plantId);
    if (plant?.accessionNumber) {
      await recordDeletedAccessionNumbers(session, [plant.accessionNumber]);
    }
    const journaledFileNames = await journalPlantFiles(session, plantId);
    await deletePlantRows(session, [plantId]);
    return journaledFileNames;
  });
  await deleteJournaledFiles(context, fileNames);
  await discardQueuedPhotos(context, plantId).catch(reportError);
}
