import { THUMBNAIL_JPEG_OPTIONS } from '../../../constants/photos';
import { reportError } from '../../common/reportError';
import { createTaskQueue, type TaskQueue } from '../../common/taskQueue';
import type { SortingPhoto } from '../../domain/photoSorting/libraryPhoto';
import type { CommandContext } from '../CommandContext';
import { encodeJpegFile } from './storePhotoFile';

// One decode at a time bounds the memory that a grid without thumbnails needs.
const storedPhotoQueue = createTaskQueue();
// Adding a photo waits for its thumbnail, and must not wait behind a grid of unsorted photos.
const sortingPhotoQueue = createTaskQueue();

/**
 * Resolves `thumbnailUri`, and creates that file from `photoUri` if it is missing. Returns the URI
 * of the photo itself when that fails, and `null` when the photo file is missing too.
 */
async function resolveThumbnailFile(
  context: CommandContext,
  { photoUri, thumbnailUri }: { photoUri: string; thumbnailUri: string },
  enqueueEncoding: TaskQueue,
  signal?: AbortSignal,
): Promise<string | null> {
  const { fileStore } = context;

  async function createThumbnail(): Promise<void> {
    if (signal?.aborted) return;
    await encodeJpegFile(context, photoUri, thumbnailUri, THUMBNAIL_JPEG_OPTIONS);
    await context.imageProcessor.clearCache();
    // The photo may have been deleted during the encoding.
    if ((await fileStore.getByteSize(photoUri)) === null) await fileStore.deleteFile(thumbnailUri);
  }

  const existingUri = await fileStore.resolveImageUri(thumbnailUri);
  if (existingUri !== null) return existingUri;
  await enqueueEncoding(createThumbnail).catch(reportError);
  return (await fileStore.resolveImageUri(thumbnailUri)) ?? fileStore.resolveImageUri(photoUri);
}

/** Resolves the thumbnail of a stored photo. */
export function resolveThumbnail(
  context: CommandContext,
  fileName: string,
  signal?: AbortSignal,
): Promise<string | null> {
  const photoUri = context.fileStore.getFileUri('photos', fileName);
  const thumbnailUri = context.fileStore.getFileUri('thumbnails', fileName);
  return resolveThumbnailFile(context, { photoUri, thumbnailUri }, storedPhotoQueue, signal);
}

export function resolveSortingThumbnail(
  context: CommandContext,
  { uri: photoUri, thumbnailUri }: SortingPhoto,
  signal?: AbortSignal,
): Promise<string | null> {
  return resolveThumbnailFile(context, { photoUri, thumbnailUri }, sortingPhotoQueue, signal);
}
