import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlants } from '../../../hooks/plants/usePlants';
import { useSettings, useUpdateSettings } from '../../../hooks/settings/useSettings';
import { useFormatters } from '../../../hooks/useFormatters';
import { isSameLocation } from '../../../utils/domain/locations/location';
import {
  countPlantsByGenus,
  countPlantsByLocation,
  type PlantFilter,
} from '../../../utils/domain/plants/plantFilter';
import { ChipGroup } from '../../ui/form/ChipGroup';
import type { Option } from '../../ui/Option';
import { Sheet } from '../../ui/sheet/Sheet';

export function FilterSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { collator, formatNumber } = useFormatters();
  const { locationFilter, genusFilter } = useSettings();
  const updateSettings = useUpdateSettings();
  const plants = usePlants();

  function createOptions(counts: [value: string, plantCount: number][]): Option<string>[] {
    return counts
      .sort(([first], [second]) => collator.compare(first, second))
      .map(([value, plantCount]) => ({ value, label: `${value} (${formatNumber(plantCount)})` }));
  }

  function applyFilter(changes: Partial<PlantFilter>): void {
    onClose();
    updateSettings.mutate(changes);
  }

  const locationOptions = createOptions(
    countPlantsByLocation(plants).map(({ location, plantCount }) => [location, plantCount]),
  );
  const genusOptions = createOptions(
    countPlantsByGenus(plants).map(({ genus, plantCount }) => [genus, plantCount]),
  );
  const selectedLocation = locationOptions.find(({ value }) =>
    isSameLocation(value, locationFilter),
  );

  return (
    <Sheet title={t('plants.filter')} onClose={onClose}>
      {locationOptions.length > 0 && (
        <ChipGroup
          label={t('fields.location')}
          options={[{ value: null, label: t('plants.allLocations') }, ...locationOptions]}
          value={selectedLocation?.value ?? null}
          onChange={(location) => applyFilter({ locationFilter: location })}
        />
      )}
      {genusOptions.length > 0 && (
        <ChipGroup
          label={t('plants.genus')}
          options={[{ value: null, label: t('plants.allGenera') }, ...genusOptions]}
          value={genusFilter}
          onChange={(genus) => applyFilter({ genusFilter: genus })}
        />
      )}
    </Sheet>
  );
}
