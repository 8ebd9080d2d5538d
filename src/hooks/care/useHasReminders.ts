import { isActiveStatus } from '../../utils/domain/plants/plant';
import { usePlants } from '../plants/usePlants';
import { useSettings } from '../settings/useSettings';

/** True when the user has switched on any notification. */
export function useHasReminders(): boolean {
  const plants = usePlants();
  const { dailySummaryEnabled } = useSettings();
  return (
    dailySummaryEnabled ||
    plants.some(({ reminderEnabled, status }) => reminderEnabled && isActiveStatus(status))
  );
}
