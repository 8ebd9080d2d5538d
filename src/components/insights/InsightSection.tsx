import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Activity } from '../../utils/domain/insights/insights';
import { Notice } from '../ui/feedback/Notice';
import { SectionHeader } from '../ui/layout/Section';

interface InsightSectionProps {
  id: 'size' | 'genus' | 'spending' | 'care' | Activity;
  hasData: boolean;
  children: ReactNode;
}

/** Shows `children`, or what the user has to record before they have something to show. */
export function InsightSection({ id, hasData, children }: InsightSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeader title={t(`insights.${id}.title`)} />
      {hasData ? (
        children
      ) : (
        <Notice
          icon="chart-timeline-variant"
          tone="neutral"
          title={t('insights.tooLittleData')}
          message={t(`insights.${id}.empty`)}
        />
      )}
    </View>
  );
}
