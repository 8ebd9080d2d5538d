import { CARE_TYPES } from '../../../constants/careTypes';
import { appendValue } from '../../common/multimap';
import type { CareLog, CareType } from '../care/careLog';
import type { FollowUpGroup } from '../followUps/followUpGroups';
import type { Plant } from '../plants/plant';
import { type CalendarDate, compareDates } from './calendarDate';

const MAX_UNGROUPED_ENTRY_COUNT = 5;

/** A follow-up, a planned watering, or the type of a log. */
export type EntryKind = 'followUp' | 'due' | CareType;

/** In display order. */
export const ENTRY_KINDS: EntryKind[] = ['followUp', 'due', ...CARE_TYPES];

export type DayCareLog = Omit<CareLog, 'date' | 'createdAt'>;

/** Pending waterings and follow-ups by date. Overdue ones are keyed by today. */
export interface PlannedCare {
  duePlantsByDate: ReadonlyMap<CalendarDate, Plant[]>;
  followUpsByDate: ReadonlyMap<CalendarDate, FollowUpGroup[]>;
}

interface FollowUpEntry {
  rowType: 'followUp';
  key: string;
  kind: 'followUp';
  followUpGroup: FollowUpGroup;
}

export interface PlantEntry {
  rowType: 'plant';
  key: string;
  kind: 'due' | CareType;
  plant: Plant;
  /** `null` for a planned watering. */
  careLog: DayCareLog | null;
}

type DayEntry = FollowUpEntry | PlantEntry;

export interface EntryGroup {
  rowType: 'group';
  key: string;
  kind: EntryKind;
  entries: DayEntry[];
}

/** The only entry of its kind on a grouped day. */
export interface SingleEntry extends Omit<PlantEntry, 'rowType'> {
  rowType: 'single';
}

export type DayRow = DayEntry | EntryGroup | SingleEntry;

/** Returns the follow-ups, then the due plants with the most overdue first, then the logs. */
export function listDayEntries(
  date: CalendarDate,
  { followUpsByDate, duePlantsByDate }: PlannedCare,
  careLogs: DayCareLog[],
  plantsById: ReadonlyMap<string, Plant>,
): DayEntry[] {
  const duePlants = [...(duePlantsByDate.get(date) ?? [])].sort((first, second) =>
    compareDates(first.nextWateringDate ?? date, second.nextWateringDate ?? date),
  );
  const entries: DayEntry[] = [];
  for (const followUpGroup of followUpsByDate.get(date) ?? []) {
    entries.push({ rowType: 'followUp', key: followUpGroup.key, kind: 'followUp', followUpGroup });
  }
  for (const plant of duePlants) {
    entries.push({ rowType: 'plant', key: plant.id, kind: 'due', plant, careLog: null });
  }
  for (const careLog of careLogs) {
    const { id, plantId, type } = careLog;
    const plant = plantsById.get(plantId);
    if (plant) entries.push({ rowType: 'plant', key: id, kind: type, plant, careLog });
  }
  return entries;
}

function groupEntriesOfKind(kind: EntryKind, entries: DayEntry[]): DayRow[] {
  // A follow-up row already stands for many plants, and its Done button should stay in view.
  if (kind === 'followUp' && entries.length <= MAX_UNGROUPED_ENTRY_COUNT) return entries;
  const [firstEntry] = entries;
  if (entries.length === 1 && firstEntry?.rowType === 'plant') {
    return [{ ...firstEntry, rowType: 'single' }];
  }
  return [{ rowType: 'group', key: kind, kind, entries }];
}

/** Past `MAX_UNGROUPED_ENTRY_COUNT` entries, returns one row per kind. */
export function groupDayEntries(entries: DayEntry[]): DayRow[] {
  if (entries.length <= MAX_UNGROUPED_ENTRY_COUNT) return entries;
  const entriesByKind = new Map<EntryKind, DayEntry[]>();
  for (const entry of entries) appendValue(entriesByKind, entry.kind, entry);
  return ENTRY_KINDS.flatMap((kind) => {
    const entriesOfKind = entriesByKind.get(kind);
    return entriesOfKind ? groupEntriesOfKind(kind, entriesOfKind) : [];
  });
}

/** Inserts the entries of each group in `expandedKinds` after that group's row. */
export function expandGroups(rows: DayRow[], expandedKinds: EntryKind[]): DayRow[] {
  return rows.flatMap((row) =>
    row.rowType === 'group' && expandedKinds.includes(row.kind) ? [row, ...row.entries] : row,
  );
}

/** Returns each plant once, although it can have several logs of one type on a day. */
export function listGroupPlants({ entries }: EntryGroup): Plant[] {
  const plantEntries = entries.filter((entry) => entry.rowType === 'plant');
  return [...new Set(plantEntries.map(({ plant }) => plant))];
}
