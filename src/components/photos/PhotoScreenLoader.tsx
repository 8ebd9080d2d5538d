import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotos } from '../../hooks/photos/usePhotos';
import type { Photo } from '../../utils/domain/photos/photo';
import type { Plant } from '../../utils/domain/plants/plant';
import { PlantLoader } from '../shared/PlantLoader';
import { EmptyState } from '../ui/feedback/EmptyState';
import { QueryFallback } from '../ui/feedback/QueryStates';
import { DarkScheme } from '../ui/layout/DarkScheme';
import { Screen } from '../ui/layout/Screen';
import { BackButton, ScreenHeader } from '../ui/layout/ScreenHeader';

interface PhotoScreenLoaderProps {
  plantId: string;
  /** Restricts `photos` to these. */
  photoIds?: string[];
  minimumPhotoCount: number;
  /** `photos` is ordered newest first. */
  children: (plant: Plant, photos: Photo[]) => ReactElement;
}

/** A screen about a plant's photos. It is dark in both themes. */
export function PhotoScreenLoader({
  plantId,
  photoIds,
  minimumPhotoCount,
  children,
}: PhotoScreenLoaderProps): ReactElement {
  const { t } = useTranslation();
  const query = usePhotos(plantId);
  const photos = photoIds ? query.data?.filter(({ id }) => photoIds.includes(id)) : query.data;

  function renderContent(plant: Plant): ReactElement {
    if (photos && photos.length >= minimumPhotoCount) return children(plant, photos);
    return (
      <>
        <ScreenHeader leading={<BackButton icon="close" />} />
        {photos ? (
          <EmptyState
            growthForm="seedling"
            title={t('photos.emptyTitle')}
            message={t('photos.emptyMessage')}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </>
    );
  }

  return (
    <DarkScheme>
      <PlantLoader plantId={plantId}>
        {(plant) => <Screen>{renderContent(plant)}</Screen>}
      </PlantLoader>
    </DarkScheme>
  );
}
