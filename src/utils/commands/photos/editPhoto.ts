import {
  deletePhotoRow,
  requirePhoto,
  selectPhotos,
  updatePhotoDate,
} from '../../database/queries/photoQueries';
import { requirePlant, updatePlant } from '../../database/queries/plantQueries';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { calendarDateSchema } from '../../domain/validation';
import { changeCollection } from '../changeCollection';
import type { CommandContext } from '../CommandContext';
import { deleteJournaledFiles } from './deleteJournaledFiles';

export interface SetPhotoDateInput {
  photoId: string;
  takenAt: CalendarDate;
}

// Each command resolves to the id of the photo's plant.

export function setCoverPhoto(context: CommandContext, photoId: string): Promise<string> {
  return changeCollection(context, async ({ session, now }) => {
    const { plantId } = await requirePhoto(session, photoId);
    await updatePlant(session, { id: plantId, coverPhotoId: photoId, updatedAt: now });
    return plantId;
  });
}

export function setPhotoDate(context: CommandContext, input: SetPhotoDateInput): Promise<string> {
  return changeCollection(context, async ({ session }) => {
    const { plantId } = await requirePhoto(session, input.photoId);
    await updatePhotoDate(session, input.photoId, calendarDateSchema.parse(input.takenAt));
    return plantId;
  });
}

/** When the photo is the cover, the earliest remaining photo replaces it. */
export async function deletePhoto(context: CommandContext, photoId: string): Promise<string> {
  const { plantId, fileName } = await changeCollection(context, async ({ session, now }) => {
    const photo = await requirePhoto(session, photoId);
    const plant = await requirePlant(session, photo.plantId);
    await deletePhotoRow(session, photo);
    if (plant.coverPhotoId === photoId) {
      const earliestPhoto = (await selectPhotos(session, plant.id)).at(-1);
      await updatePlant(session, {
        id: plant.id,
        coverPhotoId: earliestPhoto?.id ?? null,
        updatedAt: now,
      });
    }
    return photo;
  });
  await deleteJournaledFiles(context, [fileName]);
  return plantId;
}
