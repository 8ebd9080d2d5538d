import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, SCREEN_MARGIN } from '../../../constants/theme';
import type { PlantSectionKey } from '../../../hooks/plants/usePlantSections';
import { useRowDetails } from '../../../hooks/plants/useRowDetails';
import { useIsSelected, useIsSelecting } from '../../../hooks/stores/useSelectionStore';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { getFullName, type Plant } from '../../../utils/domain/plants/plant';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { PlantCover } from '../../shared/PlantCover';
import { PlantName } from '../../shared/PlantName';
import { StatusBadge } from '../../shared/StatusBadge';
import { Text } from '../../ui/Text';
import { GALLERY_COLUMN_COUNT } from './listItems';
import { SelectablePlant, SelectionMark } from './SelectablePlant';

interface GalleryTileProps {
  plant: Plant;
  sectionKey: PlantSectionKey;
}

const GalleryTile = memo(function GalleryTile({
  plant,
  sectionKey,
}: GalleryTileProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const details = useRowDetails(plant, sectionKey);
  const isSelecting = useIsSelecting();
  const isSelected = useIsSelected(plant.id);
  return (
    <SelectablePlant
      plantId={plant.id}
      label={joinDetails([getFullName(plant), t(`status.${plant.status}`), details])}
    >
      <View style={styles.cover}>
        <PlantCover plant={plant} />
        <View style={[styles.overlay, isSelected && styles.selectedOverlay]}>
          <View style={styles.mark}>
            {isSelecting && <SelectionMark isSelected={isSelected} />}
          </View>
          {plant.status !== 'growing' && <StatusBadge status={plant.status} />}
        </View>
      </View>
      <View style={styles.texts}>
        <PlantName plant={plant} />
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {details}
        </Text>
      </View>
    </SelectablePlant>
  );
});

interface GalleryRowProps {
  plants: Plant[];
  sectionKey: PlantSectionKey;
}

export function GalleryRow({ plants, sectionKey }: GalleryRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {/* Index keys let FlashList recycle the tiles with the row. */}
      {plants.map((plant, columnIndex) => (
        <GalleryTile key={columnIndex} plant={plant} sectionKey={sectionKey} />
      ))}
      {plants.length < GALLERY_COLUMN_COUNT && <View style={styles.emptyColumn} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 16 },
  emptyColumn: { flex: 1 },
  cover: { aspectRatio: 1, borderRadius: RADII.card, overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: 6,
    borderWidth: 3,
    borderRadius: RADII.card,
    borderColor: 'transparent',
  },
  selectedOverlay: { borderColor: colors.primary },
  mark: { alignSelf: 'flex-end', borderRadius: RADII.round, backgroundColor: colors.surface },
  texts: { paddingHorizontal: 2, paddingTop: 8 },
}));
