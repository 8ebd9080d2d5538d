import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PLANT_STATUSES } from '../../../constants/plants';
import { usePlants } from '../../../hooks/plants/usePlants';
import { useSettings, useUpdateSettings } from '../../../hooks/settings/useSettings';
import { getGenusName } from '../../../utils/domain/names/getGenusName';
import type { PlantStatus } from '../../../utils/domain/plants/plant';
import {
  isLivingFilter,
  LIVING_STATUSES,
  toggleStatus,
} from '../../../utils/domain/plants/plantFilter';
import { Chip } from '../../ui/Chip';
import { ChipScroller } from '../../ui/ChipScroller';
import { FilterSheet } from './FilterSheet';

export function FilterChips(): ReactElement {
  const { t } = useTranslation();
  const { statusFilter, locationFilter, genusFilter } = useSettings();
  const updateSettings = useUpdateSettings();
  const hasFilterOptions = usePlants().some(
    ({ location, name }) => location !== null || getGenusName(name) !== null,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLiving = isLivingFilter(statusFilter);

  function updateStatusFilter(getNextStatuses: (statuses: PlantStatus[]) => PlantStatus[]): void {
    updateSettings.mutate((settings) => ({ statusFilter: getNextStatuses(settings.statusFilter) }));
  }

  return (
    <ChipScroller>
      {hasFilterOptions && (
        <Chip
          icon="tune-variant"
          label={t('plants.filter')}
          isSelected={locationFilter !== null || genusFilter !== null}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Chip
        role="checkbox"
        label={t('plants.allStatuses')}
        isSelected={statusFilter.length === 0}
        onPress={() => updateStatusFilter(() => [])}
      />
      <Chip
        role="checkbox"
        label={t('plants.living')}
        isSelected={isLiving}
        onPress={() =>
          updateStatusFilter((statuses) => (isLivingFilter(statuses) ? [] : LIVING_STATUSES))
        }
      />
      {PLANT_STATUSES.map((status) => (
        <Chip
          key={status}
          role="checkbox"
          label={t(`status.${status}`)}
          isSelected={!isLiving && statusFilter.includes(status)}
          onPress={() => updateStatusFilter((statuses) => toggleStatus(statuses, status))}
        />
      ))}
      {isSheetOpen && <FilterSheet onClose={() => setIsSheetOpen(false)} />}
    </ChipScroller>
  );
}
