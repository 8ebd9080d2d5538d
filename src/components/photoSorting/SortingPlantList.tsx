import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/theme';
import { useOpenNewPlantForm } from '../../hooks/plants/useOpenNewPlantForm';
import type { PlantChoice } from '../../hooks/plants/usePlantChoices';
import type { Plant } from '../../utils/domain/plants/plant';
import { PlantChoiceSummary } from '../shared/plantPicker/PlantChoiceSummary';
import { Button } from '../ui/Button';
import { IconBadge } from '../ui/IconBadge';
import { List } from '../ui/layout/List';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SortingPlantListProps {
  choices: PlantChoice[];
  searchText: string;
  isDisabled: boolean;
  onSelect: (plant: Plant) => void;
}

export function SortingPlantList({
  choices,
  searchText,
  isDisabled,
  onSelect,
}: SortingPlantListProps): ReactElement {
  const { t } = useTranslation();
  const openNewPlantForm = useOpenNewPlantForm();
  const listRef = useRef<FlashListRef<PlantChoice>>(null);
  const [firstChoice] = choices;

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [firstChoice?.plant.id, firstChoice?.badge?.label]);

  return (
    <List
      ref={listRef}
      data={choices}
      keyExtractor={({ plant }) => plant.id}
      renderItem={({ item: choice }) => (
        <Touchable disabled={isDisabled} onPress={() => onSelect(choice.plant)} style={styles.row}>
          <PlantChoiceSummary isCompact {...choice} accessory={<IconBadge icon="plus" />} />
        </Touchable>
      )}
      ListEmptyComponent={
        <View style={styles.noResults}>
          <Text color="textSecondary" align="center">
            {t('plants.noResultsTitle')}
          </Text>
          <Button
            variant="tinted"
            size="small"
            icon="plus"
            label={t('plants.add')}
            onPress={() => openNewPlantForm({ values: { name: searchText.trim() } })}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { padding: 4 },
  noResults: { alignItems: 'center', gap: 12, padding: SCREEN_MARGIN },
});
