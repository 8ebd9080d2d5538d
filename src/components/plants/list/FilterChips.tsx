import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PLANT_STATUSES } from '../../../constants/plants';
import { usePlants } from '../../../hooks/plants/usePlants';
import { useSettings, useUpdateSettings } from '../../../hooks/settings/useSettings';
import { useFormatters } from '../../../hooks/useFormatters';
import type { PlantStatus } from '../../../utils/domain/plants/plant';
import { countPlantsByLocation } from '../../../utils/domain/plants/plantFilter';
import { Chip } from '../../ui/Chip';
import { ChipScroller } from '../../ui/ChipScroller';
import { OptionSheet } from '../../ui/sheet/OptionSheet';

function LocationSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { collator } = useFormatters();
  const { locationFilter } = useSettings();
  const updateSettings = useUpdateSettings();
  const locationOptions = countPlantsByLocation(usePlants())
    .sort((first, second) => collator.compare(first.location, second.location))
    .map(({ location, plantCount }) => ({
      value: location,
      label: location,
      description: t('plants.count', { count: plantCount }),
    }));
  return (
    <OptionSheet
      title={t('fields.location')}
      options={[{ value: null, label: t('plants.allLocations') }, ...locationOptions]}
      value={locationFilter}
      onChange={(location) => updateSettings.mutate({ locationFilter: location })}
      onClose={onClose}
    />
  );
}

export function FilterChips(): ReactElement {
  const { t } = useTranslation();
  const { statusFilter, locationFilter } = useSettings();
  const updateSettings = useUpdateSettings();
  const hasLocations = usePlants().some(({ location }) => location !== null);
  const [isLocationSheetOpen, setIsLocationSheetOpen] = useState(false);

  function toggleStatus(status: PlantStatus): void {
    updateSettings.mutate({
      statusFilter: statusFilter.includes(status)
        ? statusFilter.filter((otherStatus) => otherStatus !== status)
        : [...statusFilter, status],
    });
  }

  return (
    <ChipScroller>
      {(hasLocations || locationFilter !== null) && (
        <Chip
          hasMenu
          icon="map-marker-outline"
          label={locationFilter ?? t('fields.location')}
          isSelected={locationFilter !== null}
          onPress={() => setIsLocationSheetOpen(true)}
        />
      )}
      <Chip
        role="checkbox"
        label={t('plants.allStatuses')}
        isSelected={statusFilter.length === 0}
        onPress={() => updateSettings.mutate({ statusFilter: [] })}
      />
      {PLANT_STATUSES.map((status) => (
        <Chip
          key={status}
          role="checkbox"
          label={t(`status.${status}`)}
          isSelected={statusFilter.includes(status)}
          onPress={() => toggleStatus(status)}
        />
      ))}
      {isLocationSheetOpen && <LocationSheet onClose={() => setIsLocationSheetOpen(false)} />}
    </ChipScroller>
  );
}
