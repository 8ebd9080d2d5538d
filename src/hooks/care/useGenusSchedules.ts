import { useMemo } from 'react';
import { setMissingIntervals } from '../../utils/commands/care/setMissingIntervals';
import { type GenusSchedule, listGenusSchedules } from '../../utils/domain/care/genusSchedules';
import { getChangedPlantIds } from '../../utils/domain/undo';
import { usePlants } from '../plants/usePlants';
import { useCommand } from '../useCommand';
import { useChangeFeedback } from '../useUndo';

interface GenusSchedules {
  schedules: GenusSchedule[];
  isSaving: boolean;
  /** Reports the result in a toast with Undo. */
  applySuggestions: (schedules: GenusSchedule[]) => void;
}

export function useGenusSchedules(plantIds: string[]): GenusSchedules {
  const plants = usePlants();
  const schedules = useMemo(() => listGenusSchedules(plants, plantIds), [plants, plantIds]);
  const showFeedback = useChangeFeedback('edit');
  const { mutate, isPending } = useCommand(setMissingIntervals, {
    writes: 'collection',
    getChangedPlantIds,
    onSuccess: (result) => showFeedback(result),
  });

  function applySuggestions(chosenSchedules: GenusSchedule[]): void {
    const entries = chosenSchedules.flatMap(({ plantIds: ids, suggestion }) =>
      suggestion ? ids.map((id) => [id, suggestion.intervals] as const) : [],
    );
    mutate(new Map(entries));
  }

  return { schedules, isSaving: isPending, applySuggestions };
}
