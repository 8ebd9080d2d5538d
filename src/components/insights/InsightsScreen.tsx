import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCareHistory } from '../../hooks/insights/useCareHistory';
import { usePlants } from '../../hooks/plants/usePlants';
import { QueryFallback } from '../ui/feedback/QueryStates';
import { Screen, ScreenContent } from '../ui/layout/Screen';
import { ScreenHeader } from '../ui/layout/ScreenHeader';
import { CareInsight, InactivityInsight } from './CareInsights';
import { GenusInsight, SizeInsight, SpendingInsight } from './CollectionInsights';

export function InsightsScreen(): ReactElement {
  const { t } = useTranslation();
  const plants = usePlants();
  const query = useCareHistory();
  return (
    <Screen>
      <ScreenHeader title={t('insights.title')} />
      {query.data ? (
        <ScreenContent>
          <SizeInsight plants={plants} />
          <GenusInsight plants={plants} />
          <SpendingInsight plants={plants} />
          <CareInsight history={query.data} />
          <InactivityInsight
            activity="repotting"
            plants={plants}
            lastDates={query.data.lastDates}
          />
          <InactivityInsight activity="photo" plants={plants} lastDates={query.data.lastDates} />
        </ScreenContent>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
