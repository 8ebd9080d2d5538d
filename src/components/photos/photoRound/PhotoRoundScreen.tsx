import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoRound } from '../../../hooks/photos/photoRound/usePhotoRound';
import { usePlants } from '../../../hooks/plants/usePlants';
import { useScreenQueryPause } from '../../../hooks/stores/useQueryPauseStore';
import { useFormatters } from '../../../hooks/useFormatters';
import { sortPlantsForRound } from '../../../utils/domain/photos/roundPlants';
import type { RootScreenProps } from '../../navigation/routes';
import { DarkScheme } from '../../ui/layout/DarkScheme';
import { Screen } from '../../ui/layout/Screen';
import { CameraStep } from './CameraStep';
import { EmptyRound } from './EmptyRound';
import { RoundOverview } from './RoundOverview';

/** Opens only from screens that show plants, so the plants have loaded. */
export function PhotoRoundScreen({ route }: RootScreenProps<'PhotoRound'>): ReactElement {
  const { t } = useTranslation();
  const { collator } = useFormatters();
  const allPlants = usePlants();
  // The order is fixed at the start, so that an edit of a plant cannot change it.
  const [plantIds] = useState(() => {
    const chosenIds = new Set(route.params.plantIds);
    const chosenPlants = allPlants.filter(({ id }) => chosenIds.has(id));
    return sortPlantsForRound(chosenPlants, collator).map(({ id }) => id);
  });
  const round = usePhotoRound(plantIds);
  const plant = round.plants.find(({ id }) => id === round.step?.plantId);
  const title = plantIds.length === 1 ? t('photos.add') : t('photoRound.title');
  useScreenQueryPause();

  function renderContent(): ReactElement {
    if (plant) return <CameraStep title={title} round={round} plant={plant} />;
    return round.plants.length > 0 ? <RoundOverview title={title} round={round} /> : <EmptyRound />;
  }

  return (
    <DarkScheme>
      <Screen>{renderContent()}</Screen>
    </DarkScheme>
  );
}
