import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, ROSETTE_HUES } from '../../constants/theme';
import { useTheme } from '../../hooks/ui/useTheme';
import type { Plant } from '../../utils/domain/plants/plant';
import { Rosette } from '../ui/Rosette';
import { PhotoImage } from './PhotoImage';

/** Derived from `originalPlantId`, so that a plant keeps its hue on a new phone. */
function getRosetteHue({ originalPlantId }: Plant): number | undefined {
  const codeSum = [...originalPlantId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return ROSETTE_HUES[codeSum % ROSETTE_HUES.length];
}

interface PlantCoverProps {
  plant: Plant;
  rosetteSize: number;
  isFullSize?: boolean;
}

/** Fills its parent with the cover photo, or with a rosette for a plant without photos. */
export function PlantCover({ plant, rosetteSize, isFullSize }: PlantCoverProps): ReactElement {
  const { colorScheme } = useTheme();
  if (plant.coverFileName !== null) {
    return <PhotoImage fileName={plant.coverFileName} isFullSize={isFullSize} />;
  }
  const hue = getRosetteHue(plant);
  const backgroundColor = `hsl(${hue}, 22%, ${colorScheme === 'dark' ? 18 : 89}%)`;
  return (
    <View style={[styles.placeholder, { backgroundColor }]}>
      <Rosette size={rosetteSize} hue={hue} />
    </View>
  );
}

export function PlantThumbnail({ plant, size }: { plant: Plant; size: number }): ReactElement {
  return (
    <View style={[styles.thumbnail, { width: size, height: size }]}>
      <PlantCover plant={plant} rosetteSize={size * 0.75} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  thumbnail: { borderRadius: RADII.field, overflow: 'hidden' },
});
