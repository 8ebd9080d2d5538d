import { PLANT_STATUSES } from '../../../constants/plants';
import { getLocationKey, isSameLocation } from '../locations/location';
import { getGenusName } from '../names/getGenusName';
import { hasTag } from '../tags/tag';
import { isActiveStatus, type Plant, type PlantStatus } from './plant';

export interface PlantFilter {
  /** Empty matches every status. */
  statusFilter: PlantStatus[];
  /** `null` matches every location. */
  locationFilter: string | null;
  /** A result of `getGenusName`. `null` matches every plant. */
  genusFilter: string | null;
  /** `null` matches every plant. */
  tagFilter: string | null;
}

export const EMPTY_FILTER: PlantFilter = {
  statusFilter: [],
  locationFilter: null,
  genusFilter: null,
  tagFilter: null,
};

const LIVING_STATUSES = PLANT_STATUSES.filter(isActiveStatus);

export const STATUS_OPTIONS = ['living', ...PLANT_STATUSES] as const;

export type StatusOption = (typeof STATUS_OPTIONS)[number];

export interface GenusCount {
  genus: string;
  plantCount: number;
}

interface LocationCount {
  location: string;
  plantCount: number;
}

/** True if the filter names a location, a genus or a tag. */
export function hasValueFilter({ locationFilter, genusFilter, tagFilter }: PlantFilter): boolean {
  return locationFilter !== null || genusFilter !== null || tagFilter !== null;
}

export function isFilterActive(filter: PlantFilter): boolean {
  return filter.statusFilter.length > 0 || hasValueFilter(filter);
}

/** Returns the selected options. `living` replaces the three statuses that it stands for. */
export function listSelectedOptions(statusFilter: PlantStatus[]): StatusOption[] {
  const statuses = PLANT_STATUSES.filter((status) => statusFilter.includes(status));
  return LIVING_STATUSES.every((status) => statuses.includes(status))
    ? ['living', ...statuses.filter((status) => !isActiveStatus(status))]
    : statuses;
}

/** Selecting `living` hides every former plant. Selecting one of its statuses narrows it. */
export function toggleStatusOption(
  statusFilter: PlantStatus[],
  option: StatusOption,
): PlantStatus[] {
  const selectedOptions = listSelectedOptions(statusFilter);
  const formerStatuses = statusFilter.filter((status) => !isActiveStatus(status));
  if (option === 'living')
    return selectedOptions.includes(option) ? formerStatuses : LIVING_STATUSES;
  if (selectedOptions.includes(option)) return statusFilter.filter((status) => status !== option);
  const replacesLivingOption = selectedOptions.includes('living') && isActiveStatus(option);
  return [...(replacesLivingOption ? formerStatuses : statusFilter), option];
}

export function filterPlants(plants: Plant[], filter: PlantFilter): Plant[] {
  const { statusFilter, locationFilter, genusFilter, tagFilter } = filter;
  return plants.filter(
    ({ status, location, name, tags }) =>
      (statusFilter.length === 0 || statusFilter.includes(status)) &&
      (locationFilter === null || isSameLocation(location, locationFilter)) &&
      (genusFilter === null || getGenusName(name) === genusFilter) &&
      (tagFilter === null || hasTag(tags, tagFilter)),
  );
}

/** Clears the location, the genus and the tag of `filter` if none of `plants` has them. */
export function clearUnusedFilters(filter: PlantFilter, plants: Plant[]): PlantFilter {
  const { statusFilter, locationFilter, genusFilter, tagFilter } = filter;
  const isLocationUsed =
    locationFilter !== null &&
    plants.some(({ location }) => isSameLocation(location, locationFilter));
  const isGenusUsed =
    genusFilter !== null && plants.some(({ name }) => getGenusName(name) === genusFilter);
  const isTagUsed = tagFilter !== null && plants.some(({ tags }) => hasTag(tags, tagFilter));
  return {
    statusFilter,
    locationFilter: isLocationUsed ? locationFilter : null,
    genusFilter: isGenusUsed ? genusFilter : null,
    tagFilter: isTagUsed ? tagFilter : null,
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
