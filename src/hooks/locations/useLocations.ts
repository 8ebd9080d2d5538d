import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  groupPlantsByLocation,
  listPlantsInLocation,
  type LocationGroup,
} from '../../utils/domain/locations/location';
import { filterActivePlants, type Plant } from '../../utils/domain/plants/plant';
import { sortPlantsByName } from '../../utils/domain/plants/plantSort';
import { usePlants } from '../plants/usePlants';
import { useFormatters } from '../useFormatters';

/** Returns the living plants, as one list and by location. */
export function useLocations(): { plants: Plant[]; groups: LocationGroup[] } {
  const allPlants = usePlants();
  const { collator } = useFormatters();
  return useMemo(() => {
    const plants = filterActivePlants(allPlants);
    return { plants, groups: groupPlantsByLocation(plants, collator) };
  }, [allPlants, collator]);
}

/** Returns the living plants of `location`, ordered by name. */
export function useLocationPlants(location: string | null): Plant[] {
  const plants = usePlants();
  const { collator } = useFormatters();
  return useMemo(
    () => sortPlantsByName(listPlantsInLocation(plants, location), collator),
    [plants, location, collator],
  );
}

/** Returns a function that also has a name for the `null` location. */
export function useLocationFormatter(): (location: string | null) => string {
  const { t } = useTranslation();
  return (location) => location ?? t('plantDetail.noLocation');
}
