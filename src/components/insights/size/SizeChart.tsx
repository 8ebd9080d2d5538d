import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { createThemedStyles, useTheme } from '../../../hooks/ui/useTheme';
import { useFormatters } from '../../../hooks/useFormatters';
import { type CalendarMonth, getFirstDate } from '../../../utils/domain/calendar/calendarMonth';
import { Text } from '../../ui/Text';

const CHART_HEIGHT = 104;
const LINE_WIDTH = 2;

interface SizeChartProps {
  firstMonth: CalendarMonth;
  /** One per month up to today, and at least two. */
  plantCounts: number[];
  /** Receives the index in `plantCounts` that is nearest to the tap. */
  onPress: (monthIndex: number) => void;
}

export function SizeChart({ firstMonth, plantCounts, onPress }: SizeChartProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatNumber } = useFormatters();
  const [width, setWidth] = useState(0);
  const date = formatDate(getFirstDate(firstMonth), 'shortMonthYear');
  const maxCount = Math.max(1, ...plantCounts);
  const monthWidth = width / (plantCounts.length - 1);
  const plantHeight = (CHART_HEIGHT - LINE_WIDTH / 2) / maxCount;
  const points = plantCounts.map(
    (count, index) => `${index * monthWidth} ${CHART_HEIGHT - count * plantHeight}`,
  );
  const linePath = `M${points.join('L')}`;

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => onPress(Math.round(x / monthWidth)));

  return (
    <View
      accessible
      role="img"
      aria-label={t('insights.size.description', {
        first: plantCounts[0],
        date,
        last: plantCounts.at(-1),
      })}
      style={styles.chart}
    >
      <Text variant="caption" color="textSecondary">
        {formatNumber(maxCount)}
      </Text>
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.plot}
        >
          <Svg width={width} height={CHART_HEIGHT}>
            <Path d={`${linePath}V${CHART_HEIGHT}H0Z`} fill={colors.primaryTint} />
            <Path
              d={linePath}
              fill="none"
              stroke={colors.primary}
              strokeWidth={LINE_WIDTH}
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      </GestureDetector>
      <View style={styles.axis}>
        <Text variant="caption" color="textSecondary">
          {date}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('common.today')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { gap: 4, padding: 16, paddingBottom: 12 },
  plot: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.border },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
