import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlantsWithIds } from '../../hooks/plants/usePlants';
import { Button } from '../ui/Button';
import { Notice } from '../ui/feedback/Notice';

/** Offers "Sort photos" while any plant of `importedPlantIds` has no photo. */
export function PhotoSortingOffer({
  importedPlantIds,
}: {
  importedPlantIds: string[];
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plants = usePlantsWithIds(importedPlantIds);
  if (plants.every(({ coverPhotoId }) => coverPhotoId !== null)) return null;
  return (
    <Notice icon="image-multiple-outline" title={t('photoSorting.offer')}>
      <Button
        variant="text"
        label={t('photoSorting.title')}
        onPress={() => navigation.navigate('SortPhotos')}
      />
    </Notice>
  );
}
