import { memoizeByText } from '../../common/memoizeByText';
import { isActiveStatus, type Plant } from '../plants/plant';

export interface LocationGroup {
  /** As the first of `plants` spells it. `null` for the plants without a location. */
  location: string | null;
  plants: Plant[];
}

const MAX_CACHE_SIZE = 1000;
/** Thousands of plants share a few locations. */
const convertToLowerCase = memoizeByText((text) => text.toLowerCase(), MAX_CACHE_SIZE);

/** Locations that differ only in letter case are the same location. */
export function getLocationKey(location: string | null): string {
  return convertToLowerCase(location ?? '');
}

export function isSameLocation(first: string | null, second: string | null): boolean {
  return getLocationKey(first) === getLocationKey(second);
}

/** Returns the living plants in `location`. A former plant keeps the text, but is not there. */
export function listPlantsInLocation(plants: Plant[], location: string | null): Plant[] {
  const key = getLocationKey(location);
  return plants.filter(
    (plant) => getLocationKey(plant.location) === key && isActiveStatus(plant.status),
  );
}

/** Orders the groups by name, with `null` last. Each group keeps the order of `plants`. */
export function groupPlantsByLocation(plants: Plant[], collator: Intl.Collator): LocationGroup[] {
  const groupsByKey = new Map<string, LocationGroup>();
  for (const plant of plants) {
    const key = getLocationKey(plant.location);
    const group = groupsByKey.get(key);
    if (group) group.plants.push(plant);
    else groupsByKey.set(key, { location: plant.location, plants: [plant] });
  }
  return [...groupsByKey.values()].sort((first, second) => {
    if (first.location === null) return 1;
    if (second.location === null) return -1;
    return collator.compare(first.location, second.location);
  });
}

/** Returns the first `coverCount` plants, preferring those that have a photo. */
export function listCoverPlants(plants: Plant[], coverCount: number): Plant[] {
  const photographedPlants = plants.filter(({ coverFileName }) => coverFileName !== null);
  const otherPlants = plants.filter(({ coverFileName }) => coverFileName === null);
  return photographedPlants.concat(otherPlants).slice(0, coverCount);
}
