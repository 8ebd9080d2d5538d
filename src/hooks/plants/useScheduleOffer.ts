import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import {
  type ScheduleSuggestion,
  suggestWateringSchedule,
} from '../../utils/domain/care/suggestWateringSchedule';
import { getGenusName } from '../../utils/domain/names/getGenusName';
import { isActiveStatus, type Plant } from '../../utils/domain/plants/plant';
import type { PlantFormValues } from '../../utils/domain/plants/plantForm';
import { INTERVAL_FIELD_NAMES } from './useIntervalFields';

/**
 * Suggests a schedule for the name in the surrounding plant form, if the form opened with a living
 * plant without intervals. `plant` is `undefined` for a new plant.
 */
export function useScheduleOffer(
  plant: Plant | undefined,
  otherPlants: Plant[],
): { genus: string; suggestion: ScheduleSuggestion } | null {
  const { control, formState } = useFormContext<PlantFormValues>();
  const genus = useWatch({ control, name: 'name', compute: getGenusName });
  const needsSchedule =
    INTERVAL_FIELD_NAMES.every((name) => formState.defaultValues?.[name] === '') &&
    (!plant || isActiveStatus(plant.status));

  return useMemo(() => {
    if (!needsSchedule || genus === null) return null;
    const suggestion = suggestWateringSchedule(genus, otherPlants);
    return suggestion && { genus, suggestion };
  }, [needsSchedule, genus, otherPlants]);
}
