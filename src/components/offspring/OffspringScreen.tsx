import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/theme';
import { usePlantsWithIds } from '../../hooks/plants/usePlants';
import type { RootScreenProps } from '../navigation/routes';
import { PlantSubsetHeader } from '../plants/list/PlantSubsetHeader';
import { PlantSubsetScreen } from '../plants/list/PlantSubsetScreen';
import { EmptySubsetScreen } from '../shared/EmptySubsetScreen';
import { PlantName } from '../shared/PlantName';

/** The plants of a seed batch, or all offspring of one plant. */
export function OffspringScreen({ route }: RootScreenProps<'Offspring'>): ReactElement {
  const { title, source, plantIds } = route.params;
  const { t } = useTranslation();
  const plants = usePlantsWithIds(plantIds);

  if (plants.length === 0) {
    return (
      <EmptySubsetScreen
        title={title}
        heading={t('locations.emptyTitle')}
        message={t('lineage.allDeleted')}
      />
    );
  }
  return (
    <PlantSubsetScreen
      plants={plants}
      header={
        <PlantSubsetHeader title={title} subtitle={t('plants.count', { count: plants.length })} />
      }
      listHeader={
        <View style={styles.listHeader}>
          <PlantName plant={source} variant="title" role="heading" numberOfLines={0} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
