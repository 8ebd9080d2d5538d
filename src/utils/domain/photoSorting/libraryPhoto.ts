import type { PickedPhoto } from '../photos/photo';
import { compareSortValues } from '../plants/plantSort';

/** A picked photo, with what else the picker knows about it. */
export interface LibraryPhoto extends PickedPhoto {
  /** `HH:mm:ss` on the day of `takenAt`. */
  takenTime?: string;
  originalFileName?: string;
}

/** A photo of a sorting session. `uri` identifies it. */
export interface SortingPhoto extends LibraryPhoto {
  /** The file is created when the grid first shows the photo. */
  thumbnailUri: string;
}

export function readExifTime({ DateTimeOriginal }: Record<string, unknown>): string | undefined {
  return / (\d\d:\d\d:\d\d)/.exec(String(DateTimeOriginal))?.[1];
}

function getCaptureKey({ takenAt, takenTime = '' }: LibraryPhoto): string | null {
  return takenAt && `${takenAt} ${takenTime}`;
}

/** The oldest first, and the photos without a date last. */
export function sortByCaptureTime(photos: LibraryPhoto[]): LibraryPhoto[] {
  return [...photos].sort((first, second) =>
    compareSortValues(getCaptureKey(first), getCaptureKey(second), true),
  );
}
