import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { Photo } from '../../utils/domain/photos/photo';
import type { Plant } from '../../utils/domain/plants/plant';
import type { RootScreenProps } from '../navigation/routes';
import { BackButton, ScreenHeader } from '../ui/layout/ScreenHeader';
import { PhotoActions } from './PhotoActions';
import { PhotoPager } from './PhotoPager';
import { PhotoScreenLoader } from './PhotoScreenLoader';

interface PhotoViewerProps {
  plant: Plant;
  photos: Photo[];
  initialPhotoId: string;
}

function PhotoViewer({ plant, photos, initialPhotoId }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const index = Math.max(
    0,
    photos.findIndex(({ id }) => id === photoId),
  );
  const photo = photos[index] as Photo;

  function showAdjacentPhoto(): void {
    const adjacentPhoto = photos[index + 1] ?? photos[index - 1];
    if (adjacentPhoto) setPhotoId(adjacentPhoto.id);
    else navigation.goBack();
  }

  return (
    <>
      <ScreenHeader
        title={formatDate(photo.takenAt, 'long')}
        subtitle={t('photos.position', { current: index + 1, total: photos.length })}
        leading={<BackButton icon="close" />}
      />
      <PhotoPager photos={photos} index={index} onChange={({ id }) => setPhotoId(id)} />
      <PhotoActions
        photo={photo}
        isCover={plant.coverPhotoId === photo.id}
        onDelete={showAdjacentPhoto}
      />
    </>
  );
}

export function PhotoViewerScreen({ route }: RootScreenProps<'PhotoViewer'>): ReactElement {
  const { plantId, photoId } = route.params;
  return (
    <PhotoScreenLoader plantId={plantId} minimumPhotoCount={1}>
      {(plant, photos) => <PhotoViewer plant={plant} photos={photos} initialPhotoId={photoId} />}
    </PhotoScreenLoader>
  );
}
