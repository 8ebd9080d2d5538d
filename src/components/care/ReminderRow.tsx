import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReminderPermission } from '../../hooks/care/useReminderPermission';
import { useEditPlants } from '../../hooks/plants/usePlantCommands';
import { useSettings } from '../../hooks/settings/useSettings';
import type { Plant } from '../../utils/domain/plants/plant';
import { ListRow, SwitchRow } from '../ui/layout/ListRow';

interface ReminderRowProps {
  plant: Plant;
  description: string | undefined;
}

export function ReminderRow({ plant, description }: ReminderRowProps): ReactElement {
  const { t } = useTranslation();
  const { dailySummaryEnabled } = useSettings();
  const { requestPermission } = useReminderPermission();
  const editPlants = useEditPlants();

  function changeReminder(reminderEnabled: boolean): void {
    editPlants.mutate({ plantIds: [plant.id], edit: { reminderEnabled } });
    if (reminderEnabled) requestPermission();
  }

  // The daily summary ignores the plant's own switch.
  return dailySummaryEnabled ? (
    <ListRow
      icon="bell-outline"
      tone="water"
      label={t('settings.dailySummary')}
      description={description}
    />
  ) : (
    <SwitchRow
      icon="bell-outline"
      tone="water"
      label={t('plantForm.remindMe')}
      description={description}
      isOn={plant.reminderEnabled}
      onChange={changeReminder}
    />
  );
}
