import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_PINNED_FONT_SCALE, SCREEN_MARGIN } from '../../../constants/theme';
import type { PlantSection } from '../../../hooks/plants/usePlantSections';
import {
  endSelection,
  setPlantsSelected,
  useSelectionStore,
} from '../../../hooks/stores/useSelectionStore';
import { useIsCompactLayout } from '../../../hooks/ui/useIsCompactLayout';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import { MaxFontScaleContext } from '../../../hooks/ui/useMaxFontScale';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { LiveText } from '../../ui/LiveText';
import { isWateringSection } from './listItems';

export function SelectionHeader({ sections }: { sections: PlantSection[] }): ReactElement {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  const isStacked = useIsStackedLayout();
  const selectedIds = useSelectionStore((state) => state.selectedIds);
  // The watering sections ignore the status filter, which "Select all" must respect.
  const listedIds = sections.flatMap(({ key, plants }) =>
    isWateringSection(key) ? [] : plants.map(({ id }) => id),
  );
  const areAllSelected = listedIds.length > 0 && listedIds.every((id) => selectedIds?.has(id));
  const selectAllProps = {
    label: areAllSelected ? t('selection.deselectAll') : t('selection.selectAll'),
    isDisabled: listedIds.length === 0,
    onPress: () => setPlantsSelected(listedIds, !areAllSelected),
  };
  return (
    <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
      <View style={styles.header}>
        <IconButton icon="close" label={t('selection.end')} onPress={endSelection} />
        <LiveText
          variant={isCompactLayout ? 'button' : 'title'}
          role="heading"
          style={styles.title}
        >
          {t('selection.count', { count: selectedIds?.size ?? 0 })}
        </LiveText>
        {isStacked ? (
          <IconButton
            icon={
              areAllSelected
                ? 'checkbox-multiple-blank-circle-outline'
                : 'checkbox-multiple-marked-circle-outline'
            }
            {...selectAllProps}
          />
        ) : (
          <Button variant="text" style={styles.action} {...selectAllProps} />
        )}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  title: { flexGrow: 1 },
  action: { maxWidth: '40%' },
});
