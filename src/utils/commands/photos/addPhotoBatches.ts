import type { PhotoBatch } from '../../domain/photos/photo';
import type { CommandContext } from '../CommandContext';
import { addPhotos, type AddPhotosOptions, type AddPhotosResult } from './addPhotos';

export interface AddBatchesResult extends Pick<
  AddPhotosResult,
  'addedCount' | 'unreadableCount' | 'error'
> {
  remainingBatches: PhotoBatch[];
}

/** Adds the photos of several plants, and stops at the first failure or at a cancel. */
export async function addPhotoBatches(
  context: CommandContext,
  batches: PhotoBatch[],
  { signal, onProgress }: AddPhotosOptions = {},
): Promise<AddBatchesResult> {
  let addedCount = 0;
  let unreadableCount = 0;
  for (const [index, { plantId, photos }] of batches.entries()) {
    const { remainingPhotos, error, ...counts } = await addPhotos(context, {
      plantId,
      photos,
      signal,
      onProgress: (processedCount) => onProgress?.(addedCount + unreadableCount + processedCount),
    });
    addedCount += counts.addedCount;
    unreadableCount += counts.unreadableCount;
    if (remainingPhotos.length > 0) {
      const remainingBatches = [{ plantId, photos: remainingPhotos }, ...batches.slice(index + 1)];
      return { addedCount, unreadableCount, remainingBatches, error };
    }
  }
  return { addedCount, unreadableCount, remainingBatches: [], error: undefined };
}
