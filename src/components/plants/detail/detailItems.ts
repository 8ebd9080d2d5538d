import type { CareLog } from '../../../utils/domain/care/careLog';
import {
  type CareLogEntry,
  createCareLogSections,
  isWateringRun,
} from '../../../utils/domain/care/careLogSections';
import type { FollowUpGroup } from '../../../utils/domain/followUps/followUpGroups';
import { getFloweringMonths } from '../../../utils/domain/growth/flowering';
import { createGrowthChartData } from '../../../utils/domain/growth/growthSeries';
import type { Photo } from '../../../utils/domain/photos/photo';
import type { GrowthCardProps } from '../../care/growth/GrowthCard';
import { getSegmentPosition, type SegmentPosition } from '../../ui/layout/Card';

export type DetailItem = { key: string } & (
  | { type: 'photo'; photo: Photo }
  | { type: 'growth'; summary: GrowthCardProps }
  | { type: 'heading'; text: string }
  | { type: 'followUp'; group: FollowUpGroup; position: SegmentPosition }
  | { type: 'careLogEntry'; entry: CareLogEntry; position: SegmentPosition }
);

export function createPhotoItems(photos: Photo[]): DetailItem[] {
  return photos.map((photo) => ({ type: 'photo', key: photo.id, photo }));
}

/** Returns the growth card, once it has a chart or a flowering to show. */
export function createGrowthItems(careLogs: CareLog[]): DetailItem[] {
  const chartData = createGrowthChartData(careLogs);
  const floweringMonths = getFloweringMonths(careLogs);
  if (chartData === null && floweringMonths.size === 0) return [];
  return [{ type: 'growth', key: 'growth', summary: { chartData, floweringMonths } }];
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
