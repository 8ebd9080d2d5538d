import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CARE_TYPES } from '../../constants/careTypes';
import type { CareHistory } from '../../hooks/insights/useCareHistory';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { sumByKey } from '../../utils/common/sumByKey';
import { getFirstDate } from '../../utils/domain/calendar/calendarMonth';
import {
  type Activity,
  type LastActivityDates,
  rankByInactivity,
} from '../../utils/domain/insights/insights';
import type { Plant } from '../../utils/domain/plants/plant';
import { formatDuration } from '../../utils/localization/timeSpan';
import { PlantLinkRow } from '../shared/PlantLinkRow';
import { Card, RowCard } from '../ui/layout/Card';
import { Text } from '../ui/Text';
import { BarList } from './BarList';
import { InsightSection } from './InsightSection';
import { ColumnChart } from './TimeCharts';

const VISIBLE_PLANT_COUNT = 5;

export function CareInsight({
  history: { months, careCounts },
}: {
  history: CareHistory;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const countsByMonth = sumByKey(careCounts.map(({ month, logCount }) => [month, logCount]));
  const countsByType = sumByKey(careCounts.map(({ type, logCount }) => [type, logCount]));
  return (
    <InsightSection id="care" hasData={careCounts.length > 0}>
      <Card>
        <ColumnChart
          columns={months.map((month) => ({
            label: formatDate(getFirstDate(month), 'shortMonthYear'),
            value: countsByMonth.get(month) ?? 0,
          }))}
        />
        <BarList
          bars={CARE_TYPES.filter((type) => countsByType.has(type)).map((type) => ({
            label: t(`careType.${type}`),
            value: countsByType.get(type) ?? 0,
            color: type,
          }))}
          formatValue={formatNumber}
        />
      </Card>
    </InsightSection>
  );
}

interface InactivityInsightProps {
  activity: Activity;
  plants: Plant[];
  lastDates: LastActivityDates[];
}

export function InactivityInsight({
  activity,
  plants,
  lastDates,
}: InactivityInsightProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const entries = rankByInactivity(plants, lastDates, activity)
    .slice(0, VISIBLE_PLANT_COUNT)
    .filter(({ sinceDate }) => sinceDate < today);
  return (
    <InsightSection id={activity} hasData={entries.length > 0}>
      <RowCard>
        {entries.map(({ plant, sinceDate, hasOccurred }) => (
          <PlantLinkRow
            key={plant.id}
            plant={plant}
            detailsPrefix={<Text variant="label">{formatDuration(sinceDate, today, t)}</Text>}
            details={hasOccurred ? formatDate(sinceDate) : t(`insights.${activity}.never`)}
          />
        ))}
      </RowCard>
    </InsightSection>
  );
}
