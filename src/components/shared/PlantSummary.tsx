import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout';
import { useIsStackedLayout } from '../../hooks/ui/useIsStackedLayout';
import { isActiveStatus, type Plant } from '../../utils/domain/plants/plant';
import { Text } from '../ui/Text';
import { PlantThumbnail } from './PlantCover';
import { PlantName } from './PlantName';

export interface PlantSummaryProps {
  /** A former plant is dimmed. A seed batch has no `status`. */
  plant: Pick<Plant, 'name' | 'variety' | 'coverFileName'> & Partial<Pick<Plant, 'status'>>;
  /** Overlaps the thumbnail's lower corner. */
  thumbnailBadge?: ReactElement;
  isCompact?: boolean;
  /** Starts the line below the name: a badge or emphasised text. */
  detailsPrefix?: ReactNode;
  details?: string | null;
  accessory?: ReactNode;
}

/** The content of a row that shows one plant. With large text, the name has its own lines. */
export function PlantSummary({
  plant,
  thumbnailBadge,
  isCompact,
  detailsPrefix,
  details,
  accessory,
}: PlantSummaryProps): ReactElement {
  const isCompactLayout = useIsCompactLayout();
  const isStacked = useIsStackedLayout();
  const isMuted = plant.status !== undefined && !isActiveStatus(plant.status);
  const name = (
    <PlantName plant={plant} color={isMuted ? 'textSecondary' : 'text'} style={styles.name} />
  );
  const thumbnail = (
    <PlantThumbnail
      plant={plant}
      size={isCompact || isCompactLayout ? 44 : 60}
      style={isMuted && styles.mutedThumbnail}
    />
  );
  const summaryStyle = [styles.summary, isCompact && styles.compactSummary];
  const row = (
    <View style={[!isStacked && summaryStyle, styles.row]}>
      {thumbnailBadge ? (
        <View>
          {thumbnail}
          <View style={styles.badge}>{thumbnailBadge}</View>
        </View>
      ) : (
        thumbnail
      )}
      <View style={styles.texts}>
        {!isStacked && name}
        {detailsPrefix}
        {details ? (
          <Text variant="caption" color="textSecondary" numberOfLines={isStacked ? 6 : 2}>
            {details}
          </Text>
        ) : null}
      </View>
      {accessory}
    </View>
  );
  if (!isStacked) return row;
  return (
    <View style={summaryStyle}>
      {name}
      {row}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 4, paddingHorizontal: 12, paddingVertical: 10 },
  compactSummary: { paddingVertical: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  mutedThumbnail: { opacity: 0.5 },
  badge: { position: 'absolute', right: -4, bottom: -4 },
  name: { width: '100%' },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 3,
  },
});
