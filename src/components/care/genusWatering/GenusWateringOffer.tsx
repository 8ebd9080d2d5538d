import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlantsWithIds } from '../../../hooks/plants/usePlants';
import { hasIntervals } from '../../../utils/domain/care/watering';
import { isActiveStatus } from '../../../utils/domain/plants/plant';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/feedback/Notice';

/** Offers "Set watering" while any living plant of `importedPlantIds` has no intervals. */
export function GenusWateringOffer({
  importedPlantIds,
}: {
  importedPlantIds: string[];
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plantIds = usePlantsWithIds(importedPlantIds)
    .filter((plant) => isActiveStatus(plant.status) && !hasIntervals(plant))
    .map(({ id }) => id);
  if (plantIds.length === 0) return null;
  return (
    <Notice icon="water" tone="water" title={t('genusWatering.offer', { count: plantIds.length })}>
      <Button
        variant="text"
        tone="water"
        label={t('genusWatering.title')}
        onPress={() => navigation.navigate('GenusWatering', { plantIds })}
      />
    </Notice>
  );
}
