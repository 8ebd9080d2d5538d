import { addCalendarDays, type CalendarDate } from '../calendar/calendarDate';
import { groupPlantsByLocation, type LocationGroup } from '../locations/location';
import { getFullName, type Plant } from '../plants/plant';

/** A set of plants that a photo round can cover. */
export type RoundScope =
  | { kind: 'all' | 'outdated' | 'withoutPhoto'; plants: Plant[] }
  | ({ kind: 'location' } & LocationGroup);

/** The `outdated` scope has the plants without a photo in this many days. */
export const RECENT_PHOTO_DAY_COUNT = 90;

/** Orders by location, then by name as a location lists its plants, then by accession number. */
export function sortPlantsForRound(plants: Plant[], collator: Intl.Collator): Plant[] {
  return groupPlantsByLocation(plants, collator).flatMap((group) =>
    group.plants.sort(
      (first, second) =>
        collator.compare(getFullName(first), getFullName(second)) ||
        collator.compare(first.accessionNumber ?? '', second.accessionNumber ?? ''),
    ),
  );
}

/** Omits a scope that is empty, or that has the same plants as the wider scope before it. */
export function listRoundScopes(
  groups: LocationGroup[],
  lastPhotoDates: ReadonlyMap<string, CalendarDate>,
  today: CalendarDate,
): RoundScope[] {
  const plants = groups.flatMap((group) => group.plants);
  const firstRecentDate = addCalendarDays(today, -RECENT_PHOTO_DAY_COUNT);
  const outdatedPlants = plants.filter(
    ({ id }) => (lastPhotoDates.get(id) ?? '') < firstRecentDate,
  );
  const nestedScopes: RoundScope[] = [
    { kind: 'all', plants },
    { kind: 'outdated', plants: outdatedPlants },
    { kind: 'withoutPhoto', plants: plants.filter(({ id }) => !lastPhotoDates.has(id)) },
  ];
  const distinctScopes = nestedScopes.filter(
    ({ plants: { length } }, index) =>
      length > 0 && length !== nestedScopes[index - 1]?.plants.length,
  );
  const locationScopes = groups.map((group) => ({ kind: 'location' as const, ...group }));
  return groups.length > 1 ? [...distinctScopes, ...locationScopes] : distinctScopes;
}
