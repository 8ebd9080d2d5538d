import { useMemo } from 'react';
import type { Tone } from '../../constants/theme';
import type { Plant } from '../../utils/domain/plants/plant';
import { useSortedPlants } from './usePlants';
import { usePlantSearch } from './usePlantSearch';

export interface PlantChoice {
  plant: Plant;
  /** Says why the plant is suggested. */
  badge?: { label: string; tone: Tone };
}

/**
 * Returns `suggestions` followed by the other plants in name order or, once `searchText` is not
 * blank, the plants that match it, with the badges that they have in `suggestions`.
 */
export function usePlantChoices(searchText: string, suggestions?: PlantChoice[]): PlantChoice[] {
  const sortedPlants = useSortedPlants({ sortKey: 'name', sortAsc: true });
  const matches = usePlantSearch(searchText);
  const suggestionsById = useMemo(
    () => new Map(suggestions?.map((suggestion) => [suggestion.plant.id, suggestion])),
    [suggestions],
  );
  return useMemo(() => {
    if (matches) return matches.map(({ plant }) => suggestionsById.get(plant.id) ?? { plant });
    const otherPlants = sortedPlants.filter(({ id }) => !suggestionsById.has(id));
    return [...suggestionsById.values(), ...otherPlants.map((plant) => ({ plant }))];
  }, [matches, sortedPlants, suggestionsById]);
}
