import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useInsights } from '../../hooks/insights/useInsights';
import { countOwnedByGenus } from '../../utils/domain/insights/summary';
import { getGrowthForm } from '../../utils/domain/plants/growthForm';
import { describeReferenceDate } from '../../utils/localization/figureTexts';
import type { RootScreenProps } from '../navigation/routes';
import { EmptyState } from '../ui/feedback/EmptyState';
import { QueryFallback } from '../ui/feedback/QueryStates';
import { GrowthFormImage } from '../ui/GrowthFormImage';
import { CardSegment, getSegmentPosition } from '../ui/layout/Card';
import { List } from '../ui/layout/List';
import { Screen } from '../ui/layout/Screen';
import { ScreenHeader } from '../ui/layout/ScreenHeader';
import { BarRow } from './BarRow';
import { GenusName } from './GenusName';

export function GeneraScreen({ route }: RootScreenProps<'Genera'>): ReactElement {
  const { year } = route.params;
  const { t } = useTranslation();
  const { data, query } = useInsights(year);
  const genera = useMemo(() => (data ? countOwnedByGenus(data.plants, data.period) : []), [data]);
  const maxPlantCount = Math.max(...genera.map(({ plantCount }) => plantCount));
  return (
    <Screen>
      <ScreenHeader
        title={t('insights.genera')}
        subtitle={data && describeReferenceDate(data.period, t)}
      />
      <List
        data={genera}
        keyExtractor={({ name }) => name ?? ''}
        renderItem={({ item: { name: genus, plantCount }, index }) => (
          <CardSegment {...getSegmentPosition(index, genera.length)}>
            <BarRow
              figure={{ kind: 'genus', genus }}
              year={year}
              plantCount={plantCount}
              maxPlantCount={maxPlantCount}
              color={genus === null ? 'other' : 'primary'}
              image={<GrowthFormImage form={getGrowthForm(genus ?? '')} size={44} />}
            >
              <GenusName genus={genus} variant="plantName" />
            </BarRow>
          </CardSegment>
        )}
        ListEmptyComponent={
          data ? (
            <EmptyState
              growthForm="trailing"
              title={t('locations.emptyTitle')}
              message={t('insights.emptyMessage')}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
    </Screen>
  );
}
