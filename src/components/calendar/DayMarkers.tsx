import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARE_TYPES } from '../../constants/careTypes';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/ui/useTheme';
import type { CareType } from '../../utils/domain/care/careLog';
import { Text } from '../ui/Text';

export type Marker = CareType | 'due';

export const MARKERS: Marker[] = ['due', ...CARE_TYPES];

export function getMarkerLabel(marker: Marker, t: TFunction): string {
  return marker === 'due' ? t('calendar.wateringDue') : t(`careDone.${marker}`);
}

function MarkerDot({ marker }: { marker: Marker }): ReactElement {
  const { colors } = useTheme();
  const colorStyle =
    marker === 'due'
      ? { borderColor: colors.watering }
      : { borderColor: colors[marker], backgroundColor: colors[marker] };
  return <View style={[styles.dot, colorStyle]} />;
}

export function DayMarkers({ markers }: { markers: Marker[] }): ReactElement {
  return (
    <View style={styles.dots}>
      {markers.map((marker) => (
        <MarkerDot key={marker} marker={marker} />
      ))}
    </View>
  );
}

export function MarkerLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    // Each day's accessibility label already names its markers.
    <View aria-hidden style={styles.legend}>
      {MARKERS.map((marker) => (
        <View key={marker} style={styles.legendEntry}>
          <MarkerDot marker={marker} />
          <Text variant="caption" color="textSecondary">
            {getMarkerLabel(marker, t)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderWidth: 1.5, borderRadius: RADII.round },
  dots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 2,
    minHeight: 8,
    marginVertical: 2,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 12,
    rowGap: 2,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
