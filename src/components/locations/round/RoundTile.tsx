import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import type { Plant } from '../../../utils/domain/plants/plant';
import { PlantTile } from '../../shared/PlantTile';
import { Icon } from '../../ui/Icon';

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
  return (
    <PlantTile
      role="checkbox"
      aria-checked={!isDry}
      plant={plant}
      isDimmed={isDry}
      mark={
        <View style={[styles.mark, isDry && styles.dryMark]}>
          <Icon
            name={isDry ? 'water-off-outline' : 'water'}
            size={18}
            color={isDry ? 'onScrim' : 'onPrimary'}
          />
        </View>
      }
      onPress={() => onToggle(plant.id)}
    />
  );
});

const useStyles = createThemedStyles((colors) => ({
  mark: {
    padding: 5,
    borderWidth: 2,
    borderRadius: RADII.round,
    borderColor: colors.onScrim,
    backgroundColor: colors.water,
  },
  dryMark: { backgroundColor: colors.scrim },
}));
