import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../../constants/theme';
import type { PlantSection } from '../../../hooks/plants/usePlantSections';
import { useSettings, useUpdateSettings } from '../../../hooks/settings/useSettings';
import { useIsSelecting } from '../../../hooks/stores/useSelectionStore';
import { EMPTY_FILTER } from '../../../utils/domain/plants/plantFilter';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { SectionHeader } from '../../ui/layout/Section';
import { FilterChips } from '../filter/FilterChips';
import { LayoutButton } from '../filter/LayoutButton';
import { SortButton } from '../filter/SortButton';
import { isWateringSection } from './listItems';

function NoFilterResults(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <EmptyState
      growthForm="pad"
      title={t('plants.noResultsTitle')}
      message={t('plants.noResultsMessage')}
    >
      <Button
        variant="tinted"
        label={t('plants.clearFilters')}
        onPress={() => updateSettings.mutate(EMPTY_FILTER)}
      />
    </EmptyState>
  );
}

export function AllPlantsHeader({ plantCount }: { plantCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, styles.allPlantsHeader]}>
      <SectionHeader
        title={t('plants.sections.all')}
        count={plantCount}
        action={
          <View style={styles.actions}>
            <SortButton />
            <LayoutButton />
          </View>
        }
      />
      <FilterChips />
      {plantCount === 0 && <NoFilterResults />}
    </View>
  );
}

interface PlantSectionHeaderProps {
  section: PlantSection;
  onWater: (plantIds: string[]) => void;
}

export function PlantSectionHeader({
  section: { key, plants },
  onWater,
}: PlantSectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { locationFilter } = useSettings();
  const isSelecting = useIsSelecting();
  const isWatering = isWateringSection(key);
  return (
    <View style={styles.header}>
      <SectionHeader
        title={t(`plants.sections.${key}`)}
        count={plants.length}
        detail={isWatering && locationFilter ? locationFilter : undefined}
        action={
          isWatering && (
            <Button
              variant="text"
              tone="water"
              label={t('watering.waterAll')}
              isDisabled={isSelecting}
              onPress={() => onWater(plants.map(({ id }) => id))}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
  allPlantsHeader: { paddingBottom: 6 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 4, flexShrink: 1, marginRight: -8 },
});
