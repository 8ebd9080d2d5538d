import { reportError } from '../../common/reportError';
import { createTaskQueue } from '../../common/taskQueue';
import { insertPendingFileDeletions } from '../../database/queries/fileJournalQueries';
import {
  deletePhotoRow,
  insertPhotos,
  selectPhotosByIds,
} from '../../database/queries/photoQueries';
import { requirePlant, updatePlant } from '../../database/queries/plantQueries';
import { getPhotoFileName, type PhotoBatch, type QueuedPhoto } from '../../domain/photos/photo';
import { ImageDecodingError } from '../../services/ImageProcessor';
import { changeCollection } from '../changeCollection';
import type { CommandContext } from '../CommandContext';
import { deleteJournaledFiles } from './deleteJournaledFiles';
import { discardPickedPhotos, enqueuePhotos } from './photoQueue';
import { resolveThumbnail } from './resolveThumbnail';
import { type PhotoChecksums, storePhotoFile } from './storePhotoFile';

export interface AddPhotosOptions {
  /** Stops before the next photo. */
  signal?: AbortSignal;
  onProgress?: (processedCount: number) => void;
}

export type AddPhotosInput = PhotoBatch & AddPhotosOptions;

export interface AddPhotosResult {
  addedCount: number;
  /** The number of photos that were missing or undecodable. */
  unreadableCount: number;
  /** The photos that stay queued after a failure or a cancel. */
  remainingPhotos: QueuedPhoto[];
  /** The failure that stopped the batch, if any. */
  error: unknown;
}

// A photo takes up to 64 MB while it is encoded, so concurrent batches take turns.
const runExclusively = createTaskQueue();

/** Resolves to the file names of the photos that `photo` replaced. */
function insertPhotoRow(
  context: CommandContext,
  plantId: string,
  { photoId: id, takenAt, replacedPhotoId }: QueuedPhoto,
  checksums: PhotoChecksums,
): Promise<string[]> {
  return changeCollection(context, async ({ session, now, today }) => {
    const { coverPhotoId } = await requirePlant(session, plantId);
    const fileName = getPhotoFileName(id);
    await insertPhotos(session, [
      {
        id,
        plantId,
        fileName,
        takenAt: takenAt ?? today,
        addedAt: now,
        caption: null,
        alignment: null,
        ...checksums,
      },
    ]);
    if (coverPhotoId === null || coverPhotoId === replacedPhotoId) {
      await updatePlant(session, { id: plantId, coverPhotoId: id, updatedAt: now });
    }
    const [replacedPhoto] = replacedPhotoId
      ? await selectPhotosByIds(session, [replacedPhotoId])
      : [];
    if (!replacedPhoto) return [];
    await deletePhotoRow(session, replacedPhoto);
    return [replacedPhoto.fileName];
  });
}

async function addPhoto(
  context: CommandContext,
  plantId: string,
  photo: QueuedPhoto,
): Promise<void> {
  const { database } = context;
  // The process can end between the commit and the deletion of the queued file.
  const [storedPhoto] = await database.runRead((session) =>
    selectPhotosByIds(session, [photo.photoId]),
  );
  if (storedPhoto) return;

  const fileName = getPhotoFileName(photo.photoId);
  await database.runTransaction((session) => insertPendingFileDeletions(session, [fileName]));
  try {
    const checksums = await storePhotoFile(context, photo.uri, fileName);
    const replacedFileNames = await insertPhotoRow(context, plantId, photo, checksums);
    await deleteJournaledFiles(context, replacedFileNames);
  } catch (error) {
    await deleteJournaledFiles(context, [fileName]);
    throw error;
  }
  await resolveThumbnail(context, fileName);
}

/** Returns false for a photo that no retry can add, because it is missing or undecodable. */
export async function addReadablePhoto(
  context: CommandContext,
  plantId: string,
  photo: QueuedPhoto,
): Promise<boolean> {
  try {
    await runExclusively(() => addPhoto(context, plantId, photo));
    return true;
  } catch (error) {
    const isMissing = (await context.fileStore.getByteSize(photo.uri)) === null;
    if (!isMissing && !(error instanceof ImageDecodingError)) throw error;
    reportError(error);
    return false;
  }
}

/** Commits each photo separately, so those added before a failure or a cancel remain. */
export async function addQueuedPhotos(
  context: CommandContext,
  plantId: string,
  photos: QueuedPhoto[],
  { signal, onProgress }: AddPhotosOptions = {},
): Promise<AddPhotosResult> {
  let addedCount = 0;
  let processedCount = 0;
  let error: unknown;
  try {
    for (const photo of photos) {
      if (signal?.aborted) break;
      if (await addReadablePhoto(context, plantId, photo)) addedCount += 1;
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

export async function addPhotos(
  context: CommandContext,
  { plantId, photos, ...options }: AddPhotosInput,
): Promise<AddPhotosResult> {
  const queuedPhotos = await enqueuePhotos(context, { plantId, photos });
  return addQueuedPhotos(context, plantId, queuedPhotos, options);
}
