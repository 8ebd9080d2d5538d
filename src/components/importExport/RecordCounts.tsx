import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsStackedLayout } from '../../hooks/ui/useIsStackedLayout';

import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../ui/layout/Card';
import { Text } from '../ui/Text';

const RECORD_TYPES = ['plants', 'careLogs', 'photos'] as const;

/** The largest count that fits a tile in the display font on a 320 pt screen. */
const MAX_DISPLAY_COUNT = 9999;

interface RecordCountsProps {
  counts: Record<(typeof RECORD_TYPES)[number], number>;
  /** Selects "plants" or "plants added". */
  variant?: 'total' | 'added';
}

export function RecordCounts({ counts, variant = 'total' }: RecordCountsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const countVariant = Math.max(...Object.values(counts)) > MAX_DISPLAY_COUNT ? 'title' : 'display';
  const isStacked = useIsStackedLayout();
  return (
    <View style={[styles.tiles, !isStacked && styles.row]}>
      {RECORD_TYPES.map((recordType) => {
        const count = counts[recordType];
        const label = t(`archive.counts.${variant}.${recordType}`, { count });
        return (
          <Card
            key={recordType}
            accessible
            aria-label={`${formatNumber(count)} ${label}`}
            style={[styles.tile, !isStacked && styles.column]}
          >
            <Text variant={countVariant} align="center" numberOfLines={1} adjustsFontSizeToFit>
              {formatNumber(count)}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {label}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: 8 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  tile: { gap: 0, paddingHorizontal: 4, paddingVertical: 12 },
});
