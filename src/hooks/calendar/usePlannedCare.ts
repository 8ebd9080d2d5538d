import { useMemo } from 'react';
import {
  filterFollowUps,
  includesCareType,
  type ResolvedCalendarFilter,
} from '../../utils/domain/calendar/calendarFilter';
import type { PlannedCare } from '../../utils/domain/calendar/dayEntries';
import { groupPlantsByWateringDate } from '../../utils/domain/care/watering';
import { groupFollowUpsByDate } from '../../utils/domain/followUps/followUpGroups';
import { useFollowUps } from '../followUps/useFollowUps';
import { useSettings } from '../settings/useSettings';
import { useToday } from '../useToday';

export function usePlannedCare(filter: ResolvedCalendarFilter): PlannedCare {
  const followUps = useFollowUps().data;
  const settings = useSettings();
  const today = useToday();
  return useMemo(() => {
    const plantsToWater = includesCareType(filter, 'watering') ? filter.plants : [];
    return {
      duePlantsByDate: groupPlantsByWateringDate(plantsToWater, today, settings),
      followUpsByDate: groupFollowUpsByDate(filterFollowUps(followUps ?? [], filter), today),
    };
  }, [filter, followUps, today, settings]);
}
