import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMovePlantsBack } from '../../hooks/locations/useLocationCommands';
import { useLocationFormatter } from '../../hooks/locations/useLocations';
import { usePlantsWithIds } from '../../hooks/plants/usePlants';
import { useFormatters } from '../../hooks/useFormatters';
import { toggleSetValue } from '../../utils/common/toggleSetValue';
import {
  canMoveBack,
  groupByMoveBackDestination,
} from '../../utils/domain/locations/locationChange';
import { Button } from '../ui/Button';
import { SwitchRow } from '../ui/layout/ListRow';
import { Sheet } from '../ui/sheet/Sheet';
import { SheetRows } from '../ui/sheet/SheetRows';
import { Text } from '../ui/Text';

interface MoveBackSheetProps {
  plantIds: string[];
  onClose: () => void;
}

/** Shows where the plants will go. A destination can be switched off, for a permanent move. */
export function MoveBackSheet({ plantIds, onClose }: MoveBackSheetProps): ReactElement {
  const { t } = useTranslation();
  const { collator } = useFormatters();
  const formatLocation = useLocationFormatter();
  const movePlantsBack = useMovePlantsBack();
  const plants = usePlantsWithIds(plantIds);
  const [excludedLocations, setExcludedLocations] = useState(new Set<string | null>());
  const groups = groupByMoveBackDestination(plants, collator);
  const movingPlants = groups.flatMap((group) =>
    excludedLocations.has(group.location) ? [] : group.plants,
  );

  function confirmMove(): void {
    onClose();
    // `movePlantsBack` skips `unmovablePlants`, and its toast gives the reason.
    const unmovablePlants = plants.filter((plant) => !canMoveBack(plant));
    movePlantsBack.mutate([...movingPlants, ...unmovablePlants].map(({ id }) => id));
  }

  return (
    <Sheet title={t('locations.moveBack')} onClose={onClose}>
      <Text color="textSecondary">{t('locations.moveBackMessage')}</Text>
      <SheetRows>
        {groups.map((group) => (
          <SwitchRow
            key={group.location ?? ''}
            icon="map-marker-outline"
            label={formatLocation(group.location)}
            description={t('plants.count', { count: group.plants.length })}
            isOn={!excludedLocations.has(group.location)}
            onChange={() => setExcludedLocations(toggleSetValue(excludedLocations, group.location))}
          />
        ))}
      </SheetRows>
      <Button
        label={t('locations.moveBackCount', { count: movingPlants.length })}
        isDisabled={movingPlants.length === 0}
        onPress={confirmMove}
      />
    </Sheet>
  );
}
