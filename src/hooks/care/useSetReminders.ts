import { useTranslation } from 'react-i18next';
import { editPlants, type EditPlantsInput } from '../../utils/commands/plants/editPlants';
import { getChangedPlantIds } from '../../utils/domain/undo';
import { useCommand } from '../useCommand';
import { useChangeFeedback } from '../useUndo';
import { useReminderPermission } from './useReminderPermission';

type ReminderEdit = EditPlantsInput & { warning: string | undefined };

/** Returns a function that switches the plants' reminders, and says so if they cannot arrive. */
export function useSetReminders(): (plantIds: string[], isEnabled: boolean) => Promise<void> {
  const { t } = useTranslation();
  const { resolvePermission } = useReminderPermission();
  const showFeedback = useChangeFeedback('edit');
  const { mutate } = useCommand((context, input: ReminderEdit) => editPlants(context, input), {
    writes: 'collection',
    getChangedPlantIds,
    onSuccess: (result, { warning }) =>
      showFeedback(result, warning ? { details: [warning], isWarning: true } : undefined),
  });
  return async (plantIds, isEnabled) => {
    const permission = isEnabled ? await resolvePermission() : 'granted';
    mutate({
      plantIds,
      edit: { reminderEnabled: isEnabled },
      skipsInactive: isEnabled,
      warning: permission === 'granted' ? undefined : t(`reminders.${permission}`),
    });
  };
}
