import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Photo } from '../../../utils/domain/photos/photo';
import type { Plant } from '../../../utils/domain/plants/plant';
import type { RootScreenProps } from '../../navigation/routes';
import { PlantName } from '../../shared/PlantName';
import { MeasuredView } from '../../ui/layout/MeasuredView';
import { ScreenFooter } from '../../ui/layout/Screen';
import { BackButton, ScreenHeader } from '../../ui/layout/ScreenHeader';
import { PhotoScreenLoader } from '../PhotoScreenLoader';
import { ShareButton } from '../share/ShareButton';
import { PhotoActions } from './PhotoActions';
import { PhotoCaption } from './PhotoCaption';
import { PhotoPager } from './PhotoPager';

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
  const orderKey = useMemo(() => photos.map(({ id }) => id).join(), [photos]);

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
        trailing={<ShareButton plantId={plant.id} photoIds={[photo.id]} />}
      />
      <MeasuredView testID="viewer-stage" style={styles.stage}>
        {(size) => (
          <PhotoPager
            key={orderKey}
            photos={photos}
            index={index}
            size={size}
            onChange={({ id }) => setPhotoId(id)}
          />
        )}
      </MeasuredView>
      <ScreenFooter>
        <View>
          <PlantName plant={plant} numberOfLines={2} />
          <PhotoCaption photo={photo} />
        </View>
        <PhotoActions
          photo={photo}
          isCover={plant.coverPhotoId === photo.id}
          onDelete={showAdjacentPhoto}
        />
      </ScreenFooter>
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

const styles = StyleSheet.create({ stage: { flex: 1 } });
