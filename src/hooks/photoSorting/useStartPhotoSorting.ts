import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MAX_SORTING_PHOTO_COUNT } from '../../constants/photos';
import { prepareSortingPhotos } from '../../utils/commands/photoSorting/sortingFiles';
import type { LibraryPhoto, SortingPhoto } from '../../utils/domain/photoSorting/libraryPhoto';
import { useToast } from '../ui/useToast';
import { type Mutation, useCommand } from '../useCommand';

/** Opens the sorting screen with picked photos, in place of those that it holds. */
export function useStartPhotoSorting(): Mutation<LibraryPhoto[], SortingPhoto[]> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showWarning } = useToast();
  return useCommand(prepareSortingPhotos, {
    writes: 'none',
    onSuccess: (photos, pickedPhotos) => {
      navigation.navigate('SortPhotos', { photos });
      if (pickedPhotos.length > photos.length) {
        showWarning(t('photoSorting.tooMany', { maximum: MAX_SORTING_PHOTO_COUNT }));
      }
    },
  });
}
