import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../../constants/theme';
import type { GrowthChartData } from '../../../utils/domain/growth/growthSeries';
import { Card } from '../../ui/layout/Card';
import { FloweringStrip } from './FloweringStrip';
import { GrowthChart } from './GrowthChart';

export interface GrowthCardProps {
  chartData: GrowthChartData | null;
  floweringMonths: ReadonlySet<number>;
}

export const GrowthCard = memo(function GrowthCard({
  chartData,
  floweringMonths,
}: GrowthCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {chartData && <GrowthChart data={chartData} />}
      {floweringMonths.size > 0 && <FloweringStrip months={floweringMonths} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
});
