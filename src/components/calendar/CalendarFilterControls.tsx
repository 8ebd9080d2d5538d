import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocationFormatter } from '../../hooks/locations/useLocations';
import { clearCalendarFilter } from '../../hooks/stores/useCalendarFilterStore';
import { useIsStackedLayout } from '../../hooks/ui/useIsStackedLayout';
import {
  isCalendarFilterActive,
  type ResolvedCalendarFilter,
} from '../../utils/domain/calendar/calendarFilter';
import { getFullName } from '../../utils/domain/plants/plant';
import { joinDetails } from '../../utils/localization/joinDetails';
import { FilterBar } from '../shared/FilterBar';
import { Chip } from '../ui/Chip';

interface FilterControlProps {
  filter: ResolvedCalendarFilter;
}

function useFilterText({ scope, careType, plants }: ResolvedCalendarFilter): string {
  const { t } = useTranslation();
  const formatLocation = useLocationFormatter();
  return joinDetails([
    careType && t(`careType.${careType}`),
    scope.kind === 'location' ? formatLocation(scope.location) : null,
    ...(scope.kind === 'plant' ? plants.map(getFullName) : []),
  ]);
}

export function CalendarFilterChip({ filter }: FilterControlProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStacked = useIsStackedLayout();
  const filterText = useFilterText(filter);
  const isActive = isCalendarFilterActive(filter);
  const fullLabel = isActive ? filterText : t('plants.sections.all');
  return (
    <View style={!isStacked && styles.chipSlot}>
      <Chip
        hasMenu
        // With large text the names would fill the header. The bar below the list has them too.
        label={isStacked ? t('plants.filter') : fullLabel}
        isSelected={isActive}
        onPress={() =>
          navigation.navigate('Tabs', {
            screen: 'CalendarTab',
            params: { screen: 'CalendarFilter' },
          })
        }
      />
    </View>
  );
}

export function CalendarFilterBar({ filter }: FilterControlProps): ReactElement {
  const { t } = useTranslation();
  const filterText = useFilterText(filter);
  return (
    <FilterBar
      filterText={filterText}
      clearLabel={t('plants.clearFilters')}
      onClear={clearCalendarFilter}
    />
  );
}

const styles = StyleSheet.create({
  // A long label is truncated before the title is.
  chipSlot: {
    flexGrow: 1000,
    flexBasis: 72,
    minWidth: 0,
    flexDirection: 'row',
    justifyContent: 'flex-end',
  },
});
