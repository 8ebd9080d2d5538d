import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, SCREEN_MARGIN } from '../../../constants/theme';
import { useRowDetails } from '../../../hooks/plants/useRowDetails';
import { useIsSelected } from '../../../hooks/stores/useSelectionStore';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { getFullName, isActiveStatus, type Plant } from '../../../utils/domain/plants/plant';
import type { PlantSortKey } from '../../../utils/domain/plants/plantSort';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { PlantCover } from '../../shared/PlantCover';
import { PlantName } from '../../shared/PlantName';
import { StatusBadge } from '../../shared/StatusBadge';
import { Text } from '../../ui/Text';
import { SelectablePlant, SelectionMark } from './SelectablePlant';

interface GalleryTileProps {
  plant: Plant;
  extraField: PlantSortKey | null;
}

const GalleryTile = memo(function GalleryTile({
  plant,
  extraField,
}: GalleryTileProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const details = useRowDetails(plant, extraField);
  const isSelected = useIsSelected(plant.id);
  const isSelecting = isSelected !== null;
  const isMuted = !isActiveStatus(plant.status);
  return (
    <SelectablePlant
      plantId={plant.id}
      label={joinDetails([getFullName(plant), t(`status.${plant.status}`), details])}
    >
      <View style={styles.cover}>
        <View style={[styles.image, isMuted && styles.mutedImage]}>
          <PlantCover plant={plant} />
        </View>
        <View style={[styles.overlay, isSelected && styles.selectedOverlay]}>
          <View style={styles.mark}>
            {isSelecting && <SelectionMark isSelected={isSelected} />}
          </View>
          {plant.status !== 'growing' && <StatusBadge status={plant.status} />}
        </View>
      </View>
      <View style={styles.texts}>
        <PlantName plant={plant} color={isMuted ? 'textSecondary' : 'text'} />
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {details}
        </Text>
      </View>
    </SelectablePlant>
  );
});

interface GalleryRowProps {
  plants: Plant[];
  columnCount: number;
  extraField: PlantSortKey | null;
}

export function GalleryRow({ plants, columnCount, extraField }: GalleryRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {/* Index keys let FlashList recycle the tiles with the row. */}
      {plants.map((plant, columnIndex) => (
        <GalleryTile key={columnIndex} plant={plant} extraField={extraField} />
      ))}
      {plants.length < columnCount && <View style={styles.emptyColumn} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 16 },
  emptyColumn: { flex: 1 },
  cover: { aspectRatio: 1, borderRadius: RADII.card, overflow: 'hidden' },
  image: { flex: 1 },
  mutedImage: { opacity: 0.5 },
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
