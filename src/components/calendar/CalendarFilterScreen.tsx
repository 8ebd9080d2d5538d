import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  updateCalendarFilter,
  useCalendarFilterStore,
} from '../../hooks/stores/useCalendarFilterStore';
import type { CalendarFilter } from '../../utils/domain/calendar/calendarFilter';
import { PlantPicker } from '../shared/plantPicker/PlantPicker';
import { Screen } from '../ui/layout/Screen';
import { ScreenHeader } from '../ui/layout/ScreenHeader';
import { FilterOptions } from './FilterOptions';

export function CalendarFilterScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filter = useCalendarFilterStore();

  function applyFilter(changes: Partial<CalendarFilter>): void {
    updateCalendarFilter(changes);
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={t('calendar.filterTitle')} />
      <PlantPicker
        selectedPlantId={filter.scope.kind === 'plant' ? filter.scope.plantId : null}
        header={<FilterOptions filter={filter} onChange={applyFilter} />}
        onSelect={(plant) => applyFilter({ scope: { kind: 'plant', plantId: plant.id } })}
      />
    </Screen>
  );
}
