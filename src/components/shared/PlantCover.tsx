import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { RADII } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/ui/useTheme';
import { getGrowthForm } from '../../utils/domain/plants/growthForm';
import type { Plant } from '../../utils/domain/plants/plant';
import { GrowthFormImage } from '../ui/GrowthFormImage';
import { PhotoImage } from './PhotoImage';

type PicturedPlant = Pick<Plant, 'name' | 'coverFileName'>;

/** Fills its parent with the cover's thumbnail, or with a drawing for a plant without photos. */
export function PlantCover({ plant }: { plant: PicturedPlant }): ReactElement {
  const styles = useStyles();
  return plant.coverFileName === null ? (
    <GrowthFormImage form={getGrowthForm(plant.name)} style={styles.drawing} />
  ) : (
    <PhotoImage fileName={plant.coverFileName} />
  );
}

interface PlantThumbnailProps {
  plant: PicturedPlant;
  size: number;
  style?: StyleProp<ViewStyle>;
}

export function PlantThumbnail({ plant, size, style }: PlantThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.thumbnail, { width: size, height: size }, style]}>
      <PlantCover plant={plant} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  drawing: { flex: 1, backgroundColor: colors.surfaceMuted },
  thumbnail: { borderRadius: RADII.field, overflow: 'hidden' },
}));
