import { selectSettings } from '../../database/settingsQueries';
import type { PickedPhoto } from '../../domain/photos/photo';
import type { PhotoTarget } from '../../domain/settings/settings';
import type { PhotoPickResult, PhotoSource } from '../../services/PhotoPicker';
import type { CommandContext } from '../CommandContext';
import { updateSettings } from '../settings/updateSettings';

export interface PickPhotosInput {
  source: PhotoSource;
  target: PhotoTarget;
}

export interface RecoveredPick {
  target: PhotoTarget;
  photos: PickedPhoto[];
}

/** Stores `target` while the picker is open, so that `recoverPickedPhotos` can find it. */
export async function pickPhotos(
  context: CommandContext,
  { source, target }: PickPhotosInput,
): Promise<PhotoPickResult> {
  await updateSettings(context, { photoPickerTarget: target });
  try {
    return await context.photoPicker.pickPhotos(source);
  } finally {
    await updateSettings(context, { photoPickerTarget: null });
  }
}

/**
 * Returns the pick that a restart of the app interrupted. At launch it is returned even without
 * photos, because its target may hold the input of a form.
 */
export async function recoverPickedPhotos(
  context: CommandContext,
  { isLaunch }: { isLaunch: boolean },
): Promise<RecoveredPick | null> {
  const { photoPickerTarget: target } = await context.database.runRead(selectSettings);
  if (target === null) return null;
  const photos = await context.photoPicker.takePendingPhotos();
  if (photos.length === 0 && !(isLaunch && 'draft' in target)) return null;
  await updateSettings(context, { photoPickerTarget: null });
  return { target, photos };
}
