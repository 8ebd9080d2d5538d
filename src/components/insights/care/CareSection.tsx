import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARE_TYPE_ICONS, CARE_TYPES } from '../../../constants/careTypes';
import type { Insights } from '../../../hooks/insights/useInsights';
import { useIsCompactLayout } from '../../../hooks/ui/useIsCompactLayout';
import { useFormatters } from '../../../hooks/useFormatters';
import { type CareCriteria, countLogs } from '../../../utils/domain/insights/history';
import { Icon } from '../../ui/Icon';
import { RowCard } from '../../ui/layout/Card';
import { Text } from '../../ui/Text';
import { FigureLink } from '../FigureLink';
import { InsightSection } from '../InsightSection';
import { MonthChart } from './MonthChart';
import { MonthStepper } from './MonthStepper';

interface CareCountProps extends CareCriteria {
  year: number | null;
  logCount: number;
}

/** An entry of the chart's legend. It stays at zero, so that a new month moves nothing. */
function CareCount({ year, month, type, logCount }: CareCountProps): ReactElement {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  const value = useFormatters().formatNumber(logCount);
  return (
    <FigureLink
      figure={{ kind: 'care', month, type }}
      year={year}
      value={value}
      isDisabled={logCount === 0}
      style={[styles.entry, { width: isCompactLayout ? '100%' : '50%' }]}
    >
      <Icon
        name={type === null ? 'notebook-outline' : CARE_TYPE_ICONS[type]}
        color={type ?? 'textSecondary'}
      />
      <View style={styles.texts}>
        <Text variant="button">{value}</Text>
        <Text variant="caption" color="textSecondary">
          {type === null ? t('calendar.allCare') : t(`careType.${type}`)}
        </Text>
      </View>
    </FigureLink>
  );
}

export function CareSection({
  period: { year },
  history: { careCounts },
}: Insights): ReactElement | null {
  const { t } = useTranslation();
  const [month, setMonth] = useState<number | null>(null);
  if (careCounts.length === 0) return null;
  const types = CARE_TYPES.filter((type) => careCounts.some((count) => count.type === type));
  const legendTypes = types.length > 1 ? [null, ...types] : types;
  return (
    <InsightSection
      title={t('insights.careByMonth')}
      detail={year === null ? t('insights.allYears') : undefined}
    >
      <RowCard>
        <MonthChart
          careCounts={careCounts}
          types={types}
          selectedMonth={month}
          onSelect={setMonth}
        />
        <View>
          <MonthStepper month={month} onChange={setMonth} />
          <View style={styles.legend}>
            {legendTypes.map((type) => (
              <CareCount
                key={type ?? ''}
                year={year}
                month={month}
                type={type}
                logCount={countLogs(careCounts, { month, type })}
              />
            ))}
          </View>
        </View>
      </RowCard>
    </InsightSection>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', paddingBottom: 8 },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
});
