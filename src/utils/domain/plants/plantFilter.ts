import { PLANT_STATUSES } from '../../../constants/plants';
import { getGenusName } from '../names/getGenusName';
import { isActiveStatus, type Plant, type PlantStatus } from './plant';

export interface PlantFilter {
  /** Empty matches every status. */
  statusFilter: PlantStatus[];
  /** `null` matches every location. */
  locationFilter: string | null;
  /** A result of `getGenusName`. `null` matches every plant. */
  genusFilter: string | null;
}

export const EMPTY_FILTER: PlantFilter = {
  statusFilter: [],
  locationFilter: null,
  genusFilter: null,
};

export const LIVING_STATUSES = PLANT_STATUSES.filter(isActiveStatus);

export interface GenusCount {
  genus: string;
  plantCount: number;
}

export interface LocationCount {
  location: string;
  plantCount: number;
}

/** Locations that differ only in letter case are the same location. */
function getLocationKey(location: string): string {
  return location.toLowerCase();
}

export function isFilterActive({
  statusFilter,
  locationFilter,
  genusFilter,
}: PlantFilter): boolean {
  return statusFilter.length > 0 || locationFilter !== null || genusFilter !== null;
}

export function isLivingFilter(statusFilter: PlantStatus[]): boolean {
  return statusFilter.length === LIVING_STATUSES.length && statusFilter.every(isActiveStatus);
}

/** Like the empty filter, the living filter is replaced by `status`. */
export function toggleStatus(statusFilter: PlantStatus[], status: PlantStatus): PlantStatus[] {
  if (isLivingFilter(statusFilter)) return [status];
  return statusFilter.includes(status)
    ? statusFilter.filter((otherStatus) => otherStatus !== status)
    : [...statusFilter, status];
}

export function isSameLocation(first: string | null, second: string | null): boolean {
  return getLocationKey(first ?? '') === getLocationKey(second ?? '');
}

export function filterPlants(plants: Plant[], filter: PlantFilter): Plant[] {
  const { statusFilter, locationFilter, genusFilter } = filter;
  return plants.filter(
    ({ status, location, name }) =>
      (statusFilter.length === 0 || statusFilter.includes(status)) &&
      (locationFilter === null || isSameLocation(location, locationFilter)) &&
      (genusFilter === null || getGenusName(name) === genusFilter),
  );
}

/** Clears the location and the genus of `filter` if none of `plants` has them. */
export function clearUnusedFilters(filter: PlantFilter, plants: Plant[]): PlantFilter {
  const { statusFilter, locationFilter, genusFilter } = filter;
  const isLocationUsed =
    locationFilter !== null &&
    plants.some(({ location }) => isSameLocation(location, locationFilter));
  const isGenusUsed =
    genusFilter !== null && plants.some(({ name }) => getGenusName(name) === genusFilter);
  return {
    statusFilter,
    locationFilter: isLocationUsed ? locationFilter : null,
    genusFilter: isGenusUsed ? genusFilter : null,
  };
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

/** Returns each known genus, the largest first. */
export function countPlantsByGenus(plants: Plant[]): GenusCount[] {
  const countsByGenus = new Map<string, number>();
  for (const { name } of plants) {
    const genus = getGenusName(name);
    if (genus !== null) countsByGenus.set(genus, (countsByGenus.get(genus) ?? 0) + 1);
  }
  return Array.from(countsByGenus, ([genus, plantCount]) => ({ genus, plantCount })).sort(
    (first, second) => second.plantCount - first.plantCount,
  );
}
