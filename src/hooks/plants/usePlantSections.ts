import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { filterDuePlants, isReadyToResume } from '../../utils/domain/care/watering';
import type { Plant } from '../../utils/domain/plants/plant';
import { EMPTY_FILTER, filterPlants } from '../../utils/domain/plants/plantFilter';
import { groupPlants, type PlantGroup } from '../../utils/domain/plants/plantGroups';
import {
  determineOwnership,
  MATCH_GROUPS,
  type MatchGroup,
  type OwnershipResult,
} from '../../utils/domain/search/ownership';
import { useHistoryIndex } from '../search/useHistoryIndex';
import { useSettings } from '../settings/useSettings';
import { useToday } from '../useToday';
import { usePlantFilter } from './usePlantFilter';
import { useSortedPlants } from './usePlants';
import { usePlantSearch } from './usePlantSearch';

export type PlantSectionKey = 'due' | 'resume' | 'all' | MatchGroup;

export interface PlantSection {
  key: PlantSectionKey;
  plants: Plant[];
  /** `plants`, split into groups with a heading each. */
  groups?: PlantGroup[] | null;
}

interface PlantSections {
  sections: PlantSection[];
  /** `null` unless `searchText` has a query. */
  ownershipResult: OwnershipResult | null;
}

function useBrowseSections(): PlantSection[] {
  const settings = useSettings();
  const sortedPlants = useSortedPlants(settings);
  const filter = usePlantFilter(sortedPlants);
  const today = useToday();
  return useMemo(() => {
    // Filters persist, so a status, genus or tag applied here could hide a due plant for weeks.
    const { locationFilter } = filter;
    const locationPlants = filterPlants(sortedPlants, { ...EMPTY_FILTER, locationFilter });
    const filteredPlants = filterPlants(locationPlants, filter);
    return [
      { key: 'due', plants: filterDuePlants(locationPlants, today) },
      {
        key: 'resume',
        plants: locationPlants.filter((plant) => isReadyToResume(plant, today, settings)),
      },
      { key: 'all', plants: filteredPlants, groups: groupPlants(filteredPlants, settings) },
    ];
  }, [sortedPlants, filter, settings, today]);
}

/** Returns the sections of the plant list. A search ignores the filters. */
export function usePlantSections(searchText: string | null): PlantSections {
  const browseSections = useBrowseSections();
  const isFocused = useIsFocused();
  const historyIndex = useHistoryIndex({ shouldLoad: isFocused && searchText !== null }).data;
  const matches = usePlantSearch(searchText, historyIndex);
  return useMemo(() => {
    if (matches === null) return { sections: browseSections, ownershipResult: null };
    const ownershipResult = determineOwnership(matches);
    const sections = MATCH_GROUPS.map((key) => ({
      key,
      plants: ownershipResult.matchesByGroup[key].map(({ plant }) => plant),
    }));
    return { sections, ownershipResult };
  }, [browseSections, matches]);
}
