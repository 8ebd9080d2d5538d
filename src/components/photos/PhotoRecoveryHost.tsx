import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAddPhotos } from '../../hooks/photos/useAddPhotos';
import { usePhotoRecovery } from '../../hooks/photos/usePhotoPicker';
import { useStartPhotoSorting } from '../../hooks/photoSorting/useStartPhotoSorting';
import { useToast } from '../../hooks/ui/useToast';

/** Restores the screen and the photos of a pick during which Android restarted the app. */
export function PhotoRecoveryHost(): null {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { showWarning } = useToast();
  const addPhotos = useAddPhotos();
  const startSorting = useStartPhotoSorting();

  usePhotoRecovery(({ target, photos, isCaptureMissing }) => {
    if (isCaptureMissing) showWarning(t('photos.cameraInterrupted'));
    if ('isSorting' in target) {
      startSorting.mutate(photos);
      return;
    }
    if ('plantId' in target) {
      navigation.navigate('PlantDetail', target);
      if (photos.length > 0) addPhotos(target.plantId, photos);
      return;
    }
    if ('logDraft' in target) {
      const { logDraft } = target;
      const [plantId] = logDraft.plantIds;
      if (plantId) navigation.navigate('PlantDetail', { plantId });
      navigation.navigate('CareLogForm', {
        ...logDraft,
        photos: [...(logDraft.photos ?? []), ...photos],
      });
      return;
    }
    const { draft } = target;
    if (draft.plantId) navigation.navigate('PlantDetail', { plantId: draft.plantId });
    navigation.navigate('PlantForm', { ...draft, photos: [...(draft.photos ?? []), ...photos] });
  });

  return null;
}
