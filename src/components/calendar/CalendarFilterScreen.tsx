import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/theme';
import { usePlantFormatters } from '../../hooks/plants/usePlantFormatters';
import { useSortedPlants } from '../../hooks/plants/usePlants';
import { usePlantSearch } from '../../hooks/plants/usePlantSearch';
import {
  updateCalendarFilter,
  useCalendarFilterStore,
} from '../../hooks/stores/useCalendarFilterStore';
import type { CalendarFilter } from '../../utils/domain/calendar/calendarFilter';
import { joinDetails } from '../../utils/localization/joinDetails';
import { PlantSummary } from '../shared/PlantSummary';
import { EmptyState } from '../ui/feedback/EmptyState';
import { SearchField } from '../ui/form/SearchField';
import { Icon } from '../ui/Icon';
import { CardSegment, getSegmentPosition } from '../ui/layout/Card';
import { List } from '../ui/layout/List';
import { Screen } from '../ui/layout/Screen';
import { ScreenHeader } from '../ui/layout/ScreenHeader';
import { Touchable } from '../ui/Touchable';
import { FilterOptions } from './FilterOptions';

export function CalendarFilterScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeAccessionNumber } = usePlantFormatters();
  const filter = useCalendarFilterStore();
  const selectedPlantId = filter.scope.kind === 'plant' ? filter.scope.plantId : null;
  const [searchText, setSearchText] = useState('');
  const sortedPlants = useSortedPlants({ sortKey: 'name', sortAsc: true });
  const plants = usePlantSearch(searchText)?.map(({ plant }) => plant) ?? sortedPlants;

  function applyFilter(changes: Partial<CalendarFilter>): void {
    updateCalendarFilter(changes);
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={t('calendar.filterTitle')} />
      <View style={styles.search}>
        <SearchField
          placeholder={t('common.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <List
        data={plants}
        keyExtractor={({ id }) => id}
        renderItem={({ item: plant, index }) => (
          <CardSegment {...getSegmentPosition(index, plants.length)}>
            <Touchable
              role="radio"
              aria-checked={plant.id === selectedPlantId}
              onPress={() => applyFilter({ scope: { kind: 'plant', plantId: plant.id } })}
            >
              <PlantSummary
                plant={plant}
                details={joinDetails([describeAccessionNumber(plant), plant.location])}
                accessory={plant.id === selectedPlantId && <Icon name="check" color="primary" />}
              />
            </Touchable>
          </CardSegment>
        )}
        ListHeaderComponent={
          searchText === '' ? <FilterOptions filter={filter} onChange={applyFilter} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            growthForm="pad"
            title={t('plants.noResultsTitle')}
            message={t('calendar.noPlantsMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
