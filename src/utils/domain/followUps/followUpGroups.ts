import { appendValue } from '../../common/multimap';
import { type CalendarDate, compareDates } from '../calendar/calendarDate';
import type { FollowUp } from './followUp';

/** The follow-ups with equal type, date and note, which show as one row. */
export interface FollowUpGroup extends Pick<FollowUp, 'type' | 'dueDate' | 'note'> {
  key: string;
  /** Without duplicates. */
  plantIds: string[];
  followUps: FollowUp[];
}

export function listPlantIds(followUps: FollowUp[]): string[] {
  return [...new Set(followUps.map(({ plantId }) => plantId))];
}

/** Returns the distinct intervals of the follow-ups that repeat. */
export function listRepeatDayCounts({ followUps }: FollowUpGroup): number[] {
  return [...new Set(followUps.flatMap(({ repeatDayCount }) => repeatDayCount ?? []))];
}

/** Returns the groups, the earliest first. */
export function groupFollowUps(followUps: FollowUp[]): FollowUpGroup[] {
  const groupsByKey = new Map<string, Omit<FollowUpGroup, 'plantIds'>>();
  for (const followUp of followUps) {
    const { type, dueDate, note } = followUp;
    const key = `${dueDate} ${type} ${note ?? ''}`;
    const group = groupsByKey.get(key) ?? { key, type, dueDate, note, followUps: [] };
    group.followUps.push(followUp);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()]
    .map((group) => ({ ...group, plantIds: listPlantIds(group.followUps) }))
    .sort((first, second) => compareDates(first.dueDate, second.dueDate));
}

/** Returns the groups of each date. Overdue groups belong to `today`. */
export function groupFollowUpsByDate(
  followUps: FollowUp[],
  today: CalendarDate,
): Map<CalendarDate, FollowUpGroup[]> {
  const groupsByDate = new Map<CalendarDate, FollowUpGroup[]>();
  for (const group of groupFollowUps(followUps)) {
    appendValue(groupsByDate, group.dueDate < today ? today : group.dueDate, group);
  }
  return groupsByDate;
}
