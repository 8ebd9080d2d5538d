import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Insights } from '../../../hooks/insights/useInsights';
import { countLossesByCause } from '../../../utils/domain/insights/summary';
import { PagedRowCard } from '../../ui/layout/PagedRowCard';
import { Text } from '../../ui/Text';
import { BarRow } from '../BarRow';
import { InsightSection } from '../InsightSection';

export function CauseSection({ plants, period }: Insights): ReactElement | null {
  const { t } = useTranslation();
  const causes = countLossesByCause(plants, period);
  if (causes.every(({ name }) => name === null)) return null;
  const maxPlantCount = Math.max(...causes.map(({ plantCount }) => plantCount));
  return (
    <InsightSection title={t('insights.causes')}>
      <PagedRowCard
        items={causes}
        renderRow={({ name: cause, plantCount }) => (
          <BarRow
            key={cause ?? ''}
            figure={{ kind: 'cause', cause }}
            year={period.year}
            plantCount={plantCount}
            maxPlantCount={maxPlantCount}
            color={cause === null ? 'other' : 'danger'}
          >
            <Text>{cause ?? t('insights.noCause')}</Text>
          </BarRow>
        )}
      />
    </InsightSection>
  );
}
