import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { QUERY_KEYS } from '../../constants/queryKeys';
import { selectCurrentFlowerings } from '../../utils/database/queries/floweringQueries';
import type { CalendarDate } from '../../utils/domain/calendar/calendarDate';
import { isActiveStatus, type Plant } from '../../utils/domain/plants/plant';
import type { PlantChoice } from '../plants/usePlantChoices';
import { usePlantsById } from '../plants/usePlants';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useFormatters } from '../useFormatters';

/**
 * Returns the plants that are in flower on `date`, followed by `seedParent` for a selfing.
 * `undefined` until the flowerings have been read.
 */
export function usePollenSuggestions(
  date: CalendarDate,
  seedParent: Plant | undefined,
): PlantChoice[] | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const plantsById = usePlantsById();
  const { data: flowerings } = useDatabaseQuery(
    [...QUERY_KEYS.careLogs, 'inFlower', date],
    (session) => selectCurrentFlowerings(session, date),
    { placeholderData: keepPreviousData },
  );
  return useMemo(() => {
    const choices = flowerings?.flatMap((flowering): PlantChoice[] => {
      const plant = plantsById.get(flowering.plantId);
      if (!plant || !isActiveStatus(plant.status) || plant.id === seedParent?.id) return [];
      const label = t('growth.pollen.floweredOn', { date: formatDate(flowering.date, 'dayMonth') });
      return [{ plant, badge: { label, tone: 'flower' } }];
    });
    if (!choices || !seedParent) return choices;
    return [
      ...choices,
      { plant: seedParent, badge: { label: t('growth.pollen.own'), tone: 'neutral' } },
    ];
  }, [flowerings, plantsById, seedParent, t, formatDate]);
}
