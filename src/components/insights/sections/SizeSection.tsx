import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Insights } from '../../../hooks/insights/useInsights';
import { createThemedStyles, useTheme } from '../../../hooks/ui/useTheme';
import { useFormatters } from '../../../hooks/useFormatters';
import { getFirstDate } from '../../../utils/domain/calendar/calendarMonth';
import { calculateSizeHistory } from '../../../utils/domain/insights/ownedPlants';
import { Card } from '../../ui/layout/Card';
import { Text } from '../../ui/Text';
import { InsightSection } from '../InsightSection';

const CHART_HEIGHT = 104;
const LINE_WIDTH = 2;

/** `values` has at least two entries, at equal time steps. */
function AreaChart({ values }: { values: number[] }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const [width, setWidth] = useState(0);
  const maxValue = Math.max(1, ...values);
  const points = values.map(
    (value, index) =>
      `${(index * width) / (values.length - 1)} ${CHART_HEIGHT - (value * (CHART_HEIGHT - LINE_WIDTH / 2)) / maxValue}`,
  );
  const linePath = `M${points.join('L')}`;
  return (
    <>
      <Text variant="caption" color="textSecondary">
        {formatNumber(maxValue)}
      </Text>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.plot}>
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
    </>
  );
}

export function SizeSection({ plants, period }: Insights): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const sizeHistory = calculateSizeHistory(plants, period.referenceDate);
  const [firstEntry] = sizeHistory;
  if (!firstEntry || sizeHistory.length < 2) return null;
  const values = sizeHistory.map(([, plantCount]) => plantCount);
  const date = formatDate(getFirstDate(firstEntry[0]), 'shortMonthYear');
  return (
    <InsightSection title={t('insights.size.title')}>
      <Card
        accessible
        role="img"
        aria-label={t('insights.size.description', { first: values[0], date, last: values.at(-1) })}
        style={styles.card}
      >
        <AreaChart values={values} />
        <View style={styles.axis}>
          <Text variant="caption" color="textSecondary">
            {date}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('common.today')}
          </Text>
        </View>
      </Card>
    </InsightSection>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 4 },
  plot: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.border },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
