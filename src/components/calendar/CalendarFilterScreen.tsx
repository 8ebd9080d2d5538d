import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/theme';
import { useCalendarPlant } from '../../hooks/calendar/useCalendar';
import { usePlantFormatters } from '../../hooks/plants/usePlantFormatters';
import { useSortedPlants } from '../../hooks/plants/usePlants';
import { usePlantSearch } from '../../hooks/plants/usePlantSearch';
import { setCalendarPlantId } from '../../hooks/stores/useCalendarFilterStore';
import { joinDetails } from '../../utils/localization/joinDetails';
import { PlantSummary } from '../shared/PlantSummary';
import { EmptyState } from '../ui/feedback/EmptyState';
import { SearchField } from '../ui/form/SearchField';
import { Icon } from '../ui/Icon';
import { CardSegment, getSegmentPosition, RowCard } from '../ui/layout/Card';
import { List } from '../ui/layout/List';
import { RadioRow } from '../ui/layout/ListRow';
import { Screen } from '../ui/layout/Screen';
import { ScreenHeader } from '../ui/layout/ScreenHeader';
import { Touchable } from '../ui/Touchable';

export function CalendarFilterScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeAccessionNumber } = usePlantFormatters();
  const selectedPlant = useCalendarPlant();
  const [searchText, setSearchText] = useState('');
  const sortedPlants = useSortedPlants({ sortKey: 'name', sortAsc: true });
  const plants = usePlantSearch(searchText)?.map(({ plant }) => plant) ?? sortedPlants;

  function applyFilter(plantId: string | null): void {
    setCalendarPlantId(plantId);
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={t('calendar.filterTitle')} />
      <View style={styles.controls}>
        <SearchField
          placeholder={t('common.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <RowCard>
          <RadioRow
            label={t('plants.sections.all')}
            isSelected={selectedPlant === null}
            onPress={() => applyFilter(null)}
          />
        </RowCard>
      </View>
      <List
        data={plants}
        keyExtractor={({ id }) => id}
        renderItem={({ item: plant, index }) => (
          <CardSegment {...getSegmentPosition(index, plants.length)}>
            <Touchable
              role="radio"
              aria-checked={plant === selectedPlant}
              onPress={() => applyFilter(plant.id)}
            >
              <PlantSummary
                plant={plant}
                details={joinDetails([describeAccessionNumber(plant), plant.location])}
                accessory={plant === selectedPlant && <Icon name="check" color="primary" />}
              />
            </Touchable>
          </CardSegment>
        )}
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
  controls: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
