import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlantFormatters } from '../../../hooks/plants/usePlantFormatters';
import { usePlants } from '../../../hooks/plants/usePlants';
import { useSettings, useUpdateSettings } from '../../../hooks/settings/useSettings';
import { getGenusName } from '../../../utils/domain/names/getGenusName';
import {
  hasValueFilter,
  listSelectedOptions,
  STATUS_OPTIONS,
  toggleStatusOption,
} from '../../../utils/domain/plants/plantFilter';
import { Chip } from '../../ui/Chip';
import { ChipScroller } from '../../ui/ChipScroller';
import { FilterSheet } from './FilterSheet';

export function FilterChips(): ReactElement {
  const { t } = useTranslation();
  const filter = useSettings();
  const { statusFilter } = filter;
  const updateSettings = useUpdateSettings();
  const hasFilterOptions = usePlants().some(
    ({ location, name, tags }) =>
      location !== null || tags.length > 0 || getGenusName(name) !== null,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { describeStatusOption } = usePlantFormatters();
  const selectedOptions = listSelectedOptions(statusFilter);

  return (
    <ChipScroller>
      {hasFilterOptions && (
        <Chip
          icon="tune-variant"
          label={t('plants.filter')}
          isSelected={hasValueFilter(filter)}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Chip
        role="checkbox"
        label={t('plants.allStatuses')}
        isSelected={statusFilter.length === 0}
        onPress={() => updateSettings.mutate({ statusFilter: [] })}
      />
      {STATUS_OPTIONS.map((option) => (
        <Chip
          key={option}
          role="checkbox"
          label={describeStatusOption(option)}
          isSelected={selectedOptions.includes(option)}
          onPress={() =>
            updateSettings.mutate((settings) => ({
              statusFilter: toggleStatusOption(settings.statusFilter, option),
            }))
          }
        />
      ))}
      {isSheetOpen && <FilterSheet onClose={() => setIsSheetOpen(false)} />}
    </ChipScroller>
  );
}
