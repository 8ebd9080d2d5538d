import type { ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import type { StyleProp } from 'react-native';
import { RADII } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/ui/useTheme';
import { getGrowthForm } from '../../utils/domain/plants/growthForm';
import type { Plant } from '../../utils/domain/plants/plant';
import { GrowthFormImage } from '../ui/GrowthFormImage';
import { PhotoImage } from './PhotoImage';

interface PlantCoverProps {
  plant: Pick<Plant, 'name' | 'coverFileName'>;
  /** Sets the size. By default the cover fills its parent. */
  style?: StyleProp<ImageStyle>;
}

/** Shows the cover's thumbnail, or a drawing for a plant without photos. */
export function PlantCover({ plant, style }: PlantCoverProps): ReactElement {
  const styles = useStyles();
  return plant.coverFileName === null ? (
    <GrowthFormImage
      form={getGrowthForm(plant.name)}
      style={[styles.drawing, style ?? styles.fill]}
    />
  ) : (
    <PhotoImage fileName={plant.coverFileName} style={style} />
  );
}

export function PlantThumbnail({
  plant,
  size,
  style,
}: PlantCoverProps & { size: number }): ReactElement {
  return (
    <PlantCover
      plant={plant}
      style={[{ width: size, height: size, borderRadius: RADII.field }, style]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  drawing: { backgroundColor: colors.surfaceMuted },
  fill: { flex: 1 },
}));
