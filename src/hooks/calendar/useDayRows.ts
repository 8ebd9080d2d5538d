import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { CalendarDate } from '../../utils/domain/calendar/calendarDate';
import type { ResolvedCalendarFilter } from '../../utils/domain/calendar/calendarFilter';
import {
  type DayRow,
  type EntryKind,
  expandGroups,
  groupDayEntries,
  listDayEntries,
  type PlannedCare,
} from '../../utils/domain/calendar/dayEntries';
import { useFollowUps } from '../followUps/useFollowUps';
import { usePlantsById, usePlantsQuery } from '../plants/usePlants';
import { useCareLogsOnDate } from './useCalendarLogs';

const NO_KINDS: EntryKind[] = [];

interface DayRows {
  rows: DayRow[];
  entryCount: number;
  /** A query that is loading or has failed. Until it has data, `rows` is empty. */
  incompleteQuery: UseQueryResult | undefined;
  expandedKinds: EntryKind[];
  toggleGroup: (kind: EntryKind) => void;
}

export function useDayRows(
  date: CalendarDate,
  filter: ResolvedCalendarFilter,
  plannedCare: PlannedCare,
): DayRows {
  const plantsById = usePlantsById();
  const plantsQuery = usePlantsQuery();
  const followUpsQuery = useFollowUps();
  const logsQuery = useCareLogsOnDate(date, filter);
  const incompleteQuery = [plantsQuery, followUpsQuery, logsQuery].find(({ data }) => !data);
  const careLogs = incompleteQuery ? undefined : logsQuery.data;

  const [expansion, setExpansion] = useState({ date, kinds: NO_KINDS });
  const expandedKinds = expansion.date === date ? expansion.kinds : NO_KINDS;

  const entries = useMemo(
    () => (careLogs ? listDayEntries(date, plannedCare, careLogs, plantsById) : []),
    [date, plannedCare, careLogs, plantsById],
  );
  const groupedRows = useMemo(() => groupDayEntries(entries), [entries]);
  const rows = useMemo(
    () => expandGroups(groupedRows, expandedKinds),
    [groupedRows, expandedKinds],
  );

  function toggleGroup(kind: EntryKind): void {
    const kinds = expandedKinds.includes(kind)
      ? expandedKinds.filter((expandedKind) => expandedKind !== kind)
      : [...expandedKinds, kind];
    setExpansion({ date, kinds });
  }

  return { rows, entryCount: entries.length, incompleteQuery, expandedKinds, toggleGroup };
}
