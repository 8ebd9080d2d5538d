import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII, TEXT_VARIANTS } from '../../../constants/theme';
import type { Insights } from '../../../hooks/insights/useInsights';
import { useOpenFigure } from '../../../hooks/insights/useOpenFigure';
import { estimateLongestWordWidth } from '../../../hooks/ui/useMaxFontScale';
import { useFormatters } from '../../../hooks/useFormatters';
import { getFullName, type Plant } from '../../../utils/domain/plants/plant';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { PhotoImage } from '../../shared/PhotoImage';
import { PlantCover } from '../../shared/PlantCover';
import { PlantName } from '../../shared/PlantName';
import { CornerBadge } from '../../ui/Badge';
import { Touchable } from '../../ui/Touchable';
import { InsightSection } from '../InsightSection';
import { MAX_TILE_COUNT, TileScroller } from '../TileScroller';

const MIN_TILE_WIDTH = 108;
const PHOTO_HEIGHT = 120;

interface FloweringTileProps {
  plant: Plant;
  /** The photo of the flowering. Without it, the tile shows the plant's cover. */
  fileName: string | null;
  month: string;
}

function FloweringTile({ plant, fileName, month }: FloweringTileProps): ReactElement {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, TEXT_VARIANTS.plantCaption.maxScale);
  const wordWidth = estimateLongestWordWidth('plantCaption', getFullName(plant));
  return (
    <Touchable
      aria-label={joinDetails([getFullName(plant), month])}
      onPress={() => navigation.navigate('PlantDetail', { plantId: plant.id })}
      style={{ width: Math.max(MIN_TILE_WIDTH, wordWidth) * scale }}
    >
      <View style={[styles.frame, { height: PHOTO_HEIGHT * scale }]}>
        {fileName === null ? <PlantCover plant={plant} /> : <PhotoImage fileName={fileName} />}
        <CornerBadge tone="overlay" label={month} />
      </View>
      <PlantName plant={plant} variant="plantCaption" numberOfLines={4} />
    </Touchable>
  );
}

export function FloweringSection({
  plants,
  period,
  history: { flowerings },
}: Insights): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const openFigure = useOpenFigure();
  if (flowerings.length === 0) return null;
  return (
    <InsightSection
      title={t('insights.flowering')}
      detail={t('plants.count', { count: flowerings.length })}
      onOpen={() => openFigure({ kind: 'care', type: 'flowering', month: null }, period.year)}
    >
      <TileScroller>
        {flowerings.slice(0, MAX_TILE_COUNT).map(({ plantId, date, fileName }) => {
          const plant = plants.find(({ id }) => id === plantId);
          const month = formatDate(date, period.year === null ? 'shortMonthYear' : 'shortMonth');
          return (
            plant && <FloweringTile key={plantId} plant={plant} fileName={fileName} month={month} />
          );
        })}
      </TileScroller>
    </InsightSection>
  );
}

const styles = StyleSheet.create({
  frame: { marginBottom: 6, borderRadius: RADII.field, overflow: 'hidden' },
});
