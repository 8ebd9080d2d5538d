import { MAX_SORTING_PHOTO_COUNT } from '../../../constants/photos';
import { reportError } from '../../common/reportError';
import {
  type LibraryPhoto,
  sortByCaptureTime,
  type SortingPhoto,
} from '../../domain/photoSorting/libraryPhoto';
import type { CommandContext } from '../CommandContext';
import { discardPickedPhotos } from '../photos/photoQueue';

/**
 * Returns the first `MAX_SORTING_PHOTO_COUNT` photos in date order, and discards the others. Moves
 * the picker's copies to `temporary`, so that the next launch deletes those of a killed session.
 */
export async function prepareSortingPhotos(
  context: CommandContext,
  pickedPhotos: LibraryPhoto[],
): Promise<SortingPhoto[]> {
  const { fileStore, generateId } = context;
  await discardPickedPhotos(context, pickedPhotos.slice(MAX_SORTING_PHOTO_COUNT));
  const photos: SortingPhoto[] = [];
  for (const photo of sortByCaptureTime(pickedPhotos.slice(0, MAX_SORTING_PHOTO_COUNT))) {
    const uri = fileStore.getFileUri('temporary', `${generateId()}.jpg`);
    const thumbnailUri = fileStore.getFileUri('temporary', `${generateId()}.jpg`);
    try {
      await fileStore.moveFile(photo.uri, uri);
      photos.push({ ...photo, uri, thumbnailUri });
    } catch (error) {
      reportError(error);
      photos.push({ ...photo, thumbnailUri });
    }
  }
  return photos;
}

export function discardSortingPhotos(
  context: CommandContext,
  photos: SortingPhoto[],
): Promise<void> {
  const thumbnails = photos.map(({ thumbnailUri }) => ({ uri: thumbnailUri }));
  return discardPickedPhotos(context, [...photos, ...thumbnails]);
}
