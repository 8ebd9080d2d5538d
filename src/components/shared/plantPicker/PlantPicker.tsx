import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { usePlantChoices } from '../../../hooks/plants/usePlantChoices';
import type { PlantPickerOptions } from '../../../hooks/stores/usePlantPickerStore';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { SearchField } from '../../ui/form/SearchField';
import { Icon } from '../../ui/Icon';
import { CardSegment, getSegmentPosition } from '../../ui/layout/Card';
import { List } from '../../ui/layout/List';
import { Touchable } from '../../ui/Touchable';
import { PlantChoiceSummary } from './PlantChoiceSummary';

interface PlantPickerProps extends PlantPickerOptions {
  /** Shown above the plants until something is typed. */
  header?: ReactElement;
}

/** A search field above a list of all plants, of which the user picks one. */
export function PlantPicker({
  suggestions,
  selectedPlantId,
  header,
  onSelect,
}: PlantPickerProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const choices = usePlantChoices(searchText, suggestions);

  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder={t('plantPicker.placeholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <List
        data={choices}
        keyExtractor={({ plant }) => plant.id}
        renderItem={({ item: choice, index }) => {
          const isSelected = choice.plant.id === selectedPlantId;
          return (
            <CardSegment {...getSegmentPosition(index, choices.length)}>
              <Touchable
                role="radio"
                aria-checked={isSelected}
                onPress={() => onSelect(choice.plant)}
              >
                <PlantChoiceSummary
                  {...choice}
                  accessory={isSelected && <Icon name="check" color="primary" />}
                />
              </Touchable>
            </CardSegment>
          );
        }}
        ListHeaderComponent={searchText === '' ? header : null}
        ListEmptyComponent={
          <EmptyState
            growthForm="pad"
            title={t('plants.noResultsTitle')}
            message={t('plantPicker.noResultsMessage')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
