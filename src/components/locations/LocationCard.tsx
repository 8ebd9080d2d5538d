import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useLocationFormatter } from '../../hooks/locations/useLocations';
import { useIsStackedLayout } from '../../hooks/ui/useIsStackedLayout';
import { createThemedStyles } from '../../hooks/ui/useTheme';
import { useToday } from '../../hooks/useToday';
import { filterDuePlants } from '../../utils/domain/care/watering';
import { type LocationGroup, listCoverPlants } from '../../utils/domain/locations/location';
import { PlantCover } from '../shared/PlantCover';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const COVER_COUNT = 3;

export const LocationCard = memo(function LocationCard({
  location,
  plants,
}: LocationGroup): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStacked = useIsStackedLayout();
  const formatLocation = useLocationFormatter();
  const [mainPlant, ...sidePlants] = listCoverPlants(plants, COVER_COUNT);
  const dueCount = filterDuePlants(plants, useToday()).length;
  const countText = t('plants.count', { count: plants.length });
  const dueText = dueCount > 0 ? t('locations.dueCount', { count: dueCount }) : null;
  return (
    <Touchable
      aria-label={[formatLocation(location), countText, dueText].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Location', { location })}
      style={styles.card}
    >
      <View style={[styles.covers, isStacked && styles.wideCovers]}>
        <View style={styles.mainCover}>{mainPlant && <PlantCover plant={mainPlant} />}</View>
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
          {formatLocation(location)}
        </Text>
        <View style={styles.counts}>
          <Text variant="caption" color="textSecondary">
            {countText}
          </Text>
          {dueText !== null && <Badge tone="water" label={dueText} />}
        </View>
      </View>
    </Touchable>
  );
});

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
