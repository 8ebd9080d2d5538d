import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createThemedStyles, useTheme } from '../../../hooks/ui/useTheme';
import { useFormatters } from '../../../hooks/useFormatters';
import { MONTHS } from '../../../utils/domain/calendar/calendarMonth';
import type { CareType } from '../../../utils/domain/care/careLog';
import { countLogs, type MonthlyCareCount } from '../../../utils/domain/insights/history';
import { Text } from '../../ui/Text';

const CHART_HEIGHT = 104;
/** Keeps a month with few logs distinct from an empty one. */
const MIN_BAR_HEIGHT = 3;

interface MonthChartProps {
  careCounts: MonthlyCareCount[];
  /** From the bottom of a bar to its top. */
  types: CareType[];
  selectedMonth: number | null;
  onSelect: (month: number | null) => void;
}

/**
 * Twelve bars are narrower than a touch target, so the chart is one target, and a tap selects the
 * month below it. `MonthStepper` is the alternative with buttons.
 */
export function MonthChart({
  careCounts,
  types,
  selectedMonth,
  onSelect,
}: MonthChartProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatMonthName } = useFormatters();
  const [width, setWidth] = useState(0);
  const bars = MONTHS.map((month) => ({
    month,
    logCount: countLogs(careCounts, { month, type: null }),
  }));
  const maxLogCount = Math.max(...bars.map(({ logCount }) => logCount));

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => {
      const month = MONTHS[Math.floor((x / width) * MONTHS.length)] ?? null;
      onSelect(month === selectedMonth ? null : month);
    });

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label={bars
          .map(({ month, logCount }) => `${formatMonthName(month, 'month')}: ${logCount}`)
          .join(', ')}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        {bars.map(({ month, logCount }) => (
          <View
            key={month}
            style={[styles.column, month === selectedMonth && styles.selectedColumn]}
          >
            {logCount > 0 ? (
              <View
                style={[
                  styles.bar,
                  { height: Math.max(MIN_BAR_HEIGHT, (logCount * CHART_HEIGHT) / maxLogCount) },
                ]}
              >
                {types.map((type) => (
                  <View
                    key={type}
                    style={{
                      flexGrow: countLogs(careCounts, { month, type }),
                      backgroundColor: colors[type],
                    }}
                  />
                ))}
              </View>
            ) : (
              <View style={[styles.bar, styles.emptyBar]} />
            )}
            <Text
              variant="badge"
              color={month === selectedMonth ? 'text' : 'textSecondary'}
              align="center"
            >
              {formatMonthName(month, 'narrowMonth')}
            </Text>
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', margin: 10 },
  column: { flex: 1, justifyContent: 'flex-end', gap: 4, paddingVertical: 5, borderRadius: 8 },
  selectedColumn: { backgroundColor: colors.surfaceMuted },
  bar: {
    flexDirection: 'column-reverse',
    marginHorizontal: 4,
    borderRadius: 4,
    overflow: 'hidden',
  },
  emptyBar: { height: 2, backgroundColor: colors.border },
}));
