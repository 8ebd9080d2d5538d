import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../../constants/theme';
import { useDeletePhoto, useSetCoverPhoto, useSetPhotoDate } from '../../../hooks/photos/usePhotos';
import { useConfirmation } from '../../../hooks/ui/useConfirmation';
import { useToday } from '../../../hooks/useToday';
import type { Photo } from '../../../utils/domain/photos/photo';
import { DatePicker } from '../../ui/form/DateTimePicker';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface PhotoActionProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  isSelected?: boolean;
  onPress: () => void;
}

function PhotoAction({
  icon,
  label,
  color = 'text',
  isSelected,
  onPress,
}: PhotoActionProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.action}
    >
      <Icon name={icon} size={24} color={color} />
      <Text variant="badge" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface PhotoActionsProps {
  photo: Photo;
  isCover: boolean;
  /** Called after the confirmation, before the photo disappears. */
  onDelete: () => void;
}

export function PhotoActions({ photo, isCover, onDelete }: PhotoActionsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const requestConfirmation = useConfirmation();
  const setCoverPhoto = useSetCoverPhoto();
  const setPhotoDate = useSetPhotoDate();
  const deletePhoto = useDeletePhoto();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('photos.deleteTitle'),
      message: t('common.cannotUndo'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      onDelete();
      deletePhoto.mutate(photo.id);
    }
  }

  return (
    <>
      <View style={styles.actions}>
        <PhotoAction
          icon={isCover ? 'star' : 'star-outline'}
          label={isCover ? t('photos.cover') : t('photos.setCover')}
          color={isCover ? 'primary' : 'text'}
          isSelected={isCover}
          onPress={() => setCoverPhoto.mutate(photo.id)}
        />
        <PhotoAction
          icon="calendar-edit"
          label={t('photos.changeDate')}
          onPress={() => setIsPickerOpen(true)}
        />
        <PhotoAction
          icon="trash-can-outline"
          label={t('common.delete')}
          color="danger"
          onPress={() => void confirmDeletion()}
        />
      </View>
      {isPickerOpen && (
        <DatePicker
          title={t('photos.changeDate')}
          value={photo.takenAt}
          maximumDate={today}
          onChange={(takenAt) => setPhotoDate.mutate({ photoId: photo.id, takenAt })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1, alignItems: 'center', gap: 4, paddingVertical: 4 },
});
