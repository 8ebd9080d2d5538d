import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { usePlantFormatters } from '../../hooks/plants/usePlantFormatters';
import { useIsStackedLayout } from '../../hooks/ui/useIsStackedLayout';
import { getFullName, type Plant } from '../../utils/domain/plants/plant';
import { joinDetails } from '../../utils/localization/joinDetails';
import { CornerBadge } from '../ui/Badge';
import { Touchable } from '../ui/Touchable';
import { PlantCover } from './PlantCover';
import { PlantName } from './PlantName';

interface PlantTileProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  plant: Plant;
  /** Replaces the plant's cover. */
  image?: ReactElement;
  /** Shown in the top right corner. */
  mark: ReactNode;
  /** What a screen reader announces for `mark`. */
  stateLabel?: string | null;
  isDimmed: boolean;
  onPress: () => void;
}

/** A plant in the grid of a round. */
export function PlantTile({
  plant,
  image = <PlantCover plant={plant} />,
  mark,
  stateLabel,
  isDimmed,
  ...touchableProps
}: PlantTileProps): ReactElement {
  const isStacked = useIsStackedLayout();
  const accessionNumber = usePlantFormatters().describeAccessionNumber(plant);
  return (
    <Touchable
      aria-label={joinDetails([getFullName(plant), accessionNumber, stateLabel])}
      style={styles.tile}
      {...touchableProps}
    >
      <View style={[styles.cover, isStacked && styles.wideCover]}>
        <View style={[styles.image, isDimmed && styles.dimmedImage]}>{image}</View>
        <View style={styles.mark}>{mark}</View>
        {accessionNumber !== null && (
          <CornerBadge tone="overlay" label={accessionNumber} style={styles.number} />
        )}
      </View>
      <PlantName
        plant={plant}
        variant="plantCaption"
        color={isDimmed ? 'textSecondary' : 'text'}
        numberOfLines={isStacked ? undefined : 3}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 6 },
  cover: { aspectRatio: 1.08, borderRadius: RADII.field, overflow: 'hidden' },
  wideCover: { aspectRatio: 2.5 },
  image: { flex: 1 },
  dimmedImage: { opacity: 0.3 },
  mark: { position: 'absolute', top: 6, right: 6 },
  number: { margin: 6 },
});
