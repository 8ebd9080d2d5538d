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
import { isSameTag } from '../../../utils/domain/tags/tag';
import { groupPlantsByTag } from '../../../utils/domain/tags/tagGroups';
import { ChipGroup } from '../../ui/form/ChipGroup';
import type { Option } from '../../ui/Option';
import { Sheet } from '../../ui/sheet/Sheet';

/** More would push the genera out of view. */
const INITIAL_TAG_CHIP_COUNT = 10;

type ValueCount = [value: string, plantCount: number];

export function FilterSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { collator, formatNumber } = useFormatters();
  const { locationFilter, genusFilter, tagFilter } = useSettings();
  const updateSettings = useUpdateSettings();
  const plants = usePlants();

  function createOption([value, plantCount]: ValueCount): Option<string> {
    return { value, label: `${value} (${formatNumber(plantCount)})` };
  }

  function createOptions(counts: ValueCount[]): Option<string>[] {
    return counts.sort(([first], [second]) => collator.compare(first, second)).map(createOption);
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
  const tagOptions = groupPlantsByTag(plants).map((group) =>
    createOption([group.tag, group.plants.length]),
  );
  const selectedTag = tagOptions.find(({ value }) => tagFilter && isSameTag(value, tagFilter));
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
      {tagOptions.length > 0 && (
        <ChipGroup
          label={t('tags.tag')}
          options={[{ value: null, label: t('tags.allTags') }, ...tagOptions]}
          value={selectedTag?.value ?? null}
          initialChipCount={INITIAL_TAG_CHIP_COUNT}
          onChange={(tag) => applyFilter({ tagFilter: tag })}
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
