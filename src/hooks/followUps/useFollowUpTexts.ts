import { useTranslation } from 'react-i18next';

import {
  type FollowUpGroup,
  listRepeatDayCounts,
} from '../../utils/domain/followUps/followUpGroups';
import { getFullName } from '../../utils/domain/plants/plant';
import { joinDetails } from '../../utils/localization/joinDetails';
import { usePlantFormatters } from '../plants/usePlantFormatters';
import { usePlants } from '../plants/usePlants';
import { useFormatters } from '../useFormatters';
import { useToday } from '../useToday';

interface FollowUpTexts {
  title: string;
  dateText: string;
  overdueText: string | null;
  /** Empty unless a follow-up of the group repeats. */
  intervalText: string;
  /** Names a single plant, and counts several. */
  plantsText: string;
}

export function useFollowUpTexts(group: FollowUpGroup): FollowUpTexts {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { describeDueDate } = usePlantFormatters();
  const today = useToday();
  const plants = usePlants();
  const { type, dueDate, plantIds } = group;
  const singlePlant = plantIds.length === 1 && plants.find(({ id }) => id === plantIds[0]);
  return {
    title: t(`followUps.action.${type}`),
    dateText: dueDate === today ? t('common.today') : formatDate(dueDate, 'dayMonth'),
    overdueText: dueDate < today ? describeDueDate(dueDate) : null,
    intervalText: joinDetails(
      listRepeatDayCounts(group).map((count) => t('followUps.interval', { count })),
    ),
    plantsText: singlePlant
      ? getFullName(singlePlant)
      : t('plants.count', { count: plantIds.length }),
  };
}
