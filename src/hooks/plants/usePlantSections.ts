import { useMemo } from 'react';
import { filterDuePlants, isReadyToResume } from '../../utils/domain/care/watering';
import type { Plant } from '../../utils/domain/plants/plant';
import { filterPlants } from '../../utils/domain/plants/plantFilter';
import { determineOwnership, type OwnershipAnswer } from '../../utils/domain/search/ownership';
import { useSettings } from '../settings/useSettings';
import { useToday } from '../useToday';
import { useSortedPlants } from './usePlants';
import { usePlantSearch } from './usePlantSearch';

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
