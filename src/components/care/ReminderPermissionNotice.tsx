import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasReminders } from '../../hooks/care/useHasReminders';
import { useReminderPermission } from '../../hooks/care/useReminderPermission';
import { Button } from '../ui/Button';
import { Notice } from '../ui/feedback/Notice';
import { SystemSettingsButton } from '../ui/SystemSettingsButton';

/** Explains why reminders cannot arrive. Renders nothing when they can. */
export function ReminderPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, requestPermission } = useReminderPermission();
  switch (permission) {
    case 'denied':
      return (
        <Notice icon="bell-off-outline" tone="warning" title={t('reminders.denied')}>
          <SystemSettingsButton />
        </Notice>
      );
    case 'undetermined':
      return (
        <Notice icon="bell-outline" tone="warning" title={t('reminders.undetermined')}>
          <Button
            variant="text"
            tone="warning"
            label={t('reminders.allow')}
            onPress={requestPermission}
          />
        </Notice>
      );
    default:
      return null;
  }
}

/** Asks for permission for reminders that were switched on elsewhere, such as on an old phone. */
export function ReminderPermissionPrompt(): ReactElement | null {
  const hasReminders = useHasReminders();
  const { permission } = useReminderPermission();
  return permission === 'undetermined' && hasReminders ? <ReminderPermissionNotice /> : null;
}
