import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { usePlantFormatters } from '../../../hooks/plants/usePlantFormatters';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { getFullName, type Plant } from '../../../utils/domain/plants/plant';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { PlantCover } from '../../shared/PlantCover';
import { PlantName } from '../../shared/PlantName';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

interface RoundTileProps {
  plant: Plant;
  isDry: boolean;
  onToggle: (plantId: string) => void;
}

/** A checkbox that is checked while the plant will be watered. */
export const RoundTile = memo(function RoundTile({
  plant,
  isDry,
  onToggle,
}: RoundTileProps): ReactElement {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const accessionNumber = usePlantFormatters().describeAccessionNumber(plant);
  return (
    <Touchable
      role="checkbox"
      aria-label={joinDetails([getFullName(plant), accessionNumber])}
      aria-checked={!isDry}
      onPress={() => onToggle(plant.id)}
      style={styles.tile}
    >
      <View style={[styles.cover, isStacked && styles.wideCover]}>
        <View style={[styles.image, isDry && styles.dryImage]}>
          <PlantCover plant={plant} />
        </View>
        <View style={styles.overlay}>
          <View style={[styles.mark, isDry && styles.dryMark]}>
            <Icon
              name={isDry ? 'water-off-outline' : 'water'}
              size={18}
              color={isDry ? 'onScrim' : 'onPrimary'}
            />
          </View>
          {accessionNumber !== null && <Badge tone="overlay" label={accessionNumber} />}
        </View>
      </View>
      <PlantName
        plant={plant}
        variant="plantCaption"
        color={isDry ? 'textSecondary' : 'text'}
        numberOfLines={isStacked ? undefined : 3}
      />
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  tile: { gap: 6 },
  cover: { aspectRatio: 1.08, borderRadius: RADII.field, overflow: 'hidden' },
  wideCover: { aspectRatio: 2.5 },
  image: { flex: 1 },
  dryImage: { opacity: 0.3 },
  overlay: {
    position: 'absolute',
    inset: 6,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
  mark: {
    alignSelf: 'flex-end',
    padding: 5,
    borderWidth: 2,
    borderRadius: RADII.round,
    borderColor: colors.onScrim,
    backgroundColor: colors.water,
  },
  dryMark: { backgroundColor: colors.scrim },
}));
