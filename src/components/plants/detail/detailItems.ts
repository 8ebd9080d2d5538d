import type { CareLog } from '../../../utils/domain/care/careLog';
import {
  type CareLogEntry,
  createCareLogSections,
  isWateringRun,
} from '../../../utils/domain/care/careLogSections';
import type { FollowUpGroup } from '../../../utils/domain/followUps/followUpGroups';
import type { Photo } from '../../../utils/domain/photos/photo';
import { getSegmentPosition, type SegmentPosition } from '../../ui/layout/Card';

export type DetailItem = { key: string } & (
  | { type: 'photo'; photo: Photo }
  | { type: 'heading'; text: string }
  | { type: 'followUp'; group: FollowUpGroup; position: SegmentPosition }
  | { type: 'careLogEntry'; entry: CareLogEntry; position: SegmentPosition }
);

export function createPhotoItems(photos: Photo[]): DetailItem[] {
  return photos.map((photo) => ({ type: 'photo', key: photo.id, photo }));
}

export function createFollowUpItems(groups: FollowUpGroup[], headingText: string): DetailItem[] {
  if (groups.length === 0) return [];
  const groupItems = groups.map((group, index): DetailItem => ({
    type: 'followUp',
    key: group.key,
    group,
    position: getSegmentPosition(index, groups.length),
  }));
  return [{ type: 'heading', key: 'followUps', text: headingText }, ...groupItems];
}

/** An expanded run keeps its row, and its logs follow it. */
export function createCareLogItems(
  careLogs: CareLog[],
  expandedRunIds: ReadonlySet<string>,
): DetailItem[] {
  return createCareLogSections(careLogs).flatMap(({ year, entries }) => {
    const visibleEntries = entries.flatMap((entry): CareLogEntry[] =>
      isWateringRun(entry) && expandedRunIds.has(entry.id) ? [entry, ...entry.careLogs] : [entry],
    );
    const entryItems = visibleEntries.map((entry, index): DetailItem => ({
      type: 'careLogEntry',
      key: entry.id,
      entry,
      position: getSegmentPosition(index, visibleEntries.length),
    }));
    return [{ type: 'heading', key: String(year), text: String(year) }, ...entryItems];
  });
}
