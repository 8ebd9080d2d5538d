import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGrowthTexts } from '../../../hooks/growth/useGrowthTexts';
import { useFormatters } from '../../../hooks/useFormatters';
import type { GrowthChartData } from '../../../utils/domain/growth/growthSeries';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { Text } from '../../ui/Text';
import { GrowthPlot, LineSample } from './GrowthPlot';

/** The latest sizes and their change, above a line per dimension. */
export function GrowthChart({ data }: { data: GrowthChartData }): ReactElement {
  const { seriesList, measurementCount, startDate, endDate } = data;
  const { t } = useTranslation();
  const { formatDate, formatDateStamp } = useFormatters();
  const { describeSize, describeGrowth } = useGrowthTexts();
  const headlines = seriesList.map((series) => ({
    sizeText: describeSize(series.lastPoint.millimeters, series.dimension),
    growthText: describeGrowth(series),
  }));
  const summary = joinDetails([
    t('growth.chart', {
      count: measurementCount,
      start: formatDate(startDate, 'long'),
      end: formatDate(endDate, 'long'),
    }),
    ...headlines.flatMap(({ sizeText, growthText }) => [sizeText, growthText]),
  ]);

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      {headlines.map(({ sizeText, growthText }, seriesIndex) => (
        <View key={seriesIndex} style={styles.headline}>
          <View style={styles.size}>
            {seriesList.length > 1 && <LineSample seriesIndex={seriesIndex} />}
            <Text variant="title">{sizeText}</Text>
          </View>
          <Text variant="label" color="primary">
            {growthText}
          </Text>
        </View>
      ))}
      <GrowthPlot seriesList={seriesList} />
      <View style={styles.axis}>
        {[startDate, endDate].map((date, index) => (
          <Text key={index} variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {formatDateStamp(date)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 2 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  size: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
