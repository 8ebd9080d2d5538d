import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasReminders } from '../../hooks/care/useHasReminders';
import { useReminderPermission } from '../../hooks/care/useReminderPermission';
import { useSettings, useUpdateSettings } from '../../hooks/settings/useSettings';
import { useFormatters } from '../../hooks/useFormatters';
import { ReminderPermissionNotice } from '../care/ReminderPermissionNotice';
import { TimePicker } from '../ui/form/DateTimePicker';
import { RowCard } from '../ui/layout/Card';
import { ListRow, SwitchRow } from '../ui/layout/ListRow';
import { Section } from '../ui/layout/Section';

export function WateringSettingsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const { reminderHour, reminderMinute, dailySummaryEnabled, seasonMode } = useSettings();
  const updateSettings = useUpdateSettings();
  const hasReminders = useHasReminders();
  const { requestPermission } = useReminderPermission();
  const [isTimePickerOpen, setIsTimePickerOpen] = useState(false);
  const reminderTime = { hour: reminderHour, minute: reminderMinute };

  function changeDailySummary(isEnabled: boolean): void {
    updateSettings.mutate((settings) => ({ dailySummaryEnabled: !settings.dailySummaryEnabled }));
    if (isEnabled) requestPermission();
  }

  return (
    <Section label={t('plantForm.wateringTitle')}>
      <RowCard>
        <ListRow
          icon="bell-outline"
          label={t('settings.reminderTime')}
          value={formatTime(reminderTime)}
          onPress={() => setIsTimePickerOpen(true)}
        />
        <SwitchRow
          icon="format-list-checks"
          label={t('settings.dailySummary')}
          description={t('settings.dailySummaryHint')}
          isOn={dailySummaryEnabled}
          onChange={changeDailySummary}
        />
        <ListRow
          icon="earth"
          label={t('seasons.title')}
          value={t(`seasons.shortModes.${seasonMode}`)}
          onPress={() => navigation.navigate('Seasons')}
        />
      </RowCard>
      {hasReminders && <ReminderPermissionNotice />}
      {isTimePickerOpen && (
        <TimePicker
          title={t('settings.reminderTime')}
          value={reminderTime}
          onChange={({ hour, minute }) =>
            updateSettings.mutate({ reminderHour: hour, reminderMinute: minute })
          }
          onClose={() => setIsTimePickerOpen(false)}
        />
      )}
    </Section>
  );
}
