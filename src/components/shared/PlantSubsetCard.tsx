import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useIsStackedLayout } from '../../hooks/ui/useIsStackedLayout';
import { createThemedStyles } from '../../hooks/ui/useTheme';
import { listCoverPlants } from '../../utils/domain/locations/location';
import type { Plant } from '../../utils/domain/plants/plant';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PlantCover } from './PlantCover';

const COVER_COUNT = 3;

interface PlantSubsetCardProps {
  title: string;
  plants: Plant[];
  dueText?: string;
  onPress: () => void;
}

/** A grid cell for a part of the collection, such as a location or a tag. */
export function PlantSubsetCard({
  title,
  plants,
  dueText,
  onPress,
}: PlantSubsetCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const [mainPlant, ...sidePlants] = listCoverPlants(plants, COVER_COUNT);
  const countText = t('plants.count', { count: plants.length });
  return (
    <Touchable
      aria-label={[title, countText, dueText].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.card}
    >
      <View style={[styles.covers, isStacked && styles.wideCovers]}>
        {mainPlant && <PlantCover plant={mainPlant} style={styles.mainCover} />}
        {sidePlants.length > 0 && (
          <View style={styles.sideCovers}>
            {/* Index keys let FlashList recycle the covers with the card. */}
            {sidePlants.map((plant, index) => (
              <PlantCover key={index} plant={plant} />
            ))}
          </View>
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="plantName" numberOfLines={isStacked ? undefined : 2}>
          {title}
        </Text>
        <View style={styles.counts}>
          <Text variant="caption" color="textSecondary">
            {countText}
          </Text>
          {dueText !== undefined && <Badge tone="water" label={dueText} />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  covers: { flexDirection: 'row', gap: 2, aspectRatio: 4 / 3 },
  wideCovers: { aspectRatio: 2 },
  mainCover: { flex: 2 },
  sideCovers: { flex: 1, gap: 2 },
  texts: { flexGrow: 1, justifyContent: 'space-between', gap: 4, padding: 12, paddingTop: 10 },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    minHeight: 20,
  },
}));
