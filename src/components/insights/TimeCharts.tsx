import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createThemedStyles, useTheme } from '../../hooks/ui/useTheme';
import { useFormatters } from '../../hooks/useFormatters';
import { Text } from '../ui/Text';

const CHART_HEIGHT = 104;
const LINE_WIDTH = 2;

interface ChartFrameProps {
  /** The text alternative of the chart. */
  description: string;
  startLabel: string | undefined;
  endLabel: string | undefined;
}

function ChartFrame({
  description,
  startLabel,
  endLabel,
  maxValue,
  children,
}: ChartFrameProps & { maxValue: number; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  return (
    <View accessible role="img" aria-label={description}>
      <Text variant="caption" color="textSecondary">
        {formatNumber(maxValue)}
      </Text>
      <View style={styles.plot}>{children}</View>
      <View style={styles.axis}>
        <Text variant="caption" color="textSecondary">
          {startLabel}
        </Text>
        <Text variant="caption" color="textSecondary">
          {endLabel}
        </Text>
      </View>
    </View>
  );
}

/** `values` has at least two entries, at equal time steps. */
export function AreaChart({
  values,
  ...frameProps
}: ChartFrameProps & { values: number[] }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const maxValue = Math.max(1, ...values);
  const points = values.map(
    (value, index) =>
      `${(index * width) / (values.length - 1)} ${CHART_HEIGHT - (value * (CHART_HEIGHT - LINE_WIDTH / 2)) / maxValue}`,
  );
  const linePath = `M${points.join('L')}`;
  return (
    <ChartFrame {...frameProps} maxValue={maxValue}>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.area}>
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
    </ChartFrame>
  );
}

export function ColumnChart({
  columns,
}: {
  columns: { label: string; value: number }[];
}): ReactElement {
  const styles = useStyles();
  const maxValue = Math.max(1, ...columns.map(({ value }) => value));
  return (
    <ChartFrame
      description={columns.map(({ label, value }) => `${label}: ${value}`).join(', ')}
      startLabel={columns[0]?.label}
      endLabel={columns.at(-1)?.label}
      maxValue={maxValue}
    >
      {columns.map(({ label, value }) => (
        <View key={label} style={[styles.column, { height: (value * CHART_HEIGHT) / maxValue }]} />
      ))}
    </ChartFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    height: CHART_HEIGHT + 2,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  area: { flex: 1 },
  column: {
    flex: 1,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: colors.primary,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 4 },
}));
