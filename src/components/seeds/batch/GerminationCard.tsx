import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type ColorName, RADII, type TextVariant } from '../../../constants/theme';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import type { SeedBatchSummary } from '../../../utils/domain/seeds/seedBatch';
import { joinDetails } from '../../../utils/localization/joinDetails';
import {
  describeGerminationRate,
  describeGerminationTime,
} from '../../../utils/localization/seedTexts';
import { Card } from '../../ui/layout/Card';
import { Text } from '../../ui/Text';

/** Three larger counts need smaller type to share a line. */
const MAX_DISPLAY_COUNT = 999;

interface CountFigureProps {
  count: number | null;
  label: string;
  color: ColorName;
  variant: TextVariant;
}

function CountFigure({ count, label, color, variant }: CountFigureProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isStacked = useIsStackedLayout();
  const value = count === null ? t('seeds.unknown') : formatNumber(count);
  return (
    <View
      accessible
      aria-label={t('common.fieldValue', { field: label, value })}
      style={isStacked ? styles.stackedFigure : styles.figure}
    >
      <Text variant={variant} color={count ? color : 'textSecondary'}>
        {count === null ? '–' : value}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </View>
  );
}

/** The germinated and potted shares of `seedCount`. The figures above state the same. */
function ShareBar({
  seedCount,
  germinatedCount,
  plantCount,
}: SeedBatchSummary): ReactElement | null {
  const styles = useStyles();
  if (!seedCount) return null;
  const getWidth = (count: number): `${number}%` => `${Math.min(100, (100 * count) / seedCount)}%`;
  return (
    <View style={styles.track}>
      <View style={[styles.share, styles.germinated, { width: getWidth(germinatedCount ?? 0) }]} />
      <View style={[styles.share, styles.potted, { width: getWidth(plantCount) }]} />
    </View>
  );
}

export function GerminationCard({ batch }: { batch: SeedBatchSummary }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday();
  const isStacked = useIsStackedLayout();
  const { seedCount, germinatedCount, plantCount } = batch;
  const largestCount = Math.max(seedCount ?? 0, germinatedCount ?? 0, plantCount);
  const variant = largestCount > MAX_DISPLAY_COUNT ? 'title' : 'display';
  const summary = joinDetails([
    describeGerminationRate(batch, t),
    describeGerminationTime(batch, today, t),
  ]);
  return (
    <Card style={styles.card}>
      <View style={!isStacked && styles.figures}>
        <CountFigure
          variant={variant}
          count={seedCount}
          label={t('seeds.counts.sown')}
          color="text"
        />
        <CountFigure
          variant={variant}
          count={germinatedCount}
          label={t('seeds.counts.germinated')}
          color="primary"
        />
        <CountFigure
          variant={variant}
          count={plantCount}
          label={t('seeds.counts.potted')}
          color="danger"
        />
      </View>
      <ShareBar {...batch} />
      {summary !== '' && (
        <Text variant="caption" color="textSecondary" align={isStacked ? undefined : 'center'}>
          {summary}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 8, paddingVertical: 14 },
  figures: { flexDirection: 'row', gap: 8 },
  figure: { flex: 1, alignItems: 'center' },
  stackedFigure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  track: {
    height: 10,
    marginTop: 4,
    borderRadius: RADII.round,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  share: { position: 'absolute', height: '100%' },
  germinated: { backgroundColor: colors.primary },
  potted: { backgroundColor: colors.repotting },
}));
