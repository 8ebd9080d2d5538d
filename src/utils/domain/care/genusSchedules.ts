import { appendValue } from '../../common/multimap';
import { getGenusName } from '../names/getGenusName';
import type { Plant } from '../plants/plant';
import { type ScheduleSuggestion, suggestWateringSchedule } from './suggestWateringSchedule';
import { hasIntervals } from './watering';

export interface GenusSchedule {
  /** `null` for the plants whose name has no known genus. */
  genus: string | null;
  plantIds: string[];
  /** Represents the group with its picture, and with its intervals once they are set. */
  firstPlant: Plant;
  isSet: boolean;
  suggestion: ScheduleSuggestion | null;
}

function groupByGenus(plants: Plant[]): Map<string | null, Plant[]> {
  const plantsByGenus = new Map<string | null, Plant[]>();
  for (const plant of plants) appendValue(plantsByGenus, getGenusName(plant.name), plant);
  return plantsByGenus;
}

function getSortRank({ genus, plantIds }: GenusSchedule): number {
  return genus === null ? 0 : plantIds.length;
}

/**
 * Groups the plants with `plantIds` by genus, the largest first and the unknown last. The
 * suggestions come from the rest of `allPlants`.
 */
export function listGenusSchedules(allPlants: Plant[], plantIds: string[]): GenusSchedule[] {
  const targetIds = new Set(plantIds);
  const targetsByGenus = groupByGenus(allPlants.filter(({ id }) => targetIds.has(id)));
  const othersByGenus = groupByGenus(allPlants.filter(({ id }) => !targetIds.has(id)));
  return [...targetsByGenus]
    .map(([genus, plants]) => ({
      genus,
      plantIds: plants.map(({ id }) => id),
      firstPlant: plants[0] as Plant,
      isSet: plants.every(hasIntervals),
      suggestion:
        genus === null ? null : suggestWateringSchedule(genus, othersByGenus.get(genus) ?? []),
    }))
    .sort((first, second) => getSortRank(second) - getSortRank(first));
}
