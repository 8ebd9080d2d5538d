import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../../constants/theme';
import type { PlantSection } from '../../../hooks/plants/usePlantSections';
import { useUpdateSettings } from '../../../hooks/settings/useSettings';
import { useIsSelecting } from '../../../hooks/stores/useSelectionStore';
import { useFormatters } from '../../../hooks/useFormatters';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { SectionHeader } from '../../ui/layout/Section';
import { isWateringSection } from './listItems';
import { SortButton } from './SortButton';

function NoFilterResults(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <EmptyState
      icon="filter-outline"
      title={t('plants.noResultsTitle')}
      message={t('plants.noResultsMessage')}
    >
      <Button
        variant="tinted"
        label={t('plants.clearFilters')}
        onPress={() => updateSettings.mutate({ statusFilter: [], locationFilter: null })}
      />
    </EmptyState>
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
  const { formatNumber } = useFormatters();
  const isSelecting = useIsSelecting();
  const action = isWateringSection(key) ? (
    <Button
      variant="text"
      tone="water"
      label={t('watering.waterAll')}
      onPress={() => onWater(plants.map(({ id }) => id))}
    />
  ) : (
    key === 'all' && <SortButton />
  );
  return (
    <View style={styles.header}>
      <SectionHeader
        title={t(`plants.sections.${key}`)}
        detail={formatNumber(plants.length)}
        action={!isSelecting && action}
      />
      {plants.length === 0 && <NoFilterResults />}
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 6 } });
