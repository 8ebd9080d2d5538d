import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsStackedLayout } from '../../hooks/ui/useIsStackedLayout';
import { useFormatters } from '../../hooks/useFormatters';
import type { RecordCounts as Counts } from '../../utils/importExport/archive/format/archiveTables';
import { Card } from '../ui/layout/Card';
import { Text } from '../ui/Text';

const MAIN_RECORD_TYPES = ['plants', 'careLogs', 'photos'] as const;

/** A collection without any of these gets no tile for them. */
const OPTIONAL_RECORD_TYPES = ['followUps', 'seedBatches', 'wishlistItems'] as const;

/** The largest count that fits a tile in the display font on a 320 pt screen. */
const MAX_DISPLAY_COUNT = 9999;

interface RecordCountsProps {
  counts: Counts;
  /** Selects "plants" or "plants added". */
  variant?: 'total' | 'added';
}

export function RecordCounts({ counts, variant = 'total' }: RecordCountsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const countVariant = Math.max(...Object.values(counts)) > MAX_DISPLAY_COUNT ? 'title' : 'display';
  const isStacked = useIsStackedLayout();
  const optionalTypes = OPTIONAL_RECORD_TYPES.filter((type) => counts[type] > 0);
  const hasOnlyOptionalTypes = counts.plants === 0 && optionalTypes.length > 0;
  const recordTypes = hasOnlyOptionalTypes
    ? optionalTypes
    : [...MAIN_RECORD_TYPES, ...optionalTypes];
  // Four tiles make two rows of two, so that none is alone in its row.
  const columnStyle = recordTypes.length === 4 ? styles.halfWidth : styles.thirdWidth;
  return (
    <View style={[styles.tiles, !isStacked && styles.row]}>
      {recordTypes.map((recordType) => {
        const count = counts[recordType];
        const label = t(`archive.counts.${variant}.${recordType}`, { count });
        return (
          <Card
            key={recordType}
            accessible
            aria-label={`${formatNumber(count)} ${label}`}
            style={[styles.tile, !isStacked && columnStyle]}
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
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  halfWidth: { flexGrow: 1, flexBasis: '45%' },
  thirdWidth: { flexGrow: 1, flexBasis: '30%' },
  tile: { gap: 0, paddingHorizontal: 4, paddingVertical: 12 },
});
