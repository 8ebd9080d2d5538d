import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Insights } from '../../../hooks/insights/useInsights';
import { useOpenFigure } from '../../../hooks/insights/useOpenFigure';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Figure } from '../../../utils/domain/insights/figures';
import type { Activity } from '../../../utils/domain/insights/history';
import { rankByInactivity } from '../../../utils/domain/insights/inactivity';
import {
  describeFigurePlant,
  describeReferenceDate,
} from '../../../utils/localization/figureTexts';
import { PlantLinkRow } from '../../shared/PlantLinkRow';
import { RowCard } from '../../ui/layout/Card';
import { InsightSection } from '../InsightSection';

const VISIBLE_PLANT_COUNT = 3;

export function InactivitySection({
  plants,
  period,
  history,
  activity,
}: Insights & { activity: Activity }): ReactElement | null {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const openFigure = useOpenFigure();
  const activities = history.activities[activity];
  const rankedPlants = rankByInactivity(plants, activities, period);
  if (rankedPlants.length === 0) return null;
  const figure: Figure = { kind: 'inactivity', activity };
  return (
    <InsightSection
      title={t(`insights.${activity}.title`)}
      detail={describeReferenceDate(period, t)}
      onOpen={() => openFigure(figure, period.year)}
    >
      <RowCard>
        {rankedPlants.slice(0, VISIBLE_PLANT_COUNT).map((plant) => (
          <PlantLinkRow
            key={plant.id}
            plant={plant}
            details={describeFigurePlant(plant, figure, { period, activities, t, formatters })}
          />
        ))}
      </RowCard>
    </InsightSection>
  );
}
