import { reportError } from '../../common/reportError';
import { insertPendingFileDeletions } from '../../database/queries/fileJournalQueries';
import { insertPhotos } from '../../database/queries/photoQueries';
import { requirePlant, updatePlant } from '../../database/queries/plantQueries';
import { getPhotoFileName, type PhotoBatch, type PickedPhoto } from '../../domain/photos/photo';
import { ImageDecodingError } from '../../services/ImageProcessor';
import { changeCollection } from '../changeCollection';
import type { CommandContext } from '../CommandContext';
import { deleteJournaledFiles } from './deleteJournaledFiles';
import { discardPickedPhotos, enqueuePhotos } from './photoQueue';
import { resolveThumbnail } from './resolveThumbnail';
import { storePhotoFile } from './storePhotoFile';

export interface AddPhotosInput extends PhotoBatch {
  /** Stops before the next photo. */
  signal?: AbortSignal;
  onProgress?: (processedCount: number) => void;
}

export interface AddPhotosResult {
  addedCount: number;
  /** The number of photos that were missing or undecodable. */
  unreadableCount: number;
  /** The photos that stay queued after a failure or a cancel. */
  remainingPhotos: PickedPhoto[];
  /** The failure that stopped the batch, if any. */
  error: unknown;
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
      await insertPhotos(session, [
        {
          id,
          plantId,
          fileName,
          takenAt,
          addedAt: now,
          caption: null,
          alignment: null,
          ...checksums,
        },
      ]);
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

/** Returns false for a photo that no retry can add, because it is missing or undecodable. */
async function addReadablePhoto(
  context: CommandContext,
  plantId: string,
  photo: PickedPhoto,
): Promise<boolean> {
  try {
    await addPhoto(context, plantId, photo);
    return true;
  } catch (error) {
    const isMissing = (await context.fileStore.getByteSize(photo.uri)) === null;
    if (!isMissing && !(error instanceof ImageDecodingError)) throw error;
    reportError(error);
    return false;
  }
}

/** Commits each photo separately, so those added before a failure or a cancel remain. */
export async function addPhotos(
  context: CommandContext,
  { signal, onProgress, ...batch }: AddPhotosInput,
): Promise<AddPhotosResult> {
  const photos = await enqueuePhotos(context, batch);
  let processedCount = 0;
  let addedCount = 0;
  let error: unknown;
  try {
    for (const photo of photos) {
      if (signal?.aborted) break;
      if (await addReadablePhoto(context, batch.plantId, photo)) addedCount += 1;
      await discardPickedPhotos(context, [photo]);
      processedCount += 1;
      onProgress?.(processedCount);
    }
  } catch (caughtError) {
    // An error such as a full disk would fail the remaining photos too.
    reportError(caughtError);
    error = caughtError;
  }
  return {
    addedCount,
    unreadableCount: processedCount - addedCount,
    remainingPhotos: photos.slice(processedCount),
    error,
  };
}
