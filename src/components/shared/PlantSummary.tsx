import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout';
import type { Plant } from '../../utils/domain/plants/plant';
import { Text } from '../ui/Text';
import { PlantThumbnail } from './PlantCover';
import { PlantName } from './PlantName';

export interface PlantSummaryProps {
  plant: Plant;
  isCompact?: boolean;
  /** Dims the thumbnail and the name. */
  isMuted?: boolean;
  /** Starts the line below the name: a badge or emphasised text. */
  lead?: ReactNode;
  details?: string | null;
  accessory?: ReactNode;
}

/** The content of a row that shows one plant. */
export function PlantSummary({
  plant,
  isCompact,
  isMuted,
  lead,
  details,
  accessory,
}: PlantSummaryProps): ReactElement {
  const isCompactLayout = useIsCompactLayout();
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      <View style={isMuted && styles.mutedThumbnail}>
        <PlantThumbnail plant={plant} size={isCompact || isCompactLayout ? 44 : 60} />
      </View>
      <View style={styles.texts}>
        <PlantName plant={plant} color={isMuted ? 'textSecondary' : 'text'} />
        <View style={styles.detailLine}>
          {lead}
          {details ? (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {details}
            </Text>
          ) : null}
        </View>
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  compactRow: { paddingVertical: 6 },
  mutedThumbnail: { opacity: 0.5 },
  texts: { flex: 1, gap: 3 },
  detailLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
  },
});
