import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  groupPlantsByLocation,
  isSameLocation,
  type LocationGroup,
} from '../../utils/domain/locations/location';
import { filterActivePlants, type Plant } from '../../utils/domain/plants/plant';
import { sortPlantsByName } from '../../utils/domain/plants/plantSort';
import { usePlants } from '../plants/usePlants';
import { useFormatters } from '../useFormatters';

interface Locations {
  plants: Plant[];
  groups: LocationGroup[];
}

let locationCache:
  { allPlants: Plant[]; collator: Intl.Collator; locations: Locations } | undefined;

/** Every screen shares one grouping, so opening a location does not scan the collection. */
function getLocations(allPlants: Plant[], collator: Intl.Collator): Locations {
  if (locationCache?.allPlants !== allPlants || locationCache.collator !== collator) {
    const plants = filterActivePlants(allPlants);
    const groups = groupPlantsByLocation(plants, collator);
    locationCache = { allPlants, collator, locations: { plants, groups } };
  }
  return locationCache.locations;
}

/** Returns the living plants, as one list and by location. */
export function useLocations(): Locations {
  return getLocations(usePlants(), useFormatters().collator);
}

/** Returns the living plants of `location`, ordered by name. */
export function useLocationPlants(location: string | null): Plant[] {
  const { collator } = useFormatters();
  const { groups } = useLocations();
  const plants = groups.find((group) => isSameLocation(group.location, location))?.plants;
  return useMemo(() => sortPlantsByName(plants ?? [], collator), [plants, collator]);
}

/** Returns a function that also has a name for the `null` location. */
export function useLocationFormatter(): (location: string | null) => string {
  const { t } = useTranslation();
  return (location) => location ?? t('plantDetail.noLocation');
}
