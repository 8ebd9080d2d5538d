// eslint-disable-next-line no-restricted-imports -- No section contains a FlashList.
import { memo, type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Insights, useInsights } from '../../hooks/insights/useInsights';
import { useToday } from '../../hooks/useToday';
import { getDateParts } from '../../utils/domain/calendar/calendarDate';
import { EmptyState } from '../ui/feedback/EmptyState';
import { QueryFallback } from '../ui/feedback/QueryStates';
import { Screen, ScreenContent } from '../ui/layout/Screen';
import { ScreenHeader } from '../ui/layout/ScreenHeader';
import { CareSection } from './care/CareSection';
import { CauseSection } from './sections/CauseSection';
import { FloweringSection } from './sections/FloweringSection';
import { GenusSection } from './sections/GenusSection';
import { HeadlineCard } from './sections/HeadlineCard';
import { InactivitySection } from './sections/InactivitySection';
import { MoneySection } from './sections/MoneySection';
import { PhotoPairSection } from './sections/PhotoPairSection';
import { SizeSection } from './size/SizeSection';
import { YearChip } from './YearChip';

/** Each section passes over the whole collection, so it must render only when `insights` changes. */
const Sections = memo(function Sections(insights: Insights): ReactElement {
  const { t } = useTranslation();
  if (insights.plants.length === 0) {
    return <EmptyState title={t('plants.emptyTitle')} message={t('plants.emptyMessage')} />;
  }
  return (
    <>
      <HeadlineCard {...insights} />
      <FloweringSection {...insights} />
      <GenusSection {...insights} />
      <MoneySection {...insights} />
      <CauseSection {...insights} />
      {insights.period.year === null && <SizeSection {...insights} />}
      <CareSection {...insights} />
      <PhotoPairSection {...insights} />
      <InactivitySection {...insights} activity="repotting" />
      <InactivitySection {...insights} activity="photo" />
    </>
  );
});

export function InsightsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [year, setYear] = useState<number | null>(getDateParts(today).year);
  const { data, query } = useInsights(year);
  // React yields between the components of a deferred render, so the sections do not block input.
  const insights = useDeferredValue(data ?? null, null);
  const isPreviousPeriod = insights !== null && insights.period.year !== year;
  return (
    <Screen>
      <ScreenHeader
        title={t('insights.title')}
        trailing={<YearChip insights={data} year={year} onChange={setYear} />}
      />
      <View
        aria-busy={isPreviousPeriod}
        style={[styles.content, isPreviousPeriod && styles.previousPeriod]}
      >
        <ScreenContent>
          {insights ? <Sections {...insights} /> : <QueryFallback query={query} />}
        </ScreenContent>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  previousPeriod: { opacity: 0.4, pointerEvents: 'none' },
});
