import { CareInsight, InactivityInsight } from './CareInsights';
import { GenusInsight, SizeInsight, SpendingInsight } from './CollectionInsights';
import { QueryFallback } from '../ui/QueryStates';
import type { ReactElement } from 'react';
import { Screen, ScreenContent } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { useCareHistory } from '../../hooks/useCareHistory';
import { usePlants } from '../../hooks/usePlants';
import { useTranslation } from 'react-i18next';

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
