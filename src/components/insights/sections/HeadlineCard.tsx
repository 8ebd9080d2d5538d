import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../../constants/theme';
import type { Insights } from '../../../hooks/insights/useInsights';
import { useIsCompactLayout } from '../../../hooks/ui/useIsCompactLayout';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import { useFormatters } from '../../../hooks/useFormatters';
import { filterByCondition } from '../../../utils/domain/insights/figures';
import { countPlantsByGenus } from '../../../utils/domain/plants/plantFilter';
import { describeReferenceDate } from '../../../utils/localization/figureTexts';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { GrowthFormImage } from '../../ui/GrowthFormImage';
import { Text } from '../../ui/Text';
import { FigureLink } from '../FigureLink';

interface ChangeTileProps {
  kind: 'added' | 'lost' | 'passedOn';
  year: number | null;
  plantCount: number;
}

function ChangeTile({ kind, year, plantCount }: ChangeTileProps): ReactElement {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  const value = useFormatters().formatNumber(plantCount);
  return (
    <FigureLink
      figure={{ kind }}
      year={year}
      value={value}
      style={[styles.tile, !isCompactLayout && styles.equalTile]}
    >
      <Text variant="title" color="onScrim">
        {(kind === 'added' ? '+' : '−') + value}
      </Text>
      <Text variant="caption" color="onScrim">
        {t(`insights.figures.${kind}`)}
      </Text>
    </FigureLink>
  );
}

function OwnedCount({ plants, period }: Insights): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isStacked = useIsStackedLayout();
  const ownedPlants = filterByCondition(plants, 'owned', period);
  const count = ownedPlants.length;
  const genusCount = countPlantsByGenus(ownedPlants).length;
  const genera = genusCount > 0 ? t('plants.genusCount', { count: genusCount }) : null;
  const dateText = describeReferenceDate(period, t) ?? t('common.today');
  return (
    <FigureLink
      figure={{ kind: 'owned' }}
      year={period.year}
      value={joinDetails([t('plants.count', { count }), genera, dateText])}
      style={styles.owned}
    >
      <View style={styles.texts}>
        <Text variant="label" color="onScrim">
          {dateText}
        </Text>
        <Text variant="display" color="onScrim" style={styles.count}>
          {formatNumber(count)}
        </Text>
        <Text variant="callout" color="onScrim">
          {genera
            ? t('insights.plantUnitInGenera', { count, genera })
            : t('insights.plantUnit', { count })}
        </Text>
      </View>
      {!isStacked && (
        <View style={styles.drawings}>
          <GrowthFormImage form="columnar" size={96} style={styles.firstDrawing} />
          <GrowthFormImage form="globular" size={80} />
        </View>
      )}
    </FigureLink>
  );
}

/** The size of the collection, and the plants that entered and left it. */
export function HeadlineCard(insights: Insights): ReactElement {
  const { plants, period } = insights;
  const { t } = useTranslation();
  const addedPlants = filterByCondition(plants, 'added', period);
  const undatedCount = addedPlants.filter(({ purchaseDate }) => purchaseDate === null).length;
  const changes = (['added', 'lost', 'passedOn'] as const)
    .map((kind) => ({ kind, plantCount: filterByCondition(plants, kind, period).length }))
    .filter(({ plantCount }) => plantCount > 0);
  return (
    <View style={styles.section}>
      <View style={styles.card}>
        <OwnedCount {...insights} />
        {changes.length > 0 && (
          <View style={styles.tiles}>
            {changes.map((change) => (
              <ChangeTile key={change.kind} {...change} year={period.year} />
            ))}
          </View>
        )}
      </View>
      {period.year !== null && undatedCount > 0 && (
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {t('insights.undatedHint', { count: undatedCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  // The dark theme's primary colour is too bright for so large an area.
  card: { gap: 14, padding: 16, borderRadius: RADII.card, backgroundColor: COLORS.light.primary },
  owned: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  count: { fontSize: 48, lineHeight: 56, marginTop: 6, marginBottom: -6 },
  drawings: { flexDirection: 'row', alignItems: 'flex-end', marginLeft: -20, marginRight: -12 },
  firstDrawing: { marginRight: -36 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: RADII.field,
    backgroundColor: 'rgba(255, 255, 255, 0.12)',
  },
  equalTile: { flexBasis: 0 },
  hint: { paddingHorizontal: 2 },
});
