import {
  deletePhotoRow,
  requirePhoto,
  selectPhotos,
  updatePhoto,
} from '../../database/queries/photoQueries';
import { requirePlant, updatePlant } from '../../database/queries/plantQueries';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { Photo } from '../../domain/photos/photo';
import {
  calendarDateSchema,
  optionalTextSchema,
  photoAlignmentSchema,
} from '../../domain/validation';
import { changeCollection, type CollectionTransaction } from '../changeCollection';
import type { CommandContext } from '../CommandContext';
import { deleteJournaledFiles } from './deleteJournaledFiles';

export interface SetPhotoDateInput {
  photoId: string;
  takenAt: CalendarDate;
}

export interface SetPhotoCaptionInput {
  photoId: string;
  /** Blank text removes the caption. */
  caption: string;
}

export interface AlignPhotosInput {
  plantId: string;
  photos: Pick<Photo, 'id' | 'alignment'>[];
}

// Each command resolves to the plant id of each photo that it changes.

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
    await updatePhoto(session, input.photoId, { takenAt: calendarDateSchema.parse(input.takenAt) });
    return plantId;
  });
}

export function setPhotoCaption(
  context: CommandContext,
  { photoId, caption }: SetPhotoCaptionInput,
): Promise<string> {
  return changeCollection(context, async ({ session }) => {
    const { plantId } = await requirePhoto(session, photoId);
    await updatePhoto(session, photoId, { caption: optionalTextSchema.parse(caption) });
    return plantId;
  });
}

export function alignPhotos(context: CommandContext, input: AlignPhotosInput): Promise<string> {
  return changeCollection(context, async ({ session }) => {
    for (const { id, alignment } of input.photos) {
      await requirePhoto(session, id);
      await updatePhoto(session, id, {
        alignment: photoAlignmentSchema.nullable().parse(alignment),
      });
    }
    return input.plantId;
  });
}

/** When the photo is the cover, the earliest remaining photo replaces it. */
async function removePhoto(
  { session, now }: CollectionTransaction,
  photoId: string,
): Promise<Photo> {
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
}

export async function deletePhotos(context: CommandContext, photoIds: string[]): Promise<string[]> {
  if (photoIds.length === 0) return [];
  const photos: Photo[] = [];
  await changeCollection(context, async (transaction) => {
    for (const photoId of photoIds) photos.push(await removePhoto(transaction, photoId));
  });
  const fileNames = photos.map(({ fileName }) => fileName);
  await deleteJournaledFiles(context, fileNames);
  return photos.map(({ plantId }) => plantId);
}

export async function deletePhoto(context: CommandContext, photoId: string): Promise<string> {
  const [plantId] = await deletePhotos(context, [photoId]);
  return plantId as string;
}
