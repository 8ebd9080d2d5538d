import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Insights } from '../../../hooks/insights/useInsights';
import { useOpenFigure } from '../../../hooks/insights/useOpenFigure';
import { useFormatters } from '../../../hooks/useFormatters';
import { filterByCondition, MONEY_KINDS } from '../../../utils/domain/insights/figures';
import { calculateTotals, type MoneyTotal } from '../../../utils/domain/insights/summary';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { RowCard } from '../../ui/layout/Card';
import { ListRow } from '../../ui/layout/ListRow';
import { Text } from '../../ui/Text';
import { FigureLink } from '../FigureLink';
import { InsightSection } from '../InsightSection';

/** The plants of the period that are in no total. */
const EXCLUSION_KINDS = ['unpriced', 'unpricedSales'] as const;

const TOTAL_COLORS = {
  spending: 'text',
  income: 'primary',
  undatedSpending: 'textSecondary',
} as const;

function Total({ total, year }: { total: MoneyTotal; year: number | null }): ReactElement {
  const { kind, currency, amount, plantCount: count } = total;
  const { t } = useTranslation();
  const price = useFormatters().formatPrice(amount, currency);
  const caption = t(`insights.totals.${kind}`, { count });
  return (
    <FigureLink
      figure={{ kind, currency }}
      year={year}
      value={joinDetails([price, caption])}
      style={styles.total}
    >
      <Text
        variant="headline"
        color={TOTAL_COLORS[kind]}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {price}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {caption}
      </Text>
    </FigureLink>
  );
}

export function MoneySection({ plants, period }: Insights): ReactElement | null {
  const { t } = useTranslation();
  const openFigure = useOpenFigure();
  const columns = MONEY_KINDS.map((kind) => ({
    kind,
    totals: calculateTotals(plants, kind, period),
  })).filter(({ totals }) => totals.length > 0);
  if (columns.length === 0) return null;
  const exclusions = EXCLUSION_KINDS.map((kind) => ({
    kind,
    count: filterByCondition(plants, kind, period).length,
  })).filter(({ count }) => count > 0);
  return (
    <InsightSection title={t('insights.money')}>
      <RowCard>
        <View style={styles.columns}>
          {columns.map(({ kind, totals }) => (
            <View key={kind} style={styles.column}>
              {totals.map((total) => (
                <Total key={total.currency} total={total} year={period.year} />
              ))}
            </View>
          ))}
        </View>
        {exclusions.map(({ kind, count }) => (
          <ListRow
            key={kind}
            label={t(`insights.figures.${kind}`)}
            value={t('plants.count', { count })}
            onPress={() => openFigure({ kind }, period.year)}
          />
        ))}
      </RowCard>
    </InsightSection>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', padding: 4 },
  // Two share a line, unless an amount needs more than half of it.
  column: { flexGrow: 1, minWidth: '49%', maxWidth: '100%' },
  total: { gap: 4, paddingHorizontal: 10, paddingVertical: 12 },
});
