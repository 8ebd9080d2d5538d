import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { getFirstDate, getMonthOfDate } from '../../utils/domain/calendar/calendarMonth';
import {
  calculateGenusDistribution,
  calculateSizeHistory,
  calculateSpending,
} from '../../utils/domain/insights/insights';
import type { Plant } from '../../utils/domain/plants/plant';
import { Card } from '../ui/layout/Card';
import { Text } from '../ui/Text';
import { type Bar, BarList } from './BarList';
import { InsightSection } from './InsightSection';
import { AreaChart } from './TimeCharts';

const VISIBLE_GENUS_COUNT = 8;

interface InsightProps {
  plants: Plant[];
}

export function SizeInsight({ plants }: InsightProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const history = calculateSizeHistory(plants, today);
  const [firstMonth = getMonthOfDate(today), firstCount] = history[0] ?? [];
  const plantCount = history.at(-1)?.[1] ?? 0;
  const startLabel = formatDate(getFirstDate(firstMonth), 'shortMonthYear');
  return (
    <InsightSection id="size" hasData={history.length > 1}>
      <Card>
        <Text variant="headline">{t('plants.count', { count: plantCount })}</Text>
        <AreaChart
          values={history.map(([, value]) => value)}
          description={t('insights.size.description', {
            first: firstCount,
            date: startLabel,
            last: plantCount,
          })}
          startLabel={startLabel}
          endLabel={t('common.today')}
        />
      </Card>
    </InsightSection>
  );
}

export function GenusInsight({ plants }: InsightProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { genusCounts, otherPlantCount } = calculateGenusDistribution(plants, VISIBLE_GENUS_COUNT);
  const bars: Bar[] = genusCounts.map(({ genus, plantCount }) => ({
    label: genus,
    value: plantCount,
  }));
  if (otherPlantCount > 0) {
    bars.push({ label: t('plants.otherGenera'), value: otherPlantCount, color: 'other' });
  }
  return (
    <InsightSection id="genus" hasData={bars.length > 1}>
      <Card>
        <BarList bars={bars} formatValue={formatNumber} />
      </Card>
    </InsightSection>
  );
}

export function SpendingInsight({ plants }: InsightProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const spending = calculateSpending(plants);
  return (
    <InsightSection id="spending" hasData={spending.length > 0}>
      <Card>
        {spending.map(({ currency, amountsByYear }) => (
          <Fragment key={currency}>
            <Text variant="headline">
              {formatPrice(
                amountsByYear.reduce((total, [, amount]) => total + amount, 0),
                currency,
              )}
            </Text>
            <BarList
              bars={amountsByYear.map(([year, value]) => ({
                label: year || t('insights.spending.noDate'),
                value,
              }))}
              formatValue={(amount) => formatPrice(amount, currency)}
            />
          </Fragment>
        ))}
      </Card>
    </InsightSection>
  );
}
