import { isActiveStatus } from '../../utils/domain/plants/plant';
import { useFollowUps } from '../followUps/useFollowUps';
import { usePlants } from '../plants/usePlants';
import { useSettings } from '../settings/useSettings';

/** True when the user has switched on any notification or has a follow-up. */
export function useHasReminders(): boolean {
  const plants = usePlants();
  const { dailySummaryEnabled } = useSettings();
  const { data: followUps = [] } = useFollowUps();
  return (
    followUps.length > 0 ||
    dailySummaryEnabled ||
    plants.some(({ reminderEnabled, status }) => reminderEnabled && isActiveStatus(status))
  );
}
