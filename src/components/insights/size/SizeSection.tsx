import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Insights } from '../../../hooks/insights/useInsights';
import { useOpenFigure } from '../../../hooks/insights/useOpenFigure';
import { useIsCompactLayout } from '../../../hooks/ui/useIsCompactLayout';
import { useFormatters } from '../../../hooks/useFormatters';
import { addCalendarMonths, getYearOfMonth } from '../../../utils/domain/calendar/calendarMonth';
import { calculateSizeHistory, listYearEndSizes } from '../../../utils/domain/insights/ownedPlants';
import { createPeriod, type Period } from '../../../utils/domain/insights/period';
import { describeReferenceDate } from '../../../utils/localization/figureTexts';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { RowCard } from '../../ui/layout/Card';
import { Text } from '../../ui/Text';
import { FigureLink } from '../FigureLink';
import { InsightSection } from '../InsightSection';
import { SizeChart } from './SizeChart';

function YearEndSize({ period, count }: { period: Period; count: number }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isCompactLayout = useIsCompactLayout();
  const dateText = describeReferenceDate(period, t) ?? t('common.today');
  return (
    <FigureLink
      figure={{ kind: 'owned' }}
      year={period.year}
      value={joinDetails([t('plants.count', { count }), dateText])}
      style={[styles.entry, { width: isCompactLayout ? '50%' : '25%' }]}
    >
      <Text variant="button" color="primary">
        {formatNumber(count)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {period.year}
      </Text>
    </FigureLink>
  );
}

export function SizeSection({ plants, period: { referenceDate } }: Insights): ReactElement | null {
  const { t } = useTranslation();
  const openFigure = useOpenFigure();
  const sizeHistory = calculateSizeHistory(plants, referenceDate);
  const firstMonth = sizeHistory[0]?.[0];
  if (!firstMonth || sizeHistory.length < 2) return null;
  return (
    <InsightSection title={t('insights.size.title')}>
      <RowCard>
        <SizeChart
          firstMonth={firstMonth}
          plantCounts={sizeHistory.map(([, plantCount]) => plantCount)}
          onPress={(monthIndex) =>
            openFigure({ kind: 'owned' }, getYearOfMonth(addCalendarMonths(firstMonth, monthIndex)))
          }
        />
        <View style={styles.legend}>
          {listYearEndSizes(sizeHistory).map(([year, plantCount]) => (
            <YearEndSize key={year} period={createPeriod(year, referenceDate)} count={plantCount} />
          ))}
        </View>
      </RowCard>
    </InsightSection>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 6 },
  entry: { paddingLeft: 16, paddingVertical: 6 },
});
