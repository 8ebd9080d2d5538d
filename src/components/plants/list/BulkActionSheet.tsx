import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReminderPermission } from '../../../hooks/care/useReminderPermission';
import { useSetReminders } from '../../../hooks/care/useSetReminders';
import type { BulkEditKind } from '../../navigation/routes';
import type { IconName } from '../../ui/Icon';
import { type MenuAction, MenuSheet } from '../../ui/sheet/MenuSheet';

interface BulkActionSheetProps {
  plantIds: string[];
  onSnooze: () => void;
  onClose: () => void;
}

export function BulkActionSheet({
  plantIds,
  onSnooze,
  onClose,
}: BulkActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permission } = useReminderPermission();
  const setReminders = useSetReminders();

  function createEditAction(kind: BulkEditKind, icon: IconName): MenuAction {
    return {
      icon,
      label: t(`bulk.${kind}`),
      onPress: () => navigation.navigate('BulkEdit', { plantIds, kind }),
    };
  }

  return (
    <MenuSheet
      title={t('plants.count', { count: plantIds.length })}
      actions={[
        {
          icon: 'notebook-edit-outline',
          label: t('bulk.logCare'),
          onPress: () => navigation.navigate('CareLogForm', { plantIds }),
        },
        { icon: 'alarm-snooze', label: t('snooze.title'), onPress: onSnooze },
        createEditAction('location', 'map-marker-outline'),
        createEditAction('status', 'sprout-outline'),
        createEditAction('intervals', 'calendar-sync-outline'),
        {
          icon: 'bell-outline',
          label: t('bulk.remindersOn'),
          description: permission === 'denied' ? t('reminders.denied') : undefined,
          onPress: () => void setReminders(plantIds, true),
        },
        {
          icon: 'bell-off-outline',
          label: t('bulk.remindersOff'),
          onPress: () => void setReminders(plantIds, false),
        },
        {
          icon: 'qrcode',
          label: t('labels.title'),
          onPress: () => navigation.navigate('Labels', { plantIds }),
        },
      ]}
      onClose={onClose}
    />
  );
}
