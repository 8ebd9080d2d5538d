import { AppError, hasErrorCode } from '../../domain/errors';
import type { Shot } from '../../domain/photos/photo';
import { readClock } from '../../services/Clock';
import { LOW_SPACE_BYTE_COUNT } from '../../services/FileStore';
import type { CommandContext } from '../CommandContext';
import { type AddPhotosResult, addQueuedPhotos } from './addPhotos';
import { discardPickedPhotos, enqueuePhotos } from './photoQueue';

export interface TakeShotInput {
  plantId: string;
  /** The earlier shot that a retake replaces. */
  replacedPhotoId?: string;
  takePicture: () => Promise<string>;
}

async function takeQueuedPicture(
  context: CommandContext,
  { plantId, replacedPhotoId, takePicture }: TakeShotInput,
): Promise<Shot> {
  const takenAt = readClock(context.clock).today;
  const picture = { uri: await takePicture(), takenAt, replacedPhotoId };
  const [photo] = await enqueuePhotos(context, { plantId, photos: [picture] });
  if (photo && photo.uri !== picture.uri) return { ...photo, plantId };
  // In the camera's cache the picture would not survive a restart, so it must not count as taken.
  await discardPickedPhotos(context, [picture]);
  throw new Error(`Cannot move "${picture.uri}" to queuedPhotos`);
}

/** Resolves once the picture is in the queue, where it survives a full disk and a restart. */
export async function takeShot(context: CommandContext, input: TakeShotInput): Promise<Shot> {
  try {
    return await takeQueuedPicture(context, input);
  } catch (cause) {
    // The camera's errors do not name a full disk on either platform.
    const byteCount = await context.fileStore.getAvailableByteCount();
    if (byteCount >= LOW_SPACE_BYTE_COUNT) throw cause;
    throw new AppError('storageFull', `Capture failed with ${byteCount} bytes available`, {
      cause,
    });
  }
}

/** Adds a shot to its plant. After a failure it stays queued, unless the plant was deleted. */
export async function storeShot(context: CommandContext, shot: Shot): Promise<AddPhotosResult> {
  const result = await addQueuedPhotos(context, shot.plantId, [shot]);
  if (!hasErrorCode(result.error, 'recordNotFound')) return result;
  await discardPickedPhotos(context, [shot]);
  return { ...result, remainingPhotos: [] };
}
