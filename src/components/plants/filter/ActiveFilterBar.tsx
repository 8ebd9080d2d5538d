import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlantFormatters } from '../../../hooks/plants/usePlantFormatters';
import { useSettings, useUpdateSettings } from '../../../hooks/settings/useSettings';
import {
  EMPTY_FILTER,
  isFilterActive,
  listSelectedOptions,
} from '../../../utils/domain/plants/plantFilter';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { FilterBar } from '../../shared/FilterBar';

/**
 * Names the active filters, whose chips scroll out of view. It is below the list, so that no chip
 * moves when it appears.
 */
export function ActiveFilterBar(): ReactElement | null {
  const { t } = useTranslation();
  const { describeStatusOption } = usePlantFormatters();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  if (!isFilterActive(settings)) return null;

  const { statusFilter, locationFilter, genusFilter, tagFilter } = settings;
  const statusText = listSelectedOptions(statusFilter)
    .map(describeStatusOption)
    .join(t('common.listSeparator'));
  const filters = joinDetails([locationFilter, tagFilter, genusFilter, statusText]);
  return (
    <FilterBar
      filterText={filters}
      clearLabel={t('plants.showAllPlants')}
      onClear={() => updateSettings.mutate(EMPTY_FILTER)}
    />
  );
}
