import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationFormatter, useLocationPlants } from '../../hooks/locations/useLocations';
import { useIsSelecting } from '../../hooks/stores/useSelectionStore';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout';
import { useToday } from '../../hooks/useToday';
import { filterDuePlants } from '../../utils/domain/care/watering';
import type { RootScreenProps } from '../navigation/routes';
import { PlantSubsetScreen } from '../plants/list/PlantSubsetScreen';
import { IconButton } from '../ui/IconButton';
import { FOOTER_BUTTON_STYLE } from '../ui/layout/ButtonBar';
import { EmptyLocationScreen } from './EmptyLocationScreen';
import { LocationHeader } from './LocationHeader';
import { MoveBackRow } from './MoveBackRow';
import { StartRoundButton } from './StartRoundButton';

export function LocationScreen({ navigation, route }: RootScreenProps<'Location'>): ReactElement {
  const { location } = route.params;
  const { t } = useTranslation();
  const formatLocation = useLocationFormatter();
  const today = useToday();
  const plants = useLocationPlants(location);
  const isSelecting = useIsSelecting();
  const isCompactLayout = useIsCompactLayout();

  if (plants.length === 0) return <EmptyLocationScreen title={formatLocation(location)} />;

  const duePlants = filterDuePlants(plants, today);
  return (
    <PlantSubsetScreen
      plants={plants}
      isLocationHidden
      header={
        <LocationHeader
          location={location}
          plantCount={plants.length}
          dueCount={duePlants.length}
        />
      }
      listHeader={<MoveBackRow plants={plants} isDisabled={isSelecting} />}
      footerButtons={
        <>
          {/* Where it would need a line of its own, "Actions for all" offers the round. */}
          {!isCompactLayout && (
            <IconButton
              icon="camera-outline"
              label={t('photoRound.title')}
              onPress={() =>
                navigation.navigate('PhotoRound', { plantIds: plants.map(({ id }) => id) })
              }
            />
          )}
          {duePlants.length > 0 && (
            <StartRoundButton duePlants={duePlants} style={FOOTER_BUTTON_STYLE} />
          )}
        </>
      }
    />
  );
}
