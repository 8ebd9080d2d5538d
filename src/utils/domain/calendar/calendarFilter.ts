import type { CareType } from '../care/careLog';
import type { FollowUp } from '../followUps/followUp';
import { isSameLocation } from '../locations/location';
import { isActiveStatus, type Plant } from '../plants/plant';

type PlantScope =
  | { kind: 'all' }
  | { kind: 'plant'; plantId: string }
  /** A `null` `location` selects the plants that have none. */
  | { kind: 'location'; location: string | null };

export interface CalendarFilter {
  scope: PlantScope;
  /** `null` selects every type. */
  careType: CareType | null;
}

export interface ResolvedCalendarFilter extends CalendarFilter {
  /** The plants in `scope`. */
  plants: Plant[];
}

export const ALL_PLANTS_SCOPE: PlantScope = { kind: 'all' };

export function isCalendarFilterActive({ scope, careType }: CalendarFilter): boolean {
  return scope.kind !== 'all' || careType !== null;
}

/** Returns `null` when the plant is deleted, or when no living plant remains in the location. */
function findPlantsInScope(plants: Plant[], scope: PlantScope): Plant[] | null {
  switch (scope.kind) {
    case 'all':
      return plants;
    case 'plant': {
      const plant = plants.find(({ id }) => id === scope.plantId);
      return plant ? [plant] : null;
    }
    case 'location': {
      const matches = plants.filter(({ location }) => isSameLocation(location, scope.location));
      return matches.some(({ status }) => isActiveStatus(status)) ? matches : null;
    }
  }
}

/** A scope whose plant or location no longer exists becomes `ALL_PLANTS_SCOPE`. */
export function resolveCalendarFilter(
  filter: CalendarFilter,
  allPlants: Plant[],
): ResolvedCalendarFilter {
  const plants = findPlantsInScope(allPlants, filter.scope);
  return plants ? { ...filter, plants } : { ...filter, scope: ALL_PLANTS_SCOPE, plants: allPlants };
}

export function includesCareType({ careType }: CalendarFilter, type: CareType): boolean {
  return careType === null || careType === type;
}

export function filterFollowUps(followUps: FollowUp[], filter: ResolvedCalendarFilter): FollowUp[] {
  const followUpsOfType = followUps.filter(({ type }) => includesCareType(filter, type));
  if (filter.scope.kind === 'all') return followUpsOfType;
  const plantIds = new Set(filter.plants.map(({ id }) => id));
  return followUpsOfType.filter(({ plantId }) => plantIds.has(plantId));
}
