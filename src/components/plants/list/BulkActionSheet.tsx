import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReminderPermission } from '../../../hooks/care/useReminderPermission';
import { useSetReminders } from '../../../hooks/care/useSetReminders';
import { usePlantsWithIds } from '../../../hooks/plants/usePlants';
import { canMoveBack } from '../../../utils/domain/locations/locationChange';
import type { BulkEditKind } from '../../navigation/routes';
import type { IconName } from '../../ui/Icon';
import { type MenuAction, MenuSheet } from '../../ui/sheet/MenuSheet';

interface BulkActionSheetProps {
  plantIds: string[];
  /** Omitted where a button beside the sheet's own waters the plants. */
  onWater?: () => void;
  onSnooze: () => void;
  onMoveBack: () => void;
  onClose: () => void;
}

export function BulkActionSheet({
  plantIds,
  onWater,
  onSnooze,
  onMoveBack,
  onClose,
}: BulkActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permission } = useReminderPermission();
  const setReminders = useSetReminders();
  const plants = usePlantsWithIds(plantIds);
  const waterActions: MenuAction[] = onWater
    ? [{ icon: 'water', label: t('watering.waterAll'), onPress: onWater }]
    : [];
  const moveBackAction: MenuAction = {
    icon: 'arrow-u-left-top',
    label: t('locations.moveBack'),
    onPress: onMoveBack,
  };
  const remindersOnAction: MenuAction = {
    icon: 'bell-outline',
    label: t('bulk.remindersOn'),
    description: permission === 'denied' ? t('reminders.denied') : undefined,
    onPress: () => void setReminders(plantIds, true),
  };
  const remindersOffAction: MenuAction = {
    icon: 'bell-off-outline',
    label: t('bulk.remindersOff'),
    onPress: () => void setReminders(plantIds, false),
  };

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
      actionGroups={[
        [
          ...waterActions,
          {
            icon: 'plus',
            label: t('careLog.add'),
            onPress: () => navigation.navigate('CareLogForm', { plantIds }),
          },
          { icon: 'alarm-snooze', label: t('snooze.title'), onPress: onSnooze },
          {
            icon: 'camera-outline',
            label: t('photoRound.title'),
            onPress: () => navigation.navigate('PhotoRound', { plantIds }),
          },
        ],
        [
          createEditAction('location', 'map-marker-outline'),
          ...(plants.some(canMoveBack) ? [moveBackAction] : []),
          {
            icon: 'tag-outline',
            label: t('fields.tags'),
            onPress: () => navigation.navigate('EditTags', { plantIds }),
          },
          createEditAction('status', 'list-status'),
          createEditAction('intervals', 'calendar-sync-outline'),
          ...(plants.some(({ reminderEnabled }) => !reminderEnabled) ? [remindersOnAction] : []),
          ...(plants.some(({ reminderEnabled }) => reminderEnabled) ? [remindersOffAction] : []),
        ],
        [
          {
            icon: 'qrcode',
            label: t('labels.title'),
            onPress: () => navigation.navigate('Labels', { plantIds }),
          },
          {
            icon: 'export-variant',
            label: t('shareList.title'),
            onPress: () => navigation.navigate('ShareList', { plantIds }),
          },
        ],
      ]}
      onClose={onClose}
    />
  );
}
