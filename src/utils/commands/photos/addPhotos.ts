import { insertPendingFileDeletions } from '../../database/fileJournalQueries';
import { insertPhotos } from '../../database/photoQueries';
import { requirePlant, updatePlant } from '../../database/plantQueries';
import { getPhotoFileName, type PickedPhoto } from '../../domain/photos/photo';
import { ImageDecodingError } from '../../services/ImageProcessor';
import { changeCollection } from '../changeCollection';
import type { CommandContext } from '../CommandContext';
import { deleteJournaledFiles } from './deleteJournaledFiles';
import { resolveThumbnail } from './resolveThumbnail';
import { storePhotoFile } from './storePhotoFile';

export interface AddPhotosInput {
  plantId: string;
  photos: PickedPhoto[];
  /** Stops before the next photo. */
  signal?: AbortSignal;
  onProgress?: (processedCount: number) => void;
}

export interface AddPhotosResult {
  /** The number of photos that could not be decoded. */
  unreadableCount: number;
}

async function addPhoto(
  context: CommandContext,
  plantId: string,
  photo: PickedPhoto,
): Promise<void> {
  const id = context.generateId();
  const fileName = getPhotoFileName(id);
  await context.database.runTransaction((session) =>
    insertPendingFileDeletions(session, [fileName]),
  );
  try {
    const checksums = await storePhotoFile(context, photo.uri, fileName);
    await changeCollection(context, async ({ session, now, today }) => {
      const { coverPhotoId } = await requirePlant(session, plantId);
      const takenAt = photo.takenAt ?? today;
      await insertPhotos(session, [{ id, plantId, fileName, takenAt, addedAt: now, ...checksums }]);
      if (coverPhotoId === null) {
        await updatePlant(session, { id: plantId, coverPhotoId: id, updatedAt: now });
      }
    });
  } catch (error) {
    await deleteJournaledFiles(context, [fileName]);
    throw error;
  }
  await resolveThumbnail(context, fileName);
}

/** Commits each photo separately, so those added before a failure or a cancel remain. */
export async function addPhotos(
  context: CommandContext,
  { plantId, photos, signal, onProgress }: AddPhotosInput,
): Promise<AddPhotosResult> {
  let unreadableCount = 0;
  try {
    for (const [index, photo] of photos.entries()) {
      if (signal?.aborted) break;
      try {
        await addPhoto(context, plantId, photo);
      } catch (error) {
        // Any other error, such as a full disk, would fail the remaining photos too.
        if (!(error instanceof ImageDecodingError)) throw error;
        unreadableCount += 1;
      }
      onProgress?.(index + 1);
    }
    return { unreadableCount };
  } finally {
    await discardPickedPhotos(context, photos);
  }
}

/** Deletes the picker's copies, which can hold the user's position. Never rejects. */
export async function discardPickedPhotos(
  { fileStore, imageProcessor }: CommandContext,
  photos: PickedPhoto[],
): Promise<void> {
  await Promise.allSettled([
    ...photos.map(({ uri }) => fileStore.deleteFile(uri)),
    imageProcessor.clearCache(),
  ]);
}
