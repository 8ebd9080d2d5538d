import type { CareLog } from '../../../utils/domain/care/careLog';
import {
  type CareLogEntry,
  createCareLogSections,
  isWateringRun,
} from '../../../utils/domain/care/careLogSections';
import type { Photo } from '../../../utils/domain/photos/photo';
import { getSegmentPosition, type SegmentPosition } from '../../ui/layout/Card';

export type DetailItem = { key: string } & (
  | { type: 'photo'; photo: Photo }
  | { type: 'year'; year: number }
  | { type: 'careLogEntry'; entry: CareLogEntry; position: SegmentPosition }
);

export function createPhotoItems(photos: Photo[]): DetailItem[] {
  return photos.map((photo) => ({ type: 'photo', key: photo.id, photo }));
}

/** An expanded run keeps its row, and its logs follow it. */
export function createCareLogItems(careLogs: CareLog[], expandedRunIds: string[]): DetailItem[] {
  return createCareLogSections(careLogs).flatMap(({ year, entries }) => {
    const visibleEntries = entries.flatMap((entry): CareLogEntry[] =>
      isWateringRun(entry) && expandedRunIds.includes(entry.id)
        ? [entry, ...entry.careLogs]
        : [entry],
    );
    const entryItems = visibleEntries.map((entry, index): DetailItem => ({
      type: 'careLogEntry',
      key: entry.id,
      entry,
      position: getSegmentPosition(index, visibleEntries.length),
    }));
    return [{ type: 'year', key: String(year), year }, ...entryItems];
  });
}
