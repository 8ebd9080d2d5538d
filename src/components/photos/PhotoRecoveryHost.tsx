import { useNavigation } from '@react-navigation/native';
import { useAddPhotos } from '../../hooks/photos/useAddPhotos';
import { usePhotoRecovery } from '../../hooks/photos/usePhotoPicker';

/** Returns to where the user was when Android restarted the app behind the camera. */
export function PhotoRecoveryHost(): null {
  const navigation = useNavigation();
  const addPhotos = useAddPhotos();

  usePhotoRecovery(({ target, photos }) => {
    if ('plantId' in target) {
      navigation.navigate('PlantDetail', target);
      addPhotos(target.plantId, photos);
      return;
    }
    const { draft } = target;
    if (draft.plantId) navigation.navigate('PlantDetail', { plantId: draft.plantId });
    navigation.navigate('PlantForm', { ...draft, photos: [...(draft.photos ?? []), ...photos] });
  });

  return null;
}
