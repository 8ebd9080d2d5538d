import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWaterPlantsWithUndo } from '../../hooks/care/useWaterPlants';
import { useLocationFormatter, useLocationPlants } from '../../hooks/locations/useLocations';
import { useSettings } from '../../hooks/settings/useSettings';
import { endSelection, useIsSelecting } from '../../hooks/stores/useSelectionStore';
import { useBackButton } from '../../hooks/ui/useBackButton';
import { useToday } from '../../hooks/useToday';
import { isPlantResting } from '../../utils/domain/care/snooze';
import { filterDuePlants, getPlannedWateringDate } from '../../utils/domain/care/watering';
import type { RootScreenProps } from '../navigation/routes';
import { BulkActionsButton } from '../plants/list/BulkActionsButton';
import { PlantRow } from '../plants/list/PlantRow';
import { SelectionBar } from '../plants/list/SelectionBar';
import { SelectionHeader } from '../plants/list/SelectionHeader';
import { getSegmentPosition } from '../ui/layout/Card';
import { List } from '../ui/layout/List';
import { Screen } from '../ui/layout/Screen';
import { EmptyLocationScreen } from './EmptyLocationScreen';
import { FOOTER_BUTTON_STYLE, LocationFooter } from './LocationFooter';
import { LocationHeader } from './LocationHeader';
import { MoveBackRow } from './MoveBackRow';
import { StartRoundButton } from './StartRoundButton';

/** The plants of one location, with the actions for all of them or for a selection. */
export function LocationScreen({ route }: RootScreenProps<'Location'>): ReactElement {
  const { location } = route.params;
  const { t } = useTranslation();
  const formatLocation = useLocationFormatter();
  const settings = useSettings();
  const today = useToday();
  const plants = useLocationPlants(location);
  const waterPlants = useWaterPlantsWithUndo();
  const isSelecting = useIsSelecting();

  useBackButton(useIsFocused() && isSelecting, endSelection);
  // The plant list shares the selection, and must not inherit the one made here.
  useEffect(() => endSelection, []);

  if (plants.length === 0) return <EmptyLocationScreen title={formatLocation(location)} />;

  const duePlants = filterDuePlants(plants, today);
  return (
    <Screen>
      {isSelecting ? (
        <SelectionHeader sections={[{ key: 'all', plants }]} />
      ) : (
        <LocationHeader
          location={location}
          plantCount={plants.length}
          dueCount={duePlants.length}
        />
      )}
      <List
        data={plants}
        keyExtractor={({ id }) => id}
        renderItem={({ item: plant, index }) => (
          <PlantRow
            plant={plant}
            plannedDate={getPlannedWateringDate(plant, today, settings)}
            isResting={isPlantResting(plant, today, settings)}
            sectionKey="all"
            extraField={null}
            isLocationHidden
            onWater={waterPlants}
            {...getSegmentPosition(index, plants.length)}
          />
        )}
        ListHeaderComponent={<MoveBackRow plants={plants} isDisabled={isSelecting} />}
      />
      {isSelecting ? (
        <SelectionBar />
      ) : (
        <LocationFooter>
          {duePlants.length > 0 && (
            <StartRoundButton duePlants={duePlants} style={FOOTER_BUTTON_STYLE} />
          )}
          <BulkActionsButton
            plantIds={plants.map(({ id }) => id)}
            label={t('locations.actionsForAll')}
            style={FOOTER_BUTTON_STYLE}
          />
        </LocationFooter>
      )}
    </Screen>
  );
}
