import { useMemo } from 'react';
import { determineOwnership, type OwnershipAnswer } from '../utils/domain/ownership';
import type { Plant } from '../utils/domain/plant';
import { filterPlants } from '../utils/domain/plantFilter';
import { filterDuePlants, isReadyToResume } from '../utils/domain/watering';
import { useSortedPlants } from './usePlants';
import { usePlantSearch } from './usePlantSearch';
import { useSettings } from './useSettings';
import { useToday } from './useToday';

export type PlantSectionKey = 'due' | 'resume' | 'all' | 'owned' | 'similar' | 'former';

export interface PlantSection {
  key: PlantSectionKey;
  plants: Plant[];
}

interface PlantSections {
  sections: PlantSection[];
  /** `null` unless `searchText` has a query. */
  answer: OwnershipAnswer | null;
}

function useBrowseSections(): PlantSection[] {
  const settings = useSettings();
  const sortedPlants = useSortedPlants(settings);
  const today = useToday();
  return useMemo(() => {
    // The status filter persists, so applying it to every section could hide a due plant for weeks.
    const locationPlants = filterPlants(sortedPlants, { ...settings, statusFilter: [] });
    return [
      { key: 'due', plants: filterDuePlants(locationPlants, today) },
      {
        key: 'resume',
        plants: locationPlants.filter((plant) => isReadyToResume(plant, today, settings)),
      },
      { key: 'all', plants: filterPlants(locationPlants, settings) },
    ];
  }, [sortedPlants, settings, today]);
}

/** Returns the sections of the plant list. A search ignores the filters. */
export function usePlantSections(searchText: string | null): PlantSections {
  const browseSections = useBrowseSections();
  const matches = usePlantSearch(searchText);
  return useMemo(() => {
    if (matches === null) return { sections: browseSections, answer: null };
    const answer = determineOwnership(matches);
    return {
      answer,
      sections: [
        { key: 'owned', plants: answer.ownedPlants },
        { key: 'similar', plants: answer.similarPlants },
        { key: 'former', plants: answer.formerPlants },
      ],
    };
  }, [browseSections, matches]);
}
