import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlantFormatters } from '../../hooks/plants/usePlantFormatters';
import { useSettings } from '../../hooks/settings/useSettings';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { getSeasonOfDate } from '../../utils/domain/care/seasons';
import { isPlantResting } from '../../utils/domain/care/snooze';
import {
  getPlannedWateringDate,
  getSeasonInterval,
  hasIntervals,
  isPlantOverdue,
  isReadyToResume,
} from '../../utils/domain/care/watering';
import type { Plant } from '../../utils/domain/plants/plant';
import { Text } from '../ui/Text';

/** Two lines: the next watering, and the interval of the current season. */
export function WateringStatus({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { describeDueDate } = usePlantFormatters();
  const today = useToday();
  const settings = useSettings();

  function describeNextWatering(): string {
    const plannedDate = getPlannedWateringDate(plant, today, settings);
    if (plannedDate === null) return t('watering.notScheduled');
    if (isReadyToResume(plant, today, settings)) return t('plants.sections.resume');
    if (plannedDate < today) return describeDueDate(plannedDate);
    if (plannedDate === today) return t('watering.waterToday');
    const date = formatDate(plannedDate, 'dayMonth');
    return isPlantResting(plant, today, settings)
      ? t('watering.restingUntil', { date })
      : t('watering.nextOn', { date });
  }

  function describeInterval(): string {
    if (!hasIntervals(plant)) return t('watering.noIntervals');
    const season = getSeasonOfDate(today, settings);
    const count = getSeasonInterval(plant, season);
    return count === null
      ? t(`suggestion.noInterval.${season}`)
      : t(`watering.seasonInterval.${season}`, { count });
  }

  return (
    <>
      <Text variant="button" color={isPlantOverdue(plant, today) ? 'danger' : 'text'}>
        {describeNextWatering()}
      </Text>
      <Text variant="callout" color="textSecondary">
        {describeInterval()}
      </Text>
    </>
  );
}
