import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoSorting } from '../../hooks/photoSorting/usePhotoSorting';
import { useToday } from '../../hooks/useToday';
import { DatePicker } from '../ui/form/DateTimePicker';
import { IconButton } from '../ui/IconButton';
import { MenuSheet } from '../ui/sheet/MenuSheet';

/** What can be done with the selected photos, other than giving them to a plant. */
export function SelectionActions({ sorting }: { sorting: PhotoSorting }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [openDialog, setOpenDialog] = useState<'menu' | 'date' | null>(null);
  const { selectedPhotos, selectedUris, dispatch, sortSelection } = sorting;
  const lastSelectedUri = [...selectedUris].at(-1);
  const photo = selectedPhotos.find(({ uri }) => uri === lastSelectedUri);

  if (!photo) return null;
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common.more')}
        onPress={() => setOpenDialog('menu')}
      />
      {openDialog === 'menu' && (
        <MenuSheet
          title={t('selection.count', { count: selectedPhotos.length })}
          actionGroups={[
            [
              {
                icon: 'arrow-expand',
                label: t('photoSorting.enlarge'),
                onPress: () => navigation.navigate('SortingPhoto', { photo }),
              },
              {
                icon: 'calendar-edit',
                label: t('photos.changeDate'),
                onPress: () => setOpenDialog('date'),
              },
              {
                icon: 'image-off-outline',
                label: t('photoSorting.leaveOut'),
                onPress: () => sortSelection(null),
              },
              {
                icon: 'checkbox-multiple-blank-circle-outline',
                label: t('selection.deselectAll'),
                onPress: () => dispatch({ type: 'deselected' }),
              },
            ],
          ]}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'date' && (
        <DatePicker
          title={t('photos.changeDate')}
          value={photo.takenAt ?? today}
          maximumDate={today}
          onChange={(takenAt) => dispatch({ type: 'dated', takenAt })}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}
