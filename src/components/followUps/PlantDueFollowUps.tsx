import type { ReactElement } from 'react';

import { useHasFollowUpError, usePlantFollowUpGroups } from '../../hooks/followUps/useFollowUps';
import { useToday } from '../../hooks/useToday';
import { PagedRowCard } from '../ui/layout/PagedRowCard';
import { FollowUpErrorNotice } from './FollowUpErrorNotice';
import { FollowUpRow } from './FollowUpRow';

/** The plant's due follow-ups, which show above its tabs. Later ones are in its care log. */
export function PlantDueFollowUps({ plantId }: { plantId: string }): ReactElement | null {
  const today = useToday();
  const groups = usePlantFollowUpGroups(plantId).filter(({ dueDate }) => dueDate <= today);
  const hasError = useHasFollowUpError();
  if (hasError) return <FollowUpErrorNotice />;
  if (groups.length === 0) return null;
  return (
    <PagedRowCard
      items={groups}
      renderRow={(group) => <FollowUpRow key={group.key} isOnPlantScreen group={group} />}
    />
  );
}
