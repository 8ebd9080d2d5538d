import { MAX_SORTING_PHOTO_COUNT } from '../../../constants/photos';
import { reportError } from '../../common/reportError';
import { selectSettings } from '../../database/queries/settingsQueries';
import type { Timestamp } from '../../domain/calendar/calendarDate';
import { getDateInTimeZone } from '../../domain/calendar/timeZone';
import type { PickedPhoto } from '../../domain/photos/photo';
import type { PhotoTarget } from '../../domain/settings/settings';
import { readClock } from '../../services/Clock';
import type { PhotoPickResult, PhotoSource, PickerFile } from '../../services/PhotoPicker';
import type { CommandContext } from '../CommandContext';
import { updateSettings } from '../settings/updateSettings';
import { discardPickedPhotos } from './photoQueue';

export interface PickPhotosInput {
  source: PhotoSource;
  target: PhotoTarget;
}

export interface RecoveredPick {
  target: PhotoTarget;
  photos: PickedPhoto[];
  /** The camera opened, and delivered no photo. */
  isCaptureMissing: boolean;
}

/** Never rejects: on a full disk, the failure would lose the photos that were just picked. */
function clearPickerTarget(context: CommandContext): Promise<void> {
  const changes = { photoPickerTarget: null, cameraLaunchedAt: null };
  return updateSettings(context, changes).catch(reportError);
}

/** Stores `target` while the picker is open, so that `recoverPickedPhotos` can find it. */
export async function pickPhotos(
  context: CommandContext,
  { source, target }: PickPhotosInput,
): Promise<PhotoPickResult> {
  await updateSettings(context, {
    photoPickerTarget: target,
    cameraLaunchedAt: source === 'camera' ? readClock(context.clock).now : null,
  });
  try {
    return await ('isSorting' in target
      ? context.photoPicker.pickNamedPhotos(MAX_SORTING_PHOTO_COUNT)
      : context.photoPicker.pickPhotos(source));
  } finally {
    await clearPickerTarget(context);
  }
}

async function listCameraFiles(
  { photoPicker }: CommandContext,
  cameraLaunchedAt: Timestamp | null,
): Promise<PickerFile[]> {
  if (cameraLaunchedAt === null) return [];
  const files = await photoPicker.listCachedFiles();
  return files.filter(({ modificationTime }) => modificationTime >= new Date(cameraLaunchedAt));
}

/**
 * Returns the pick that a restart of the app interrupted. At launch it is returned even without
 * photos when its target holds the input of a form or the camera had opened.
 */
export async function recoverPickedPhotos(
  context: CommandContext,
  { isLaunch }: { isLaunch: boolean },
): Promise<RecoveredPick | null> {
  const { clock, database, photoPicker } = context;
  const { photoPickerTarget: target, cameraLaunchedAt } = await database.runRead(selectSettings);
  if (target === null) return null;

  // The picker has a pending result only when the process survived. Otherwise the camera's file is
  // the only copy of the photo. After launch, that file belongs to a pick that is still running.
  const cameraFiles = isLaunch ? await listCameraFiles(context, cameraLaunchedAt) : [];
  const capturedPhotos = cameraFiles
    .filter(({ byteSize }) => byteSize > 0)
    .map(({ uri, modificationTime }) => ({
      uri,
      takenAt: getDateInTimeZone(modificationTime, clock.getTimeZone()),
    }));
  const pendingPhotos = await photoPicker.takePendingPhotos();
  const photos = pendingPhotos.length > 0 ? pendingPhotos : capturedPhotos;
  const isCaptureMissing = photos.length === 0 && cameraFiles.length > 0;
  const hasFormInput = isLaunch && ('draft' in target || 'logDraft' in target);
  if (photos.length === 0 && !isCaptureMissing && !hasFormInput) return null;

  const unusedFiles = cameraFiles.filter((file) => photos.every(({ uri }) => uri !== file.uri));
  await discardPickedPhotos(context, unusedFiles);
  await clearPickerTarget(context);
  return { target, photos, isCaptureMissing };
}
