import type { PlantEntry } from '../../utils/domain/calendar/dayEntries';
import { isPlantOverdue } from '../../utils/domain/care/watering';
import { usePlantFormatters } from '../plants/usePlantFormatters';
import { useToday } from '../useToday';

/** Returns `null` unless the entry is a watering that is overdue. */
export function useOverdueText({ kind, plant }: Pick<PlantEntry, 'kind' | 'plant'>): string | null {
  const { describeDueDate } = usePlantFormatters();
  const today = useToday();
  const isOverdue = kind === 'due' && isPlantOverdue(plant, today);
  return isOverdue ? describeDueDate(plant.nextWateringDate ?? today) : null;
}
