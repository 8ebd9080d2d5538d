import type { Plant, PlantStatus } from './plant';

export interface PlantFilter {
  /** Empty matches every status. */
  statusFilter: PlantStatus[];
  /** `null` matches every location. */
  locationFilter: string | null;
}

export interface LocationCount {
  location: string;
  plantCount: number;
}

/** Locations that differ only in letter case are the same location. */
function getLocationKey(location: string): string {
  return location.toLowerCase();
}

export function filterPlants(plants: Plant[], filter: PlantFilter): Plant[] {
  const { statusFilter, locationFilter } = filter;
  const locationKey = locationFilter === null ? null : getLocationKey(locationFilter);
  return plants.filter(
    ({ status, location }) =>
      (statusFilter.length === 0 || statusFilter.includes(status)) &&
      (locationKey === null || getLocationKey(location ?? '') === locationKey),
  );
}

/** Returns each distinct location, the most used first. */
export function countPlantsByLocation(plants: Plant[]): LocationCount[] {
  const countsByKey = new Map<string, LocationCount>();
  for (const { location } of plants) {
    if (location !== null) {
      const key = getLocationKey(location);
      const count = countsByKey.get(key) ?? { location, plantCount: 0 };
      count.plantCount += 1;
      countsByKey.set(key, count);
    }
  }
  return [...countsByKey.values()].sort((first, second) => second.plantCount - first.plantCount);
}
