import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SORTING_PHOTO_COUNT } from '../../constants/photos';
import { useIndexedPlants } from '../../hooks/plants/usePlantSearch';
import type { RootScreenProps } from '../navigation/routes';
import { EmptyState } from '../ui/feedback/EmptyState';
import { Screen } from '../ui/layout/Screen';
import { BackButton, ScreenHeader } from '../ui/layout/ScreenHeader';
import { ChoosePhotosButton } from './ChoosePhotosButton';
import { SortingSession } from './SortingSession';

function SortingIntroduction(): ReactElement {
  const { t } = useTranslation();
  // Builds the index for file name matches while the user picks, so that the grid need not.
  useIndexedPlants(true);
  return (
    <>
      <ScreenHeader title={t('photoSorting.title')} leading={<BackButton icon="close" />} />
      <EmptyState
        title={t('photoSorting.introTitle')}
        message={t('photoSorting.introMessage', { maximum: MAX_SORTING_PHOTO_COUNT })}
      >
        <ChoosePhotosButton label={t('photoSorting.choose')} />
      </EmptyState>
    </>
  );
}

/** Opens only after the plants have loaded. Each pick starts a new session. */
export function SortPhotosScreen({ route }: RootScreenProps<'SortPhotos'>): ReactElement {
  const photos = route.params?.photos;
  return (
    <Screen>
      {photos ? (
        <SortingSession key={photos[0]?.uri} sessionPhotos={photos} />
      ) : (
        <SortingIntroduction />
      )}
    </Screen>
  );
}
