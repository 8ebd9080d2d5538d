import { reportError } from '../../common/reportError';
import type { PhotoBatch, QueuedPhoto } from '../../domain/photos/photo';
import type { CommandContext } from '../CommandContext';
import { addReadablePhoto } from '../photos/addPhotos';
import { enqueuePhotos } from '../photos/photoQueue';

export interface AssignPhotosInput extends PhotoBatch {
  /** Stops before the next photo. */
  signal?: AbortSignal;
  onProgress?: (uri: string, outcome: 'stored' | 'unreadable') => void;
}

export interface AssignmentResult {
  addedPhotoIds: string[];
  unreadableCount: number;
  /** The failure that stopped the assignment, if any. */
  error?: unknown;
}

/**
 * Adds photos to a plant one by one. Unlike `addPhotos`, it puts each source file back afterwards,
 * so that the photo can be assigned again after an undo or a failure. Until then the file is in
 * the photo queue, where the next launch finds it if the process ends.
 */
export async function assignPhotos(
  context: CommandContext,
  { plantId, photos, signal, onProgress }: AssignPhotosInput,
): Promise<AssignmentResult> {
  const result: AssignmentResult = { addedPhotoIds: [], unreadableCount: 0 };

  async function storePhoto(queuedPhoto: QueuedPhoto, sourceUri: string): Promise<void> {
    try {
      const isAdded = await addReadablePhoto(context, plantId, queuedPhoto);
      if (isAdded) result.addedPhotoIds.push(queuedPhoto.photoId);
      else result.unreadableCount += 1;
      onProgress?.(sourceUri, isAdded ? 'stored' : 'unreadable');
    } catch (error) {
      reportError(error);
      result.error = error;
    }
  }

  const queuedPhotos = await enqueuePhotos(context, { plantId, photos });
  for (const [index, { uri }] of photos.entries()) {
    const queuedPhoto = queuedPhotos[index] as QueuedPhoto;
    // An error such as a full disk would fail the remaining photos too.
    if (!signal?.aborted && result.error === undefined) await storePhoto(queuedPhoto, uri);
    if (queuedPhoto.uri !== uri) {
      await context.fileStore.moveFile(queuedPhoto.uri, uri).catch(reportError);
    }
  }
  return result;
}
